import { formatWait } from '@lcs/client/translations';
import { useServerNow } from '@lcs/client/useNow';
import type { Trip } from '@lcs/contracts/api/trips';
import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { PlaceMap } from '../../components/map/PlaceMap';
import { pinsOf } from './tripText';

/** Several reports have been missed by now. */
const OLD_AFTER_SEC = 30;
const CHECK_EVERY_MS = 5000;

/** A trip's two ends and its driver, whose position is never passed off as newer than it is. */
export function TripMap({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { pickup, dropoff, driverPosition: driver } = trip;
  const now = useServerNow(CHECK_EVERY_MS);
  const ageSec = driver ? Math.floor((now - Date.parse(driver.at)) / SECOND_MS) : 0;
  const isOld = ageSec >= OLD_AFTER_SEC;
  const pins = [
    ...pinsOf({ pickup, dropoff }),
    ...pinsOf({ driver }).map((pin) => (isOld ? { ...pin, tone: 'grey' as const } : pin)),
  ];
  return (
    <>
      <PlaceMap around={pins} pins={pins} />
      <Banner
        silent
        tone="amber"
        icon={MapPinOff}
        text={isOld && t('device.duty.oldPosition', { age: formatWait(ageSec) })}
      />
    </>
  );
}
