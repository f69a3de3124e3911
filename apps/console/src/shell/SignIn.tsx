import { call } from '@lcs/client/call';
import { useSchemaForm } from '@lcs/client/form';
import { useRecord } from '@lcs/client/queries';
import { identityRoutes, type User } from '@lcs/contracts/api/identity';
import { systemRoutes } from '@lcs/contracts/api/system';
import { phone } from '@lcs/contracts/fields';
import { formatPhone } from '@lcs/contracts/rules/phone';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../components/Button';
import { FormBody, TextField } from '../components/fields';
import { Banner } from '../components/states';
import { PinStep } from '../pages/identity/PinStep';
import { CodeForm, DeskClosed, Entrance } from './Entrance';
import { revoke, setSession, useSession } from './session';

const DEVICE_KEY = 'console/device';

interface Attempt {
  phone: string;
  /** Present while its code is awaited. */
  codeId?: string;
  isRefused?: boolean;
}

interface StepProps {
  attempt: Attempt;
  onChange: (attempt: Attempt) => void;
}

function deviceId(): string | undefined {
  // Absent on a plain-http address other than this machine's.
  const id = localStorage.getItem(DEVICE_KEY) ?? crypto.randomUUID?.();
  if (id) localStorage.setItem(DEVICE_KEY, id);
  return id;
}

function PhoneStep({ attempt, onChange }: StepProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: z.object({ phone }),
    initial: { phone: attempt.phone },
    async onSubmit(body) {
      const { id } = await call(identityRoutes.requestCode, {
        body: { ...body, deviceId: deviceId() },
      });
      onChange({ phone: formatPhone(body.phone), codeId: id });
    },
  });
  return (
    <FormBody form={form} submit={t('shell.sendCode')}>
      {attempt.isRefused && <Banner tone="red">{t('shell.notOperator')}</Banner>}
      <TextField
        label={t('common.phone')}
        type="tel"
        autoComplete="tel"
        autoFocus
        {...form.field('phone')}
      />
    </FormBody>
  );
}

function CodeStep({ id, attempt, onChange }: StepProps & { id: string }): ReactNode {
  const { t } = useTranslation();
  const { data: health } = useRecord(systemRoutes.health);
  const [attemptId] = useState(() => crypto.randomUUID?.());
  const [lockedToken, setLockedToken] = useState<string>();
  const back = (
    <Button
      kind="secondary"
      onClick={() => {
        if (lockedToken) revoke(lockedToken);
        onChange({ phone: attempt.phone });
      }}
    >
      {t('common.back')}
    </Button>
  );

  function enter(token: string, { role }: User): void {
    if (role === 'operator') return setSession({ token });
    revoke(token);
    onChange({ phone: attempt.phone, isRefused: true });
  }

  async function verify(body: { code: string }): Promise<void> {
    const verified = await call(identityRoutes.verify, {
      body: { ...body, id, attemptId, deviceName: 'Console' },
    });
    if (!('token' in verified)) return;
    if ('role' in verified.user) enter(verified.token, verified.user);
    else setLockedToken(verified.token);
  }

  if (lockedToken)
    return (
      <PinStep token={lockedToken} onUnlocked={(user) => enter(lockedToken, user)} extra={back} />
    );
  return (
    <>
      {health?.standIn && <Banner>{t('shell.standIn')}</Banner>}
      <CodeForm
        label={t('shell.code')}
        hint={t('shell.codeHint', { phone: isolateLtr(attempt.phone) })}
        onSubmit={verify}
        extra={back}
      />
    </>
  );
}

export function SignIn(): ReactNode {
  const { t } = useTranslation();
  const { wasEnded } = useSession();
  const [attempt, setAttempt] = useState<Attempt>({ phone: '' });
  return (
    <Entrance>
      {wasEnded && <DeskClosed why={t('shell.sessionEnded')} />}
      {attempt.codeId ? (
        <CodeStep id={attempt.codeId} attempt={attempt} onChange={setAttempt} />
      ) : (
        <PhoneStep attempt={attempt} onChange={setAttempt} />
      )}
    </Entrance>
  );
}
