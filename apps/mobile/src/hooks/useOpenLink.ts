import { i18n } from '@lcs/client/language';
import { useLinkTo } from '@react-navigation/native';
import { toast } from 'sonner-native';
import { LINK_ROOT } from '../navigation/linkRoot';

/** Opens one of the app's paths, such as a notice's `/wallet/receipt/ID`. */
export function useOpenLink(): (path: string) => void {
  const linkTo = useLinkTo();
  return (path) => {
    try {
      linkTo(`/${LINK_ROOT}${path}`);
    } catch {
      // A newer server's notice may name a screen that this version does not have.
      toast.error(i18n.t('common.unknownLink'));
    }
  };
}
