import { useSchemaForm } from '@lcs/client/form';
import { email, phone } from '@lcs/contracts/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Destination } from '../../api/identity/signIn';
import { EmailField } from '../forms/EmailField';
import { PhoneField } from '../forms/PhoneField';
import { SubmitButton } from '../forms/SubmitButton';

const CHANNELS = {
  phone: { schema: z.object({ phone }), Field: PhoneField },
  email: { schema: z.object({ email }), Field: EmailField },
};

export type Channel = keyof typeof CHANNELS;

interface Props {
  channel: Channel;
  label: string;
  initial?: string;
  onSubmit: (destination: Destination) => Promise<unknown>;
}

/** Asks where to send a code. */
export function AddressForm({ channel, label, initial = '', onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const { schema, Field } = CHANNELS[channel];
  const form = useSchemaForm({ schema, initial: { phone: initial, email: initial }, onSubmit });
  return (
    <>
      <Field label={label} onSubmitEditing={form.submit} {...form.field(channel)} />
      <SubmitButton form={form} label={t('auth.sendCode')} />
    </>
  );
}
