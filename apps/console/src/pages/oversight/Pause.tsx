import { call } from '@lcs/client/call';
import { inLanguage } from '@lcs/client/language';
import { useRecord } from '@lcs/client/queries';
import { pauseRoutes } from '@lcs/contracts/api/system';
import type { Phrase } from '@lcs/contracts/messages/phrase';
import { CirclePause } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ConfirmButton } from '../../components/ActionButton';
import { TextField } from '../../components/fields';
import { Banner } from '../../components/states';
import { REREAD_MS } from '../../components/Table';
import { useCan } from '../../shell/desks';

function usePauseMessage(): Phrase | null | undefined {
  return useRecord(pauseRoutes.current, {}, { refetchInterval: REREAD_MS }).data?.message;
}

/** On every page of every desk, so that a pause is neither forgotten nor taken for a fault. */
export function PauseWarning(): ReactNode {
  const { t } = useTranslation();
  const message = usePauseMessage();
  if (!message) return null;
  return (
    <Banner
      tone="red"
      role={undefined}
      icon={CirclePause}
      action={
        <ConfirmButton
          kind="secondary"
          route={pauseRoutes.set}
          label={t('oversight.pause.resume')}
          summary={t('oversight.pause.resumeHelp')}
          onSubmit={() => call(pauseRoutes.set, { body: { message: null } })}
        />
      }
    >
      {t('oversight.pause.warning', { message: inLanguage(message) })}
    </Banner>
  );
}

export function PauseControl(): ReactNode {
  const { t } = useTranslation();
  const message = usePauseMessage();
  if (!useCan(pauseRoutes.set)) return null;
  return (
    <section className="card row spread">
      <div>
        <h2>{t('oversight.pause.title')}</h2>
        <p className="muted">{t('oversight.pause.help')}</p>
      </div>
      <ActionButton
        kind="caution"
        icon={CirclePause}
        label={t(message ? 'oversight.pause.reword' : 'oversight.pause.pause')}
        summary={t('oversight.pause.help')}
        schema={pauseRoutes.set.body.shape.message.unwrap()}
        initial={message ?? { ar: '', en: '' }}
        onSubmit={(worded) => call(pauseRoutes.set, { body: { message: worded } })}
      >
        {({ field }) => (
          <>
            <TextField multiline label={t('oversight.pause.inArabic')} {...field('ar')} />
            <TextField multiline label={t('oversight.pause.inEnglish')} {...field('en')} />
          </>
        )}
      </ActionButton>
    </section>
  );
}
