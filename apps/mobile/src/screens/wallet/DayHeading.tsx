import { formatDay } from '@lcs/client/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/common/Text';
import { Row } from '../../components/layout/Stack';
import { usePrivateMoney } from '../../context/hiddenAmounts';
import type { HistoryDay } from './transaction.model';

/** A day's name, with what came in and went out once all of that is known. */
export function DayHeading({ day, totals }: HistoryDay): ReactNode {
  const { t } = useTranslation();
  const money = usePrivateMoney();
  const figure = (side: 'moneyIn' | 'moneyOut', change = 0): ReactNode =>
    change !== 0 && (
      <Text
        variant="label"
        ink={change > 0 ? 'green' : 'muted'}
        accessibilityHint={t(`wallet.filters.${side}`)}
      >
        {money(change, { signed: true })}
      </Text>
    );
  return (
    <Row spread wrap>
      <Text variant="label" ink="muted">
        {formatDay(day)}
      </Text>
      <Row gap="md" wrap>
        {figure('moneyIn', totals?.moneyIn)}
        {figure('moneyOut', totals && -totals.moneyOut)}
      </Row>
    </Row>
  );
}
