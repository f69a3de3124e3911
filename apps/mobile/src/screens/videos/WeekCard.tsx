import { formatDate, formatMoney, labelled } from '@lcs/client/format';
import { RADIUS, SIZE, SPACE, wash } from '@lcs/client/tokens';
import type { CreatorWeek } from '@lcs/contracts/api/creators';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMyWeek } from '../../api/videos/creators';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { Row } from '../../components/layout/Stack';
import { makeStyles } from '../../theme/theme';
import { useCountText } from './useCountText';

const FIGURES = ['views', 'percentWatched', 'earned'] as const;
type Figure = (typeof FIGURES)[number];
const BAR_HEIGHT = 72;
const LEAST_BAR_HEIGHT = 3;

function Chart({ week }: { week: CreatorWeek }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const countText = useCountText();
  const [figure, setFigure] = useState<Figure>('views');
  /** Until a day is tapped, the figures are the whole week's. */
  const [chosenDay, setChosenDay] = useState<string>();
  const chosen = week.days.find(({ day }) => day === chosenDay);
  const tallest = Math.max(1, ...week.days.map((day) => day[figure] ?? 0));

  function textOf(which: Figure, value: number | null): string {
    if (value === null) return '–';
    if (which === 'earned') return formatMoney(value);
    return which === 'views' ? countText(value) : isolateLtr(`${value}%`);
  }

  return (
    <Card
      icon={ChartColumn}
      title={chosen ? formatDate(chosen.day, 'dddd D MMMM') : t('videos.week')}
    >
      <Row role="radiogroup" gap="xs" style={styles.figures}>
        {FIGURES.map((each) => (
          <Touchable
            key={each}
            role="radio"
            aria-checked={each === figure}
            onPress={() => setFigure(each)}
            style={[styles.figure, each === figure && styles.chosenFigure]}
          >
            <Text variant="amount" centered maxFontSizeMultiplier={1.2}>
              {textOf(each, (chosen ?? week)[each])}
            </Text>
            <Text
              variant="small"
              centered
              ink={each === figure ? 'accent' : 'muted'}
              maxFontSizeMultiplier={1.2}
            >
              {t(`videos.figures.${each}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
      <Row gap="none">
        {week.days.map(({ day, [figure]: value }) => (
          <Touchable
            key={day}
            aria-label={labelled(formatDate(day, 'dddd'), textOf(figure, value))}
            onPress={() => setChosenDay(day === chosenDay ? undefined : day)}
            style={styles.day}
          >
            <View style={styles.column}>
              <View
                style={[
                  styles.bar,
                  { height: Math.max(LEAST_BAR_HEIGHT, (BAR_HEIGHT * (value ?? 0)) / tallest) },
                  (!value || (chosen && day !== chosenDay)) && styles.quietBar,
                ]}
              />
            </View>
            <Text
              variant="small"
              ink={day === chosenDay ? 'accent' : 'muted'}
              maxFontSizeMultiplier={1.2}
            >
              {formatDate(day, 'D')}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

/** How one's videos did on each of the last days. */
export function WeekCard(): ReactNode {
  const { data: week } = useMyWeek();
  return week ? <Chart week={week} /> : null;
}

const useStyles = makeStyles(({ colors }) => ({
  figures: { alignItems: 'stretch' },
  figure: {
    flex: 1,
    minHeight: SIZE.target,
    padding: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  chosenFigure: { backgroundColor: wash(colors.tones.accent) },
  day: { flex: 1, alignItems: 'center', gap: SPACE.xs },
  column: { height: BAR_HEIGHT, width: '55%', justifyContent: 'flex-end' },
  bar: { borderRadius: SPACE.xs, backgroundColor: colors.accentFill },
  quietBar: { backgroundColor: colors.outline },
}));
