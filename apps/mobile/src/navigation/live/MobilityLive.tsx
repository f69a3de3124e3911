import { refresh } from '@lcs/client/queries';
import { useServerEvent } from '@lcs/client/socket';
import { driverRoutes, rideRequestsChanged } from '@lcs/contracts/api/drivers';
import { tripUpdated } from '@lcs/contracts/api/trips';
import { links } from '@lcs/contracts/links';
import type { Point } from '@lcs/contracts/rules/geography';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { reportDriver, useDriving } from '../../api/transport/driving';
import { showTrip, useActiveTrips } from '../../api/transport/trips';
import { StayAwake } from '../../components/common/StayAwake';
import { useMe } from '../../context/session';
import { useOpenLink } from '../../hooks/useOpenLink';
import { positionIfAllowed } from '../../services/location';

const REPORT_EVERY_MS = { waiting: 25_000, onTrip: 5000 };

function keepReporting(online: boolean, everyMs: number): () => void {
  let isStopped = false;
  let isLocating = false;
  const send = (position?: Point): void =>
    void (isStopped || reportDriver(online, position).catch(() => undefined));
  const beat = (): void => {
    // GPS can take minutes indoors, and silence would count as offline.
    if (isLocating) return send();
    isLocating = true;
    void positionIfAllowed()
      .then(send)
      .finally(() => (isLocating = false));
  };
  beat();
  const timer = setInterval(beat, everyMs);
  return () => {
    isStopped = true;
    clearInterval(timer);
  };
}

export function MobilityLive(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { isOn, hasDriven } = useDriving();
  const isDriver = useMe().role === 'driver';
  const isOnTrip = useActiveTrips('driver', isOn || hasDriven || isDriver).length > 0;

  useServerEvent(tripUpdated, showTrip);
  useServerEvent(rideRequestsChanged, ({ isOpen }) => {
    void refresh(driverRoutes.requests.path);
    if (isOpen) toast(t('transport.newRequest'), { onPress: () => openLink(links.driver()) });
  });
  useEffect(
    () =>
      isOn || isOnTrip
        ? keepReporting(isOn, REPORT_EVERY_MS[isOnTrip ? 'onTrip' : 'waiting'])
        : undefined,
    [isOn, isOnTrip],
  );
  // A phone that sleeps stops reporting, and its driver goes offline.
  return (isOn || isOnTrip) && <StayAwake />;
}
