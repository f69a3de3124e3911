import { useRecord } from '@lcs/client/queries';
import { errorText } from '@lcs/client/translations';
import { pauseRoutes } from '@lcs/contracts/api/system';
import { Refusal } from '@lcs/contracts/refusal';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showChecking, usePaymentSheet } from '../../api/wallet/payment';
import { usePendingPayment } from '../../api/wallet/pendingPayment';
import { usePrivateMoney } from '../../context/hiddenAmounts';
import { Banner } from '../common/Banner';

/** What stops every payment for now: an earlier one whose fate is unknown, or a pause by staff. */
export function PaymentDoubt(): ReactNode {
  const { t } = useTranslation();
  const money = usePrivateMoney();
  const pending = usePendingPayment();
  const isSheetOpen = usePaymentSheet(({ isOpen }) => isOpen);
  const pause = useRecord(pauseRoutes.current, undefined, { persist: false }).data?.message;
  return (
    <>
      {pending && !isSheetOpen && (
        <Banner
          tone="amber"
          icon={Hourglass}
          text={t('wallet.alerts.checking', { amount: money(pending.amount) })}
          action={{ label: t('wallet.view'), onPress: () => showChecking(pending) }}
        />
      )}
      {pause && (
        <Banner
          tone="amber"
          icon={CirclePause}
          text={errorText(
            new Refusal('payments_paused', { reasonAr: pause.ar, reasonEn: pause.en }),
          )}
        />
      )}
    </>
  );
}
