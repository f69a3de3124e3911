import { useSchemaForm } from '@lcs/client/form';
import { causeText } from '@lcs/client/translations';
import { newPin } from '@lcs/contracts/fields';
import { isWeakPin, PIN_LENGTH } from '@lcs/contracts/rules/pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DigitBoxes } from '../../components/forms/DigitBoxes';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Stack } from '../../components/layout/Stack';

const SCHEMA = z
  .object({ pin: newPin, repeated: z.string() })
  .refine(({ pin, repeated }) => pin === repeated, { path: ['repeated'], message: 'pins_differ' });

interface Props {
  action: string;
  autoFocus?: boolean;
  onSubmit: (pin: string) => unknown;
}

/** A new PIN, typed twice. The second row appears, and takes the keyboard, once the first will do. */
export function NewPinForm({ action, autoFocus, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: SCHEMA,
    initial: { pin: '', repeated: '' },
    onSubmit: ({ pin }) => onSubmit(pin),
  });
  const first = form.field('pin');
  const isFull = first.value.length === PIN_LENGTH;
  const isWeak = isFull && isWeakPin(first.value);

  return (
    <Stack>
      <DigitBoxes
        label={t('security.newPin')}
        hint={t('security.newPinHint')}
        secret
        autoFocus={autoFocus}
        value={first.value}
        onChange={(pin) => form.reset({ pin, repeated: '' })}
        error={isWeak ? causeText('pin_weak') : first.error}
      />
      {isFull && !isWeak && (
        <DigitBoxes
          label={t('security.repeatPin')}
          secret
          autoFocus
          onFilled={form.submit}
          {...form.field('repeated')}
        />
      )}
      <SubmitButton form={form} label={action} />
    </Stack>
  );
}
