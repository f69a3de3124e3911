import { code, pin } from '@lcs/contracts/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DigitBoxes } from '../forms/DigitBoxes';
import { SubmitButton } from '../forms/SubmitButton';
import { CodeField } from './CodeField';
import { useDigitsForm } from './useDigitsForm';

const CODE_ALONE = z.object({ code });
const CODE_AND_PIN = z.object({ code, pin });

interface Props {
  sentTo: string;
  needsPin: boolean;
  pinHint?: string;
  action: string;
  onSubmit: (typed: { code: string; pin?: string }) => Promise<void>;
}

/** The last step of whatever needs a code, and perhaps the PIN. */
export function CodeAndPinForm({ sentTo, needsPin, pinHint, action, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useDigitsForm({
    schema: needsPin ? CODE_AND_PIN : CODE_ALONE,
    rows: needsPin ? ['code', 'pin'] : ['code'],
    onSubmit,
  });
  return (
    <>
      <CodeField sentTo={sentTo} {...form.row('code')} />
      {needsPin && <DigitBoxes label={t('auth.pin')} hint={pinHint} secret {...form.row('pin')} />}
      <SubmitButton form={form} label={action} />
    </>
  );
}
