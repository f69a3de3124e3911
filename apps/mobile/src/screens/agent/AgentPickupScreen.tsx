import { call } from '@lcs/client/call';
import { useSchemaForm } from '@lcs/client/form';
import { agentRoutes } from '@lcs/contracts/api/agents';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestPayment } from '../../api/wallet/payment';
import { Banner } from '../../components/common/Banner';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { CashToHandOver } from '../../components/money/AgentEntry';
import { readPickupQr } from '../../components/money/funding.model';
import { OnlineSubmit } from '../../components/money/OnlineSubmit';
import { PaymentDoubt } from '../../components/money/PaymentDoubt';
import { ScanButton } from '../../components/money/ScanButton';
import { formatAddress, readWalletCode } from '../../components/money/walletCode.model';
import { replaceWith } from '../../utils/stackActions';
import { CustomerField } from './CustomerField';

const BLANK = { from: '', pickupCode: '' };

/** A pickup's own code holds both fields, and a wallet's only the customer. */
function read(text: string): typeof BLANK | undefined {
  const from = readWalletCode(text)?.to;
  return readPickupQr(text) ?? (from ? { ...BLANK, from } : undefined);
}

export function AgentPickupScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useSchemaForm({
    schema: agentRoutes.lookUpPickup.body,
    initial: BLANK,
    async onSubmit(body) {
      const { amount, maskedName: name } = await call(agentRoutes.lookUpPickup, { body });
      const id = await requestPayment(
        agentRoutes.pickup,
        { body },
        {
          title: t('funding.agent.pickupFor', { name }),
          amount,
          facts: [{ label: t('funding.agent.customer'), value: formatAddress(body.from) }],
          action: t('funding.agent.confirmPickup'),
          onPaidLater: () => form.reset(BLANK),
        },
      );
      if (id) navigation.dispatch(replaceWith('AgentMovement', { id }));
    },
  });
  return (
    <Screen title={t('funding.agent.pickup')}>
      <CashToHandOver />
      <PaymentDoubt />
      <ScanButton
        label={t('funding.agent.scanCustomer')}
        read={read}
        onFound={(found) => {
          form.reset(found);
          if (found.pickupCode) form.submit();
        }}
      />
      <CustomerField {...form.field('from')} />
      <TextField
        leftToRight
        label={t('funding.cashOut.pickupCode')}
        inputMode="numeric"
        autoComplete="off"
        maxLength={20}
        onSubmitEditing={form.submit}
        {...form.field('pickupCode')}
      />
      <Banner text={t('funding.agent.waitForScreen')} />
      <OnlineSubmit form={form} label={t('common.continue')} />
    </Screen>
  );
}
