import type { Session } from '@lcs/contracts/api/sessions';
import Globe from 'lucide-react-native/icons/globe';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { BROWSER } from '../../api/identity/signIn';
import { endSessions, useSessions } from '../../api/security/account';
import { askPin } from '../../api/security/askPin';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Pill } from '../../components/common/Pill';
import { Text } from '../../components/common/Text';
import { toastError } from '../../components/common/toasts';
import { RowCard } from '../../components/list/ListRow';
import { ListScreen } from '../../components/list/ListScreen';

function SessionCard({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const { id, deviceName, isCurrent, isLocked, frozeWallet } = session;
  const isBrowser = deviceName === BROWSER;
  const device = isBrowser
    ? t('security.sessions.browser')
    : deviceName || t('security.sessions.unnamed');
  const since = t('security.sessions.since', { time: session.createdAt });
  const seen = t('security.sessions.seen', { time: session.lastSeenAt });

  async function end(): Promise<void> {
    const isEnded = frozeWallet
      ? await endSessions({}, id).then(() => true, toastError)
      : await askPin({
          title: t('security.sessions.end'),
          message: t('security.sessions.endHelp', { device }),
          run: (fields) => endSessions(fields, id),
        });
    if (isEnded) toast.success(t('security.sessions.ended'));
  }

  return (
    <RowCard
      icon={isBrowser ? Globe : Smartphone}
      tone={isCurrent ? 'green' : 'grey'}
      title={device}
      meta={isCurrent ? since : `${since}\n${seen}`}
      metaLines={0}
      trailing={isCurrent && <Pill tone="green" label={t('security.sessions.current')} />}
    >
      <Banner text={isLocked && t('security.sessions.locked')} />
      <Banner tone="amber" text={frozeWallet && t('security.sessions.frozeWallet')} />
      {!isCurrent && (
        <Button kind="secondary" compact label={t('security.sessions.end')} onPress={end} />
      )}
    </RowCard>
  );
}

export function SessionsScreen(): ReactNode {
  const { t } = useTranslation();
  const sessions = useSessions();
  const hasOthers = sessions.data?.some(({ isCurrent }) => !isCurrent);

  async function endOthers(): Promise<void> {
    if (
      await askPin({
        title: t('security.sessions.endOthers'),
        message: t('security.sessions.endOthersHelp'),
        run: endSessions,
      })
    )
      toast.success(t('security.sessions.othersEnded'));
  }

  return (
    <ListScreen
      title={t('security.sessions.title')}
      query={sessions}
      header={<Text>{t('security.sessions.help')}</Text>}
      renderItem={(session) => <SessionCard session={session} />}
      empty={{ icon: Smartphone, title: t('security.sessions.title') }}
      footer={
        hasOthers && (
          <Button kind="caution" label={t('security.sessions.endOthers')} onPress={endOthers} />
        )
      }
    />
  );
}
