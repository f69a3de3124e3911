import type { Binding } from '@lcs/client/form';
import { causeText } from '@lcs/client/translations';
import { newPin } from '@lcs/contracts/fields';
import { isWeakPin, PIN_LENGTH } from '@lcs/contracts/rules/pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DigitBoxes } from '../../components/forms/DigitBoxes';

/** A form with more fields adds them with `safeExtend`. */
export const NEW_PIN = z
  .object({ pin: newPin, repeated: z.string() })
  .refine(({ pin, repeated }) => pin === repeated, { path: ['repeated'], message: 'pins_differ' });

export const NO_NEW_PIN = { pin: '', repeated: '' };

interface Props {
  form: { field(name: 'pin' | 'repeated'): Binding<string>; submit(): void };
  autoFocus?: boolean;
}

/** A new PIN, typed twice. The second row appears, and takes the keyboard, once the first will do. */
export function NewPinFields({ form, autoFocus }: Props): ReactNode {
  const { t } = useTranslation();
  const [first, repeated] = [form.field('pin'), form.field('repeated')];
  const isFull = first.value.length === PIN_LENGTH;
  const isWeak = isFull && isWeakPin(first.value);

  return (
    <>
      <DigitBoxes
        label={t('security.newPin')}
        hint={t('security.newPinHint')}
        secret
        autoFocus={autoFocus}
        value={first.value}
        onChange={(pin) => {
          repeated.onChange('');
          first.onChange(pin);
        }}
        error={isWeak ? causeText('pin_weak') : first.error}
      />
      {isFull && !isWeak && (
        <DigitBoxes
          label={t('security.repeatPin')}
          secret
          autoFocus
          onFilled={form.submit}
          {...repeated}
        />
      )}
    </>
  );
}
