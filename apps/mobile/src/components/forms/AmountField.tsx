import { currency, formatMoney } from '@lcs/client/format';
import { causeText } from '@lcs/client/translations';
import { amountToTyped, parseAmount, splitAmount } from '@lcs/contracts/rules/money';
import { cleanTyped } from '@lcs/contracts/rules/typedInput';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createNumberMask, formatWithMask } from 'react-native-mask-input';
import { Chip } from '../common/Chips';
import { Text } from '../common/Text';
import { Row, Stack } from '../layout/Stack';
import { TextField, type TextFieldProps } from './TextField';

// Whole dinars only: with decimals, the mask counts from the right and 5000 would become 5.
const DINARS_MASK = createNumberMask({ delimiter: '\u00A0', precision: 0 });

/** Groups the dinars as they are typed, and leaves everything after them as it was. */
export function maskAmount(typed: string): string {
  return cleanTyped(typed).replace(
    /^[1-9]\d*/,
    (text) => formatWithMask({ text, mask: DINARS_MASK }).masked,
  );
}

/** A stored amount as the field holds it. */
export function typedOrBlank(amount: number | null | undefined): string {
  return amount ? amountToTyped(amount) : '';
}

/** Holds typed dinars; read it with `typedAmount`. It asks what `1,500` means. */
export function AmountField({ onChange, ...field }: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const parsed = parseAmount(field.value);
  const readings = !parsed.ok && parsed.cause === 'amount_ambiguous' ? parsed.readings : undefined;
  return (
    <Stack gap="xs">
      <TextField
        leftToRight
        inputMode="decimal"
        placeholder="0"
        maxLength={24}
        suffix={
          <Text variant="label" ink="muted">
            {currency()}
          </Text>
        }
        onChange={(text) => onChange(maskAmount(text))}
        {...field}
        {...(readings && { hint: causeText('amount_ambiguous') })}
      />
      {readings && (
        <Row wrap>
          <Chip
            label={t('common.dinarsAndDirhams', splitAmount(readings[0]))}
            onPress={() => onChange(amountToTyped(readings[0]))}
          />
          <Chip
            label={formatMoney(readings[1])}
            onPress={() => onChange(amountToTyped(readings[1]))}
          />
        </Row>
      )}
    </Stack>
  );
}
