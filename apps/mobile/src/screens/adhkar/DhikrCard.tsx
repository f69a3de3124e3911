import { metaLine } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import { SIZE, SPACE } from '@lcs/client/tokens';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import { selectionAsync } from 'expo-haptics';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { countOnce, undoOnce } from '../../api/worship/counters';
import { ADHKAR_FONT, type AdhkarTime, type Dhikr } from '../../api/worship/scripture';
import { IconButton } from '../../components/common/Button';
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
  time,
  dhikr,
  done,
}: {
  time: AdhkarTime;
  dhikr: Dhikr;
  done: number;
}): ReactNode {
  const { t } = useTranslation();
  const { id, text, basmala, place, count, source } = dhikr;
  const isDone = done >= count;
  const progress = t('adhkar.progress', { done, total: count });

  function tap(): void {
    if (isDone) return;
    countOnce(time, id);
    // Not every phone can vibrate.
    selectionAsync().catch(() => undefined);
  }

  return (
    <View>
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
          <ProgressBar
            fraction={done / count}
            tone={isDone ? 'green' : 'accent'}
            label={progress}
          />
          <Row spread style={{ minHeight: SIZE.target, paddingEnd: SIZE.target + SPACE.sm }}>
            <Text variant="caption" style={{ flex: 1 }}>
              {metaLine(place && isolateLtr(place), inLanguage(source))}
            </Text>
            <Pill tone={isDone ? 'green' : 'accent'} label={progress} />
          </Row>
        </Card>
      </Touchable>
      {/* It lies over the card, since a screen reader cannot reach a button inside another. */}
      <View style={{ position: 'absolute', bottom: SPACE.gutter, end: SPACE.gutter }}>
        <IconButton
          glyph={Undo2}
          label={t('adhkar.undo')}
          disabled={done === 0}
          onPress={() => undoOnce(time, id)}
        />
      </View>
    </View>
  );
});
