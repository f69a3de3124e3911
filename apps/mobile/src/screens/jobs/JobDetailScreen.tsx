import { cityName } from '@lcs/client/format';
import { jobRoutes, type JobPost } from '@lcs/contracts/api/jobs';
import { links } from '@lcs/contracts/links';
import type { StaticScreenProps } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJob, useJobAction } from '../../api/jobs/jobs';
import { JOBS } from '../../api/posts/outdated';
import { withdraw } from '../../api/posts/withdraw';
import { Button } from '../../components/common/Button';
import { Card, Fact } from '../../components/common/Card';
import { toastError } from '../../components/common/toasts';
import { ButtonRow } from '../../components/layout/Stack';
import { ChatButton } from '../../components/post/ChatButton';
import { ConfirmButton } from '../../components/post/ConfirmButton';
import { MayPost } from '../../components/post/MayPost';
import { PostScreen } from '../../components/post/PostScreen';
import { useOpenLink } from '../../hooks/useOpenLink';
import { ApplicationTag } from './ApplicationTag';
import { ApplyButton } from './ApplyButton';
import { jobMove, salaryText } from './jobs.model';

function OwnerButtons({ job: { id, kind, status, visibility } }: { job: JobPost }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const close = useJobAction(jobRoutes.close);
  const reopen = useJobAction(jobRoutes.reopen);
  return (
    <ButtonRow>
      {kind === 'need' && (
        <Button label={t('jobs.applicants')} onPress={() => openLink(links.jobApplicants(id))} />
      )}
      {status === 'open' && (
        <ConfirmButton
          kind="secondary"
          label={t('jobs.close')}
          warning={t('jobs.closeWarning')}
          onConfirm={() => close.mutateAsync({ params: { id } })}
        />
      )}
      {status === 'closed' && visibility !== 'removed' && (
        <Button
          kind="secondary"
          label={t('jobs.reopen')}
          busy={reopen.isPending}
          onPress={() => reopen.mutate({ params: { id } }, { onError: toastError })}
        />
      )}
    </ButtonRow>
  );
}

export function JobDetailScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <PostScreen
      title={t('jobs.details')}
      targetType="job"
      query={useJob(route.params.id)}
      partsOf={(job, myId) => ({
        author: job.owner,
        authorRole: t(`jobs.owners.${job.kind}`),
        status: job.status,
        facts: (
          <Card title={t(`jobs.kinds.${job.kind}`)} icon={Briefcase}>
            {job.applicationStatus && (
              <Fact
                label={t('jobs.yourApplication')}
                value={<ApplicationTag status={job.applicationStatus} />}
              />
            )}
            <Fact label={t('jobs.sector')} value={t(`jobs.sectors.${job.sector}`)} />
            <Fact label={t('common.city')} value={cityName(job.city)} />
            <Fact total label={t('jobs.salary')} value={salaryText(t, job)} />
          </Card>
        ),
        ownership: {
          editLink: links.editJob(job.id),
          deleteQuestion: { title: t('jobs.remove'), message: t('jobs.removeWarning') },
          onDelete: () => withdraw(jobRoutes.remove, job.id, ...JOBS),
        },
        footer: {
          manage: <OwnerButtons job={job} />,
          apply: (
            <MayPost>
              <ApplyButton job={job} />
            </MayPost>
          ),
          contact: <ChatButton userId={job.ownerId} label={t('jobs.contact')} />,
          none: null,
        }[jobMove(job, myId)],
      })}
    />
  );
}
