import { callAs } from '@lcs/client/call';
import { useSchemaForm } from '@lcs/client/form';
import { identityRoutes, type User } from '@lcs/contracts/api/identity';
import { isRefusal } from '@lcs/contracts/refusal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormBody, TextField } from '../../components/fields';
import { Banner } from '../../components/states';

interface Props {
  /** Of a locked session. */
  token: string;
  onUnlocked: (user: User) => void;
  /** The way out. */
  extra: ReactNode;
}

/** The step of signing in that an operator with a wallet PIN goes through, like anyone else. */
export function PinStep({ token, onUnlocked, extra }: Props): ReactNode {
  const { t } = useTranslation();
  const [isBlocked, setBlocked] = useState(false);
  const form = useSchemaForm({
    schema: identityRoutes.unlock.body,
    initial: { pin: '' },
    async onSubmit(body) {
      setBlocked(false);
      try {
        onUnlocked(await callAs(token, identityRoutes.unlock, { body }));
      } catch (error) {
        if (!isRefusal(error, 'frozen')) throw error;
        setBlocked(true);
      }
    },
  });
  return (
    <FormBody form={form} submit={t('shell.signIn')} extra={extra}>
      {isBlocked && <Banner tone="red">{t('identity.pinLocked')}</Banner>}
      <TextField
        label={t('identity.pin')}
        hint={t('identity.pinHint')}
        type="password"
        inputMode="numeric"
        autoComplete="off"
        autoFocus
        {...form.field('pin')}
      />
    </FormBody>
  );
}
