import { REQUEST_LIFE_DAYS } from '@lcs/contracts/api/paymentRequests';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { askForMoney } from '../../api/wallet/requests';
import { Banner } from '../../components/common/Banner';
import { backTo } from '../../utils/stackActions';
import { RecipientAndAmount } from './RecipientAndAmount';

export function AskScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RecipientAndAmount
      title={t('wallet.requests.ask')}
      action={t('wallet.requests.send')}
      advice={() => <Banner text={t('wallet.requests.help', { days: REQUEST_LIFE_DAYS })} />}
      onSubmit={async ({ details }) => {
        await askForMoney(details);
        toast.success(t('wallet.requests.wasSent'));
        navigation.dispatch(backTo('PaymentRequests', { box: 'sent' }));
      }}
    />
  );
}
