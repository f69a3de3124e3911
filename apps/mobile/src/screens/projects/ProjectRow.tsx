import { formatDate, formatMoney, metaLine } from '@lcs/client/format';
import type { Project } from '@lcs/contracts/api/projects';
import { links } from '@lcs/contracts/links';
import { fundingGoal, percentFunded } from '@lcs/contracts/rules/shares';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusTag } from '../../components/common/Pill';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Text } from '../../components/common/Text';
import { Row } from '../../components/layout/Stack';
import { RowCard } from '../../components/list/ListRow';
import { shownStatus } from '../../components/post/PostScreen';
import { useOpenLink } from '../../hooks/useOpenLink';

export function FundingProgress({
  project,
  children,
}: {
  project: Project;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const percent = percentFunded(project);
  const goal = formatMoney(fundingGoal(project));
  return (
    <>
      <ProgressBar
        fraction={percent / 100}
        tone={project.status === 'funded' || project.outcome === 'released' ? 'green' : 'accent'}
        label={t('projects.funding')}
      />
      <Row spread wrap>
        <Text variant="label" ink="body">
          {t('projects.progress', { percent, goal })}
        </Text>
        {children}
      </Row>
    </>
  );
}

export function ProjectRow({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { id, title, sharePrice, closesAt, status, outcome } = project;
  return (
    <RowCard
      icon={Sprout}
      tone="green"
      title={title}
      meta={metaLine(
        t('projects.perShare', { sharePrice }),
        status === 'funding' && t('projects.closesOn', { date: formatDate(closesAt) }),
      )}
      onPress={() => openLink(links.project(id))}
    >
      <FundingProgress project={project}>
        <StatusTag status={shownStatus(project, outcome ?? status)} />
      </FundingProgress>
    </RowCard>
  );
}
