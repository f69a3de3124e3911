import { useRecord } from '@lcs/client/queries';
import { formatWait } from '@lcs/client/translations';
import {
  BACKLOG_DAYS,
  ground,
  moderationRoutes,
  type QueueFilter,
} from '@lcs/contracts/api/moderation';
import { HOUR_MS, SECOND_MS } from '@lcs/contracts/rules/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/fields';
import { Facts } from '../../components/text';
import { useTargetOptions } from './summaries';

const AGES_IN_HOURS = [1, 6, 24, 72];
/** The longest wait grows without any event. */
const REREAD_MS = 30 * SECOND_MS;

export function BacklogFigures(): ReactNode {
  const { t } = useTranslation();
  const { data } = useRecord(moderationRoutes.backlog, undefined, { refetchInterval: REREAD_MS });
  const count = (value?: number): string => String(value ?? '—');
  const wait = (seconds?: number | null): string =>
    typeof seconds === 'number' ? formatWait(seconds) : '—';
  return (
    <section className="card" aria-label={t('moderation.backlog.title')}>
      <Facts
        facts={[
          [t('moderation.backlog.cases'), count(data?.cases)],
          [t('moderation.backlog.hidden'), count(data?.hidden)],
          [t('moderation.backlog.longest'), wait(data?.longestWaitSec)],
          [t('moderation.backlog.decided', { days: BACKLOG_DAYS }), count(data?.decided)],
          [t('moderation.backlog.median'), wait(data?.medianWaitSec)],
          [t('moderation.backlog.slow'), wait(data?.slowWaitSec)],
        ]}
      />
    </section>
  );
}

interface Props {
  filter: QueueFilter;
  onChange: (filter: QueueFilter) => void;
}

export function QueueFilters({ filter, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const all = { value: undefined, label: t('common.all') };
  const kinds = useTargetOptions();
  const bind = <Name extends keyof QueueFilter>(
    name: Name,
  ): { label: string; value: QueueFilter[Name]; onChange: (value: QueueFilter[Name]) => void } => ({
    label: t(`moderation.filters.${name as keyof QueueFilter}`),
    value: filter[name],
    onChange: (value) => onChange({ ...filter, [name]: value }),
  });
  const grounds = ground.options.map((value) => ({
    value,
    label: t(`moderation.grounds.${value}`),
  }));
  const ages = AGES_IN_HOURS.map((value) => ({
    value,
    label: formatWait((value * HOUR_MS) / SECOND_MS),
  }));
  return (
    <div className="queue-filters">
      <SelectField options={[all, ...kinds]} {...bind('targetType')} />
      <SelectField options={[all, ...grounds]} {...bind('ground')} />
      <SelectField options={[all, ...ages]} {...bind('olderThanHours')} />
      <SelectField
        options={[all, { value: 'to_me' as const, label: t('moderation.passedToMe') }]}
        {...bind('passed')}
      />
      <SelectField
        options={(['text', 'author', undefined] as const).map((value) => ({
          value,
          label: t(`moderation.grouping.${value ?? 'none'}`),
        }))}
        {...bind('groupBy')}
      />
    </div>
  );
}
