import { refresh } from '@lcs/client/queries';
import { useServerEvent } from '@lcs/client/socket';
import { driverRoutes, rideRequestsChanged } from '@lcs/contracts/api/drivers';
import { tripUpdated } from '@lcs/contracts/api/trips';
import { links } from '@lcs/contracts/links';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useDriving, useMayDrive } from '../../api/transport/driving';
import { showTrip, useActiveTrips } from '../../api/transport/trips';
import { useDutyReports } from '../../api/transport/useDutyReports';
import { StayAwake } from '../../components/common/StayAwake';
import { useOpenLink } from '../../hooks/useOpenLink';

export function MobilityLive(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { isOn } = useDriving();
  const isOnTrip = useActiveTrips('driver', useMayDrive()).length > 0;

  useServerEvent(tripUpdated, showTrip);
  useServerEvent(rideRequestsChanged, ({ isOpen }) => {
    void refresh(driverRoutes.requests.path);
    if (isOpen) toast(t('transport.newRequest'), { onPress: () => openLink(links.driver()) });
  });
  useDutyReports(isOn, isOnTrip);
  // A browser stops reporting when it sleeps, and so does a phone that refused location.
  return (isOn || isOnTrip) && <StayAwake />;
}
