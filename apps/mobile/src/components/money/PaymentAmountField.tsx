import { formatMoney } from '@lcs/client/format';
import { amountToTyped, parseAmount } from '@lcs/contracts/rules/money';
import type { ReactNode } from 'react';
import { makeStyles } from '../../theme/theme';
import { FilterChips } from '../common/Chips';
import { AmountField, maskAmount } from '../forms/AmountField';
import type { TextFieldProps } from '../forms/TextField';

/** The figures are large already, and none of them may scroll out of sight. */
const MAX_FIGURES_SCALE = 1.1;

/** The amount of a payment in large figures, over the usual amounts, which take one tap. */
export function PaymentAmountField({
  usual,
  ...field
}: TextFieldProps & { usual: number[] }): ReactNode {
  const typed = parseAmount(field.value);
  // The field then offers its own two chips, which must not be lost among these.
  const isAmbiguous = !typed.ok && typed.cause === 'amount_ambiguous';
  return (
    <>
      <AmountField
        style={useStyles().figures}
        maxFontSizeMultiplier={MAX_FIGURES_SCALE}
        {...field}
      />
      {!isAmbiguous && (
        <FilterChips
          value={maskAmount(field.value)}
          onChange={field.onChange}
          options={usual.map((amount) => ({
            value: maskAmount(amountToTyped(amount)),
            label: formatMoney(amount),
          }))}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ type: { title } }) => ({
  figures: { fontSize: title.fontSize, fontFamily: title.fontFamily, minHeight: 64 },
}));
