import { useLinkTo } from '@react-navigation/native';
import { LINK_ROOT } from '../navigation/linkRoot';

/** Opens one of the app's paths, such as a notice's `/wallet/receipt/ID`. */
export function useOpenLink(): (path: string) => void {
  const linkTo = useLinkTo();
  return (path) => linkTo(`/${LINK_ROOT}${path}`);
}
