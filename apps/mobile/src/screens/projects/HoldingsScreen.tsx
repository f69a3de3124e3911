import { formatDay, formatMoney, metaLine } from '@lcs/client/format';
import type { Status } from '@lcs/client/statuses';
import type { Holding } from '@lcs/contracts/api/projects';
import { links } from '@lcs/contracts/links';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHoldings } from '../../api/projects/projects';
import { StatusTag } from '../../components/common/Pill';
import { Text } from '../../components/common/Text';
import { RowCard } from '../../components/list/ListRow';
import { ListScreen } from '../../components/list/ListScreen';
import { useOpenLink } from '../../hooks/useOpenLink';
import { sharesText } from './project.model';

const TONE_OF: Record<Holding['status'], Status> = {
  held: 'funding',
  released: 'released',
  refunding: 'processing',
  refunded: 'refunded',
};

export function HoldingsScreen(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <ListScreen
      title={t('projects.holdings')}
      query={useHoldings()}
      empty={{
        icon: ChartPie,
        title: t('projects.noHoldings'),
        help: t('projects.noHoldingsHelp'),
        action: { label: t('projects.browse'), onPress: () => openLink(links.projects()) },
      }}
      renderItem={({ projectId, projectTitle, shares, paid, status, createdAt }) => (
        <RowCard
          icon={ChartPie}
          title={projectTitle || t('projects.removedTitle')}
          meta={metaLine(sharesText(t, shares), formatDay(createdAt))}
          trailing={
            <>
              <Text variant="amount">{formatMoney(paid)}</Text>
              <StatusTag status={TONE_OF[status]} label={t(`projects.holdingStatuses.${status}`)} />
            </>
          }
          onPress={() => openLink(links.project(projectId))}
        />
      )}
    />
  );
}
