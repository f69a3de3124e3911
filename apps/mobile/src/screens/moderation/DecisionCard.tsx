import { formatTime, formatWhen, metaLine } from '@lcs/client/format';
import { noticeText } from '@lcs/client/translations';
import type { OwnDecision } from '@lcs/contracts/api/reports';
import { receivedLink } from '@lcs/contracts/links';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Pill } from '../../components/common/Pill';
import { Text } from '../../components/common/Text';
import { SplitRow, Stack } from '../../components/layout/Stack';
import { useOpenLink } from '../../hooks/useOpenLink';
import { OUTCOME_TONES, outcomeOf } from './decisions.view';

function Passage({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <Stack gap="none">
      <Text variant="caption">{label}</Text>
      <Text ink="strong">{text}</Text>
    </Stack>
  );
}

export function DecisionCard({
  made,
  onAppeal,
}: {
  made: OwnDecision;
  onAppeal: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { text, link, appealStatus, appealText, appealAnswer } = made;
  const outcome = outcomeOf(made);
  return (
    <Card>
      <SplitRow
        end={<Pill tone={OUTCOME_TONES[outcome]} label={t(`moderation.outcome.${outcome}`)} />}
      >
        <Text variant="rowTitle" numberOfLines={4}>
          {text || t(`moderation.targets.${made.targetType}`)}
        </Text>
        <Text variant="caption">
          {metaLine(
            text && t(`moderation.targets.${made.targetType}`),
            formatTime(made.createdAt),
            made.isStrike && !made.reversedAt && t('moderation.countsAsStrike'),
          )}
        </Text>
      </SplitRow>
      <Passage
        label={t('moderation.reason')}
        text={made.reason || noticeText({ kind: 'number_banned', params: {} })}
      />
      {made.suspendedUntil && made.decision === 'remove' && (
        <Passage label={t('moderation.until')} text={formatWhen(made.suspendedUntil)} />
      )}
      {made.isDeleted && <Text>{t('moderation.staysDeleted')}</Text>}
      {appealText && <Passage label={t('moderation.yourAppeal')} text={appealText} />}
      {appealAnswer && (appealStatus === 'granted' || appealStatus === 'rejected') && (
        <Passage label={t(`moderation.appealAnswer.${appealStatus}`)} text={appealAnswer} />
      )}
      {made.canAppeal && (
        <Button kind="secondary" compact label={t('moderation.appeal')} onPress={onAppeal} />
      )}
      {outcome === 'restored' && link && (
        <Button
          kind="secondary"
          compact
          label={t('moderation.view')}
          onPress={() => openLink(receivedLink(link))}
        />
      )}
    </Card>
  );
}
