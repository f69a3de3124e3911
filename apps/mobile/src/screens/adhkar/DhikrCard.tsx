import { metaLine } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import { selectionAsync } from 'expo-haptics';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countOnce } from '../../api/worship/counters';
import { ADHKAR_FONT, type Dhikr } from '../../api/worship/scripture';
import { Card } from '../../components/common/Card';
import { Pill } from '../../components/common/Pill';
import { ProgressBar } from '../../components/common/ProgressBar';
import { ScriptureText } from '../../components/common/ScriptureText';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { Row } from '../../components/layout/Stack';

const FONT_SIZE = 23;

/** The whole card is the counter, so it can be tapped without looking. */
export const DhikrCard = memo(function DhikrCard({
  dhikr,
  done,
}: {
  dhikr: Dhikr;
  done: number;
}): ReactNode {
  const { t } = useTranslation();
  const { id, text, basmala, place, count, source } = dhikr;
  const isDone = done >= count;
  const progress = t('adhkar.progress', { done, total: count });

  function tap(): void {
    if (isDone) return;
    countOnce(id);
    // Not every phone can vibrate.
    selectionAsync().catch(() => undefined);
  }

  return (
    <Touchable accessibilityHint={t('adhkar.tapToCount')} onPress={tap}>
      <Card>
        {basmala !== undefined && <ScriptureText fontSize={FONT_SIZE}>{basmala}</ScriptureText>}
        {text ? (
          <ScriptureText fontSize={FONT_SIZE} font={place ? undefined : ADHKAR_FONT}>
            {text}
          </ScriptureText>
        ) : (
          <Text centered>{t('quran.missing')}</Text>
        )}
        <Row spread>
          <Text variant="caption" style={{ flex: 1 }}>
            {metaLine(place && isolateLtr(place), inLanguage(source))}
          </Text>
          <Pill tone={isDone ? 'green' : 'accent'} label={progress} />
        </Row>
        <ProgressBar fraction={done / count} tone={isDone ? 'green' : 'accent'} label={progress} />
      </Card>
    </Touchable>
  );
});
