import type { Tone } from '@lcs/client/tokens';
import { TARGET_TYPES, type TargetType, type Visibility } from '@lcs/contracts/api/content';
import type { LoggedDecision, ModerationCase } from '@lcs/contracts/api/moderation';
import { GRAVITY, isSanction, type Ground } from '@lcs/contracts/rules/moderation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../components/fields';
import { operatorName } from '../../components/people';
import { Pill } from '../../components/Pill';
import type { moderation } from '../../i18n/moderation';

const VISIBILITY_TONES: Record<Visibility, Tone> = {
  live: 'green',
  hidden: 'purple',
  removed: 'red',
};

export function useTargetOptions(): Option<TargetType>[] {
  const { t } = useTranslation();
  return TARGET_TYPES.filter((value) => !isSanction(value)).map((value) => ({
    value,
    label: t(`moderation.targets.${value}`),
  }));
}

export function GroundPill({ ground }: { ground: Ground }): ReactNode {
  const { t } = useTranslation();
  const gravity = GRAVITY[ground];
  const lesser = gravity > GRAVITY.spam ? 'amber' : 'grey';
  return (
    <Pill tone={gravity >= GRAVITY.violence ? 'red' : lesser}>
      {t(`moderation.grounds.${ground}`)}
    </Pill>
  );
}

/** Why a case is open, gravest first, and whether people can still see the item. */
export function GroundPills({ item, most }: { item: ModerationCase; most?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <span className="row">
      {item.grounds.slice(0, most).map((ground) => (
        <GroundPill key={ground} ground={ground} />
      ))}
      <Pill tone={VISIBILITY_TONES[item.visibility]}>
        {t(`moderation.visibility.${item.visibility}`)}
      </Pill>
    </span>
  );
}

export function Excerpt({
  item,
}: {
  item: Pick<ModerationCase, 'targetType' | 'text'>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <span>
      <strong>{t(`moderation.targets.${item.targetType}`)}</strong>
      {!isSanction(item.targetType) && (
        <bdi className="excerpt">{item.text || t('moderation.noText')}</bdi>
      )}
    </span>
  );
}

export function PassedLine({ item: { passedBy, passedTo } }: { item: ModerationCase }): ReactNode {
  const { t } = useTranslation();
  if (!passedBy) return null;
  return (
    <small>
      {passedTo
        ? t('moderation.passedTo', { by: operatorName(passedBy), to: operatorName(passedTo) })
        : t('moderation.passedOn', { by: operatorName(passedBy) })}
    </small>
  );
}

function wordFor({ decision, isTold, targetType }: LoggedDecision): keyof typeof moderation.made {
  if (isSanction(targetType)) return decision === 'remove' ? 'given' : 'lifted';
  return decision === 'restore' && !isTold ? 'keep' : decision;
}

export function DecisionPills({ made }: { made: LoggedDecision }): ReactNode {
  const { t } = useTranslation();
  const standingTone = made.decision === 'remove' ? 'red' : 'green';
  return (
    <span className="row">
      <Pill tone={made.reversedAt ? 'grey' : standingTone}>
        {t(`moderation.made.${wordFor(made)}`)}
      </Pill>
      {made.suspendedUntil && made.decision === 'remove' && (
        <Pill tone="grey">{t('moderation.suspended', { until: made.suspendedUntil })}</Pill>
      )}
      {made.appealStatus && (
        <Pill tone="purple">{t(`moderation.appeal.${made.appealStatus}`)}</Pill>
      )}
      {made.reversedAt && made.appealStatus !== 'granted' && (
        <Pill tone="purple">{t('moderation.reversed')}</Pill>
      )}
    </span>
  );
}

export function DecidedBy({ made }: { made: LoggedDecision }): ReactNode {
  const { t } = useTranslation();
  return (
    <bdi className="written">
      {made.operator ? operatorName(made.operator) : t('moderation.inherited')}
    </bdi>
  );
}
