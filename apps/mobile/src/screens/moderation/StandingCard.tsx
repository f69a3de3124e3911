import { errorText } from '@lcs/client/translations';
import type { Standing } from '@lcs/contracts/api/reports';
import { Refusal } from '@lcs/contracts/refusal';
import {
  STRIKE_LIFE_DAYS,
  STRIKES_TO_SUSPEND,
  SUSPENSION_DAYS,
} from '@lcs/contracts/rules/moderation';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { IconSquare } from '../../components/common/Icon';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Text } from '../../components/common/Text';
import { Row, Stack } from '../../components/layout/Stack';
import { STANDING_TONES, standingLevel } from './decisions.view';

export function StandingCard({ standing }: { standing: Standing }): ReactNode {
  const { t } = useTranslation();
  const { strikes, suspendedUntil, isBanned } = standing;
  const level = standingLevel(standing);
  const tone = STANDING_TONES[level];
  const count = t(strikes > STRIKES_TO_SUSPEND ? 'moderation.strikesPast' : 'moderation.strikes', {
    strikes,
    most: STRIKES_TO_SUSPEND,
  });
  return (
    <Card>
      <Row gap="md">
        <IconSquare glyph={level === 'clear' ? ShieldCheck : ShieldAlert} tone={tone} />
        <Stack gap="none" fill>
          <Text variant="rowTitle">{t(`moderation.standing.${level}`)}</Text>
          {!isBanned && <Text variant="caption">{count}</Text>}
        </Stack>
      </Row>
      {strikes > 0 && !isBanned && (
        <ProgressBar fraction={strikes / STRIKES_TO_SUSPEND} label={count} tone={tone} />
      )}
      <Banner
        tone="amber"
        text={suspendedUntil && errorText(new Refusal('suspended', { until: suspendedUntil }))}
      />
      <Text variant="caption">
        {isBanned || suspendedUntil
          ? t('moderation.stillOpen')
          : t('moderation.strikeRule', {
              strikes: STRIKES_TO_SUSPEND,
              window: STRIKE_LIFE_DAYS,
              days: SUSPENSION_DAYS,
            })}
      </Text>
    </Card>
  );
}
