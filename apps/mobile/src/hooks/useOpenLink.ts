import { i18n } from '@lcs/client/language';
import { NavigationContainerRefContext, useLinkBuilder, useLinkTo } from '@react-navigation/native';
import { use } from 'react';
import { toast } from 'sonner-native';
import { useSessionStage } from '../context/session';
import { LINK_ROOT } from '../navigation/linkRoot';

const hrefOf = (path: string): string => `/${LINK_ROOT}${path}`;

/** Tells whether a path leads outside the few screens that a closing account keeps. */
export function useIsLinkShut(): (path: string) => boolean {
  const isClosing = useSessionStage() === 'closing';
  const root = use(NavigationContainerRefContext);
  const { buildAction } = useLinkBuilder();
  return (path) => {
    if (!isClosing) return false;
    try {
      const action = buildAction(hrefOf(path));
      const kept = root?.getRootState()?.routeNames ?? [];
      return action.type !== 'NAVIGATE' || !kept.includes(action.payload.name);
    } catch {
      return true;
    }
  };
}

/** Opens one of the app's paths, such as a notice's `/wallet/receipt/ID`. */
export function useOpenLink(): (path: string) => void {
  const linkTo = useLinkTo();
  const isShut = useIsLinkShut();
  return (path) => {
    try {
      if (isShut(path)) toast(i18n.t('settings.shutWhileClosing'));
      else linkTo(hrefOf(path));
    } catch {
      // A newer server's notice may name a screen that this version does not have.
      toast.error(i18n.t('common.unknownLink'));
    }
  };
}
