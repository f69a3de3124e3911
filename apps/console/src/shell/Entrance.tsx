import { useSchemaForm } from '@lcs/client/form';
import { ambulanceRoutes } from '@lcs/contracts/api/ambulance';
import { code } from '@lcs/contracts/fields';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormBody, TextField } from '../components/fields';
import { Banner } from '../components/states';
import { AppearanceButtons } from './AppearanceButtons';
import { useCan } from './desks';
import { playSound } from './sounds';

/** The frame of every step before the desk. */
export function Entrance({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <main className="entrance">
      <title>{t('shell.title')}</title>
      <div className="card stack">
        <h1>{t('shell.title')}</h1>
        {children}
      </div>
      <AppearanceButtons />
    </main>
  );
}

/** A dispatcher's desk that closed by itself no longer hears the ambulance, so it says so aloud. */
export function DeskClosed({ why }: { why: string }): ReactNode {
  const { t } = useTranslation();
  const isDispatcher = useCan(ambulanceRoutes.board);
  useEffect(() => {
    if (isDispatcher) playSound('cutOff');
  }, [isDispatcher]);
  return (
    <Banner tone="amber">
      {why} {isDispatcher && t('shell.deaf')}
    </Banner>
  );
}

interface CodeFormProps {
  label: string;
  hint: string;
  onSubmit: (body: { code: string }) => Promise<void>;
  /** The way out. */
  extra: ReactNode;
}

export function CodeForm({ label, hint, onSubmit, extra }: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm({ schema: z.object({ code }), initial: { code: '' }, onSubmit });
  return (
    <FormBody form={form} submit={t('shell.signIn')} extra={extra}>
      <TextField
        label={label}
        hint={hint}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        {...form.field('code')}
      />
    </FormBody>
  );
}
