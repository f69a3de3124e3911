import { useSchemaForm } from '@lcs/client/form';
import { formatTime } from '@lcs/client/format';
import { refresh } from '@lcs/client/queries';
import { useServerNow } from '@lcs/client/useNow';
import { askedAmount, type Transaction } from '@lcs/contracts/api/wallet';
import { text, typedAmount } from '@lcs/contracts/fields';
import { links } from '@lcs/contracts/links';
import { libyanDay, MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useArrivals } from '../../api/wallet/arrivals';
import { useWallet } from '../../api/wallet/wallet';
import { Button } from '../../components/common/Button';
import { RowGroup } from '../../components/common/Card';
import { StayAwake } from '../../components/common/StayAwake';
import { Text } from '../../components/common/Text';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { SectionTitle } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { ButtonRow } from '../../components/layout/Stack';
import { ListRow } from '../../components/list/ListRow';
import { OfflineBlock } from '../../components/money/OfflineBlock';
import { PaymentAmountField } from '../../components/money/PaymentAmountField';
import type { WalletCode } from '../../components/money/walletCode.model';
import { usePrivateMoney } from '../../context/hiddenAmounts';
import { useMe } from '../../context/session';
import { useOpenLink } from '../../hooks/useOpenLink';
import { ArrivalSheet } from './ArrivalSheet';
import { CodeCard } from './CodeCard';
import { TransactionRow } from './TransactionRow';
import { useStepBack } from './useStepBack';
import { USUAL_AMOUNTS } from './wallet.model';

/** A longer note makes a code too dense for a cheap camera. */
const MAX_CODE_NOTE_LENGTH = 30;
const askedForm = z.object({
  amount: typedAmount.pipe(askedAmount),
  note: text(MAX_CODE_NOTE_LENGTH, 0),
});

type Asked = Omit<WalletCode, 'to'>;

function AmountStep({ onSet }: { onSet: (asked: Asked) => void }): ReactNode {
  const { t } = useTranslation();
  const initial = { amount: '', note: '' };
  const form = useSchemaForm({ schema: askedForm, initial, onSubmit: onSet });
  return (
    <Screen
      title={t('wallet.receive.setAmount')}
      footer={<SubmitButton form={form} label={t('wallet.receive.showCode')} />}
    >
      <PaymentAmountField
        autoFocus
        label={t('common.amount')}
        usual={USUAL_AMOUNTS}
        onSubmitEditing={form.submit}
        {...form.field('amount')}
      />
      <TextField
        label={t('wallet.noteOptional')}
        maxLength={MAX_CODE_NOTE_LENGTH}
        {...form.field('note')}
      />
    </Screen>
  );
}

function Takings({ day, payments }: { day: string; payments: Transaction[] }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const money = usePrivateMoney();
  const { data: wallet } = useWallet();
  if (wallet?.today !== day || wallet.takings.count === 0)
    return (
      <Text variant="caption" centered>
        {t('wallet.receive.help')}
      </Text>
    );
  const { count, total } = wallet.takings;
  return (
    <>
      <SectionTitle
        title={t('wallet.receive.today')}
        action={{ label: t('common.seeAll'), onPress: () => openLink(links.history()) }}
      />
      <RowGroup>
        <ListRow
          title={t('wallet.receive.payments', { count })}
          trailing={
            <Text testID="takings" variant="heading" role="none" ink="green">
              {money(total)}
            </Text>
          }
        />
        {payments.map((each) => (
          <TransactionRow key={each.id} bare transaction={each} when={formatTime(each.createdAt)} />
        ))}
      </RowGroup>
    </>
  );
}

/** A counter: the code to pay, each payment as it arrives, and the day's takings. */
export function ReceiveScreen(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { walletNumber } = useMe();
  const isFocused = useIsFocused();
  const day = libyanDay(new Date(useServerNow(MINUTE_MS)));
  const { payments, next, markShown } = useArrivals(day, isFocused);
  const [asked, setAsked] = useState<Asked>();
  const [isTyping, setTyping] = useState(false);
  useStepBack(isTyping, () => setTyping(false));

  function showCode(typed: Asked): void {
    setAsked(typed);
    setTyping(false);
  }

  const footer = (
    <ButtonRow>
      <Button
        label={t(asked ? 'wallet.receive.newAmount' : 'wallet.receive.setAmount')}
        onPress={() => setTyping(true)}
      />
      <Button
        kind="secondary"
        label={t(asked ? 'wallet.receive.noAmount' : 'wallet.requests.ask')}
        onPress={() => (asked ? setAsked(undefined) : openLink(links.askForMoney()))}
      />
    </ButtonRow>
  );
  return (
    <>
      {isTyping ? (
        <AmountStep onSet={showCode} />
      ) : (
        <Screen
          title={t('wallet.receive.title')}
          footer={footer}
          onRefresh={() => refresh('/wallet')}
        >
          <OfflineBlock text={t('wallet.receive.offline')} />
          <CodeCard code={{ to: walletNumber, ...asked }} />
          <Takings day={day} payments={payments} />
        </Screen>
      )}
      {isFocused && <StayAwake />}
      <ArrivalSheet payment={next} onShown={markShown} />
    </>
  );
}
