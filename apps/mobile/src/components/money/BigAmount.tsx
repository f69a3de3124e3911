import { formatMoney } from '@lcs/client/format';
import { dinars, formatAmount, splitAmount } from '@lcs/contracts/rules/money';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, type Ink } from '../common/Text';
import { Stack } from '../layout/Stack';

/** `1 500 dinars and 250 dirhams`, which nobody can misread as another amount. */
export function spellAmount(t: TFunction, amount: number): string {
  const parts = splitAmount(amount);
  const digits = isolateLtr(formatAmount(dinars(parts.dinars)));
  const whole = t('wallet.dinars', { count: parts.dinars, digits });
  const fraction = t('wallet.dirhams', { count: parts.dirhams });
  if (parts.dirhams === 0) return whole;
  return parts.dinars === 0 ? fraction : t('wallet.both', { whole, fraction });
}

/** An amount in large figures, spelled out beneath. */
export function BigAmount({
  amount,
  signed,
  ink,
}: {
  amount: number;
  signed?: boolean;
  ink?: Ink;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="none">
      <Text variant="display" role="none" ink={ink} centered>
        {formatMoney(amount, { signed })}
      </Text>
      <Text variant="caption" centered>
        {spellAmount(t, amount)}
      </Text>
    </Stack>
  );
}
