import { call } from '@lcs/client/call';
import { useSchemaForm } from '@lcs/client/form';
import { useRecord } from '@lcs/client/queries';
import { accountRoutes } from '@lcs/contracts/api/accounts';
import { systemRoutes } from '@lcs/contracts/api/system';
import { code, phone } from '@lcs/contracts/fields';
import { Refusal } from '@lcs/contracts/refusal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../components/Button';
import { FormBody, TextField } from '../components/fields';
import { Banner } from '../components/states';
import { AppearanceButtons } from './AppearanceButtons';
import { setToken } from './session';

function deviceId(): string | undefined {
  // Absent on a plain-http address other than this machine's.
  const id = localStorage.getItem('console/device') ?? crypto.randomUUID?.();
  if (id) localStorage.setItem('console/device', id);
  return id;
}

function PhoneStep({ onSent }: { onSent: (id: string) => void }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: z.object({ phone }),
    initial: { phone: '' },
    onSubmit: async (body) =>
      onSent(
        (await call(accountRoutes.requestCode, { body: { ...body, deviceId: deviceId() } })).id,
      ),
  });
  return (
    <FormBody form={form} submit={t('shell.sendCode')}>
      <TextField
        label={t('common.phone')}
        dir="ltr"
        type="tel"
        autoFocus
        {...form.field('phone')}
      />
    </FormBody>
  );
}

function CodeStep({ id, onBack }: { id: string; onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const { data: health } = useRecord(systemRoutes.health);
  const form = useSchemaForm({
    schema: z.object({ code }),
    initial: { code: '' },
    async onSubmit(body) {
      const verified = await call(accountRoutes.verify, {
        body: { ...body, id, deviceName: 'Console' },
      });
      if (!('token' in verified) || verified.user.role !== 'operator')
        throw new Refusal('forbidden');
      setToken(verified.token);
    },
  });
  return (
    <FormBody
      form={form}
      submit={t('shell.signIn')}
      extra={
        <Button kind="secondary" onClick={onBack}>
          {t('common.back')}
        </Button>
      }
    >
      {health?.standIn && <Banner>{t('shell.standIn')}</Banner>}
      <TextField
        label={t('shell.code')}
        dir="ltr"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        {...form.field('code')}
      />
    </FormBody>
  );
}

export function SignIn(): ReactNode {
  const { t } = useTranslation();
  const [codeId, setCodeId] = useState<string>();
  return (
    <main className="sign-in">
      <div className="card stack">
        <h1>{t('shell.title')}</h1>
        {codeId ? (
          <CodeStep id={codeId} onBack={() => setCodeId(undefined)} />
        ) : (
          <PhoneStep onSent={setCodeId} />
        )}
      </div>
      <AppearanceButtons />
    </main>
  );
}
