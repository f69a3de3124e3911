import { cityName, metaLine } from '@lcs/client/format';
import type { Group } from '@lcs/contracts/api/activities';
import type { TFunction } from 'i18next';

export function groupFacts(t: TFunction, { interest, city, memberCount }: Group): string {
  return metaLine(
    t(`auth.interests.${interest}`),
    cityName(city),
    t('activities.members', { count: memberCount }),
  );
}
