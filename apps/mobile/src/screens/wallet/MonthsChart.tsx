import { formatDate, metaLine } from '@lcs/client/format';
import { RADIUS, SIZE, SPACE, wash } from '@lcs/client/tokens';
import type { MonthTotals } from '@lcs/contracts/api/wallet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMonths } from '../../api/wallet/wallet';
import { Card } from '../../components/common/Card';
import { Loaded } from '../../components/common/Loaded';
import { Bone, Skeleton } from '../../components/common/Skeleton';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { Row, Stack } from '../../components/layout/Stack';
import { useAmountsHidden, usePrivateMoney } from '../../context/hiddenAmounts';
import { makeStyles } from '../../theme/theme';
import { busiestAmount } from './wallet.model';

const BAR_HEIGHT = 120;
/** While amounts are hidden, every bar is this much of the full height. */
const HIDDEN_SHARE = 0.5;
const SERIES = ['moneyIn', 'moneyOut'] as const;

function monthName(month: string, pattern: string): string {
  return formatDate(`${month}-15`, pattern);
}

function Chart({ months }: { months: MonthTotals[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const money = usePrivateMoney();
  const { isHidden } = useAmountsHidden();
  const [chosen, choose] = useState<string>();
  const shown = months.find(({ month }) => month === chosen) ?? months.at(-1);
  const busiest = busiestAmount(months);
  if (!shown) return null;
  return (
    <Card>
      <Row wrap>
        {SERIES.map((series) => (
          <Stack key={series} gap="none" style={styles.total}>
            <Row gap="xs">
              <View style={[styles.dot, styles[series]]} />
              <Text variant="caption">
                {t(`wallet.chart.${series}`, { month: monthName(shown.month, 'MMMM') })}
              </Text>
            </Row>
            <Text variant="amount">{money(shown[series])}</Text>
          </Stack>
        ))}
      </Row>
      <Row gap="none" role="radiogroup" aria-label={t('wallet.chart.title')} style={styles.plot}>
        {months.map((totals) => (
          <Touchable
            key={totals.month}
            role="radio"
            aria-checked={totals === shown}
            aria-label={metaLine(
              monthName(totals.month, 'MMMM YYYY'),
              ...SERIES.map(
                (series) => `${t(`wallet.filters.${series}`)} ${money(totals[series])}`,
              ),
            )}
            onPress={() => choose(totals.month)}
            style={[styles.month, totals === shown && styles.chosen]}
          >
            <View style={styles.bars}>
              {SERIES.map((series) => (
                <View
                  key={series}
                  style={[
                    styles.bar,
                    !isHidden && totals[series] > 0 && styles[series],
                    { height: (isHidden ? HIDDEN_SHARE : totals[series] / busiest) * BAR_HEIGHT },
                  ]}
                />
              ))}
            </View>
            <Text
              variant="small"
              ink={totals === shown ? 'accent' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {monthName(totals.month, 'MMM')}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

function ChartSkeleton(): ReactNode {
  return (
    <Card>
      <Skeleton>
        <Row spread>
          <Bone width="40%" height={44} />
          <Bone width="40%" height={44} />
        </Row>
        <Bone height={BAR_HEIGHT} />
        <Bone />
      </Skeleton>
    </Card>
  );
}

/** Money in and out by month. Tapping a month shows its figures. */
export function MonthsChart(): ReactNode {
  return (
    <Loaded query={useMonths()} skeleton={<ChartSkeleton />}>
      {({ items }) => <Chart months={items} />}
    </Loaded>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  total: { flexGrow: 1, minWidth: '45%' },
  plot: { margin: -SPACE.sm, marginTop: -SPACE.xs },
  month: {
    flex: 1,
    minWidth: SIZE.target,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  chosen: { backgroundColor: wash(colors.tones.accent) },
  bars: { height: BAR_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { width: 14, minHeight: 3, borderRadius: 3, backgroundColor: colors.outline },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
  moneyIn: { backgroundColor: colors.tones.green },
  moneyOut: { backgroundColor: colors.tones.accent },
}));
