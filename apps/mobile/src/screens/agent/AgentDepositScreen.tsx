import { call } from '@lcs/client/call';
import { useSchemaForm } from '@lcs/client/form';
import { formatMoney } from '@lcs/client/format';
import { agentRoutes } from '@lcs/contracts/api/agents';
import { typedAmount } from '@lcs/contracts/fields';
import { Refusal } from '@lcs/contracts/refusal';
import { dinars } from '@lcs/contracts/rules/money';
import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAgent } from '../../api/agent/agent';
import { requestPayment } from '../../api/wallet/payment';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card, Fact } from '../../components/common/Card';
import { Screen } from '../../components/layout/Screen';
import { RowCard } from '../../components/list/ListRow';
import { OnlineSubmit } from '../../components/money/OnlineSubmit';
import { PaymentAmountField } from '../../components/money/PaymentAmountField';
import { PaymentDoubt } from '../../components/money/PaymentDoubt';
import { ScanButton } from '../../components/money/ScanButton';
import { formatAddress, readWalletCode } from '../../components/money/walletCode.model';
import { replaceWith } from '../../utils/stackActions';
import { CustomerField } from './CustomerField';

const USUAL_AMOUNTS = [50, 100, 500].map(dinars);
const schema = z.object({ amount: typedAmount });

interface Customer {
  to: string;
  maskedName: string;
}

function WhoPaysIn({ onFound }: { onFound: (customer: Customer) => void }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: agentRoutes.lookUp.body,
    initial: { to: '' },
    onSubmit: async (body) => onFound({ ...body, ...(await call(agentRoutes.lookUp, { body })) }),
  });
  const address = form.field('to');
  return (
    <>
      <ScanButton
        label={t('funding.agent.scanCustomer')}
        read={readWalletCode}
        onFound={({ to }) => {
          address.onChange(to);
          form.submit();
        }}
      />
      <CustomerField {...address} onSubmitEditing={form.submit} />
      <OnlineSubmit form={form} label={t('common.continue')} />
    </>
  );
}

function HowMuch({ customer, onDone }: { customer: Customer; onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { to, maskedName: name } = customer;
  const agent = useAgent();
  const form = useSchemaForm({
    schema,
    initial: { amount: '' },
    async onSubmit({ amount }) {
      const { float } =
        agent.data && amount <= agent.data.float
          ? agent.data
          : ((await agent.refetch()).data ?? {});
      if (float !== undefined && amount > float)
        throw new Refusal('invalid', {
          field: 'amount',
          cause: 'cashout_too_big',
          available: float,
        });
      const id = await requestPayment(
        agentRoutes.deposit,
        { body: { to, amount } },
        {
          title: t('funding.agent.depositFor', { name }),
          amount,
          facts: [{ label: t('funding.agent.customer'), value: formatAddress(to) }],
          action: t('funding.agent.confirmDeposit'),
          onPaidLater: onDone,
        },
      );
      if (id) navigation.dispatch(replaceWith('AgentMovement', { id }));
    },
  });
  return (
    <>
      <RowCard
        icon={UserRound}
        title={name}
        meta={formatAddress(to)}
        trailing={
          <Button kind="quiet" compact label={t('funding.agent.change')} onPress={onDone} />
        }
      />
      <PaymentAmountField
        autoFocus
        label={t('funding.agent.cashTaken')}
        usual={USUAL_AMOUNTS}
        onSubmitEditing={form.submit}
        {...form.field('amount')}
      />
      <Banner text={t('funding.agent.countFirst')} />
      {agent.data && (
        <Card>
          <Fact label={t('funding.float')} value={formatMoney(agent.data.float)} />
        </Card>
      )}
      <OnlineSubmit form={form} label={t('common.continue')} />
    </>
  );
}

export function AgentDepositScreen(): ReactNode {
  const { t } = useTranslation();
  const [customer, setCustomer] = useState<Customer>();
  return (
    <Screen title={t('funding.agent.deposit')}>
      <PaymentDoubt />
      {customer ? (
        <HowMuch customer={customer} onDone={() => setCustomer(undefined)} />
      ) : (
        <WhoPaysIn onFound={setCustomer} />
      )}
    </Screen>
  );
}
