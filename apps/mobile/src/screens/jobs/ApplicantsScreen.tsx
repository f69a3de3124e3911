import { formatWhen, personName } from '@lcs/client/format';
import { hiringDecision, jobRoutes, type Application } from '@lcs/contracts/api/jobs';
import type { StaticScreenProps } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApplicants, useJobAction } from '../../api/jobs/jobs';
import { Card } from '../../components/common/Card';
import { confirm } from '../../components/common/confirm';
import { StatusTag } from '../../components/common/Pill';
import { Text } from '../../components/common/Text';
import { toastError } from '../../components/common/toasts';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { AuthorLine } from '../../components/list/AuthorLine';
import { ListScreen } from '../../components/list/ListScreen';
import { ChatButton } from '../../components/post/ChatButton';

function ApplicantCard({ application }: { application: Application }): ReactNode {
  const { t } = useTranslation();
  const decide = useJobAction(jobRoutes.decide);
  const { id, applicant, message, status, createdAt } = application;

  async function choose(next: Application['status']): Promise<void> {
    if (next === 'sent') return;
    const isAgreed =
      next !== 'rejected' ||
      status === 'rejected' ||
      (await confirm({
        title: t('jobs.rejectQuestion', { name: personName(applicant) }),
        message: t('jobs.rejectWarning'),
        action: t('jobs.decisions.rejected'),
        danger: true,
      }));
    if (isAgreed)
      decide.mutate({ params: { id }, body: { status: next } }, { onError: toastError });
  }

  return (
    <Card>
      <AuthorLine author={applicant} meta={formatWhen(createdAt)}>
        <StatusTag status={status} label={status === 'sent' ? t('jobs.newApplicant') : undefined} />
      </AuthorLine>
      <Text selectable>{message}</Text>
      <ChoiceField
        label={t('jobs.decision')}
        options={hiringDecision.options.map((value) => ({
          value,
          label: t(`jobs.decisions.${value}`),
        }))}
        // On a slow network the tap shows before the list is read again.
        value={(!decide.isError && decide.variables?.body.status) || status}
        onChange={(next) => void choose(next)}
      />
      <ChatButton compact kind="secondary" userId={applicant.id} label={t('jobs.contact')} />
    </Card>
  );
}

export function ApplicantsScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const applicants = useApplicants(route.params.id);
  const jobTitle = applicants.data?.[0]?.jobTitle;
  return (
    <ListScreen
      title={t('jobs.applicants')}
      query={applicants}
      header={jobTitle !== undefined && <Text variant="rowTitle">{jobTitle}</Text>}
      renderItem={(application) => (
        <ApplicantCard key={application.id + application.status} application={application} />
      )}
      empty={{ icon: Users, title: t('jobs.noApplicants'), help: t('jobs.noApplicantsHelp') }}
    />
  );
}
