import { cityName, formatDay, metaLine } from '@lcs/client/format';
import type { JobPost } from '@lcs/contracts/api/jobs';
import { links } from '@lcs/contracts/links';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusTag } from '../../components/common/Pill';
import { Text } from '../../components/common/Text';
import { Row } from '../../components/layout/Stack';
import { RowCard } from '../../components/list/ListRow';
import { shownStatus } from '../../components/post/PostScreen';
import { useOpenLink } from '../../hooks/useOpenLink';
import { ApplicationTag } from './ApplicationTag';
import { salaryText } from './jobs.model';

export function JobRow({ job, isMine }: { job: JobPost; isMine?: boolean }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const isNeed = job.kind === 'need';
  return (
    <RowCard
      icon={isNeed ? Briefcase : Wrench}
      tone={isNeed ? 'blue' : 'teal'}
      title={job.title}
      meta={metaLine(
        t(`jobs.kinds.${job.kind}`),
        t(`jobs.sectors.${job.sector}`),
        isMine ? cityName(job.city) : formatDay(job.createdAt),
      )}
      onPress={() => openLink(links.job(job.id))}
      detail={
        <Row spread wrap>
          <Text variant="label" ink="accent">
            {salaryText(t, job)}
          </Text>
          {isMine && <StatusTag status={shownStatus(job, job.status)} />}
          {job.applicationStatus && <ApplicationTag status={job.applicationStatus} />}
        </Row>
      }
    />
  );
}
