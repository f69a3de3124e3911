import { useIsOnline } from '@lcs/client/queries';
import { useServerEvent } from '@lcs/client/socket';
import { ambulanceUpdated, isAwaited } from '@lcs/contracts/api/ambulance';
import { links } from '@lcs/contracts/links';
import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshRequests, showRequest, useLatestRequest } from '../../api/ambulance/requests';
import { resumeSos } from '../../api/ambulance/sos';
import { confirm } from '../../components/common/confirm';
import { useSessionStage } from '../../context/session';
import { useOpenLink } from '../../hooks/useOpenLink';

const CHECK_EVERY_MS = 5 * SECOND_MS;

/** Follows a call, and sends one that could not go, whichever screen is open. */
export function AmbulanceLive(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const isOnline = useIsOnline();
  const latest = useLatestRequest();
  const hasNoSocket = useSessionStage() === 'locked';
  useServerEvent(ambulanceUpdated, showRequest);

  async function isStillNeeded(): Promise<boolean> {
    openLink(links.ambulance());
    return confirm({
      title: t('ambulance.stillNeeded'),
      message: t('ambulance.stillNeededHelp'),
      action: t('ambulance.sendNow'),
      danger: true,
    });
  }
  const check = useEffectEvent(() => {
    if (hasNoSocket && latest && isAwaited(latest)) refreshRequests();
    return resumeSos(isStillNeeded);
  });
  useEffect(() => {
    if (!isOnline) return undefined;
    let isChecking = false;
    const beat = (): void => {
      if (isChecking) return;
      isChecking = true;
      void check().finally(() => (isChecking = false));
    };
    beat();
    const timer = setInterval(beat, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [isOnline]);
  return null;
}
