import { INTERESTS, type Interest } from '@lcs/contracts/api/identity';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../components/common/Chips';
import { useMe } from '../../context/session';

/** Every interest, the profile's own first. */
export function useInterestOptions(): Option<Interest>[] {
  const { t } = useTranslation();
  const { interests } = useMe();
  return [
    ...INTERESTS.filter((each) => interests.includes(each)),
    ...INTERESTS.filter((each) => !interests.includes(each)),
  ].map((value) => ({ value, label: t(`auth.interests.${value}`) }));
}
