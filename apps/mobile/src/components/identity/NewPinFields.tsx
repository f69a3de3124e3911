import { causeText } from '@lcs/client/translations';
import { newPin } from '@lcs/contracts/fields';
import { isWeakPin, PIN_LENGTH } from '@lcs/contracts/rules/pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DigitBoxes } from '../forms/DigitBoxes';
import type { DigitsForm } from './useDigitsForm';

/** A form with more fields adds them with `safeExtend`. */
export const NEW_PIN = z
  .object({ pin: newPin, repeated: z.string() })
  .refine(({ pin, repeated }) => pin === repeated, { path: ['repeated'], message: 'pins_differ' });

export const NEW_PIN_ROWS = ['pin', 'repeated'] as const;

/** A new PIN, typed twice. The second row appears once the first will do. */
export function NewPinFields({ form }: { form: DigitsForm }): ReactNode {
  const { t } = useTranslation();
  const [first, repeated] = [form.row('pin'), form.row('repeated')];
  const isFull = first.value.length === PIN_LENGTH;
  const isWeak = isFull && isWeakPin(first.value);

  return (
    <>
      <DigitBoxes
        label={t('security.newPin')}
        hint={t('security.newPinHint')}
        secret
        {...first}
        error={isWeak ? causeText('pin_weak') : first.error}
      />
      {isFull && !isWeak && <DigitBoxes label={t('security.repeatPin')} secret {...repeated} />}
    </>
  );
}
