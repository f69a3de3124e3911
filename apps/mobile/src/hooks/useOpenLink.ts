import { i18n } from '@lcs/client/language';
import { webPath, type AppLink } from '@lcs/contracts/links';
import { NavigationContainerRefContext, useLinkBuilder, useLinkTo } from '@react-navigation/native';
import { use } from 'react';
import { toast } from 'sonner-native';
import { toastFailure } from '../components/common/toasts';
import { useSessionStage } from '../context/session';

/** Tells whether a path leads outside the few screens that a closing account keeps. */
export function useIsLinkShut(): (path: AppLink) => boolean {
  const isClosing = useSessionStage() === 'closing';
  const root = use(NavigationContainerRefContext);
  const { buildAction } = useLinkBuilder();
  return (path) => {
    if (!isClosing) return false;
    try {
      const action = buildAction(webPath(path));
      const kept = root?.getRootState()?.routeNames ?? [];
      return action.type !== 'NAVIGATE' || !kept.includes(action.payload.name);
    } catch {
      return true;
    }
  };
}

/** Opens one of `links`, or a `receivedLink` such as a notice's. */
export function useOpenLink(): (path: AppLink) => void {
  const linkTo = useLinkTo();
  const isShut = useIsLinkShut();
  return (path) => {
    try {
      if (isShut(path)) toast(i18n.t('settings.shutWhileClosing'));
      else linkTo(webPath(path));
    } catch {
      // A newer server's notice may name a screen that this version does not have.
      toastFailure(i18n.t('common.unknownLink'));
    }
  };
}
