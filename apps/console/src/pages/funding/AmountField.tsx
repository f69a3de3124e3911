import type { Binding } from '@lcs/client/form';
import { formatMoney } from '@lcs/client/format';
import { causeText } from '@lcs/client/translations';
import { amountToTyped, parseAmount, splitAmount } from '@lcs/contracts/rules/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips, TextField } from '../../components/fields';

/** Holds typed dinars. A `1,500` pasted from a statement could mean two amounts, so it asks. */
export function AmountField(field: Binding<string> & { label: string; hint?: string }): ReactNode {
  const { t } = useTranslation();
  const parsed = parseAmount(field.value);
  const readings = 'readings' in parsed ? parsed.readings : undefined;
  const hint = readings ? causeText('amount_ambiguous') : field.hint;
  const options = readings?.map((amount, index) => ({
    value: amountToTyped(amount),
    label: index === 0 ? t('funding.dinarsAndDirhams', splitAmount(amount)) : formatMoney(amount),
  }));
  return (
    <>
      <TextField inputMode="decimal" {...field} hint={hint} />
      {options && <FilterChips options={options} value={field.value} onChange={field.onChange} />}
    </>
  );
}
