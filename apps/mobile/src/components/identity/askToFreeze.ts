import { i18n } from '@lcs/client/language';
import { toast } from 'sonner-native';
import { freezeWallet } from '../../api/security/pin';
import { confirm } from '../common/confirm';
import { toastError } from '../common/toasts';

/** While a new PIN waits, a freeze may be one that only staff can lift, and the question says so. */
export async function askToFreeze(isPinWaiting: boolean): Promise<void> {
  const isSure = await confirm({
    title: i18n.t('security.freeze.title'),
    message: i18n.t(isPinWaiting ? 'security.freeze.disputeQuestion' : 'security.freeze.question'),
    action: i18n.t('security.freeze.action'),
    danger: true,
  });
  if (isSure)
    await freezeWallet().then(() => toast.success(i18n.t('security.freeze.done')), toastError);
}
