import type { Tone } from '@lcs/client/tokens';
import { TARGET_TYPES, type TargetType, type Visibility } from '@lcs/contracts/api/content';
import type { LoggedDecision, ModerationCase } from '@lcs/contracts/api/moderation';
import { GRAVITY, type Ground } from '@lcs/contracts/rules/moderation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../components/fields';
import { operatorName } from '../../components/people';
import { Pill } from '../../components/Pill';

const VISIBILITY_TONES: Record<Visibility, Tone> = {
  live: 'green',
  hidden: 'purple',
  removed: 'red',
};

export function useTargetOptions(): Option<TargetType>[] {
  const { t } = useTranslation();
  return TARGET_TYPES.map((value) => ({ value, label: t(`moderation.targets.${value}`) }));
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
      <bdi className="excerpt">{item.text || t('moderation.noText')}</bdi>
    </span>
  );
}

export function DecisionPills({ made }: { made: LoggedDecision }): ReactNode {
  const { t } = useTranslation();
  const standingTone = made.decision === 'remove' ? 'red' : 'green';
  return (
    <span className="row">
      <Pill tone={made.reversedAt ? 'grey' : standingTone}>
        {t(`moderation.made.${made.isTold ? made.decision : 'keep'}`)}
      </Pill>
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
