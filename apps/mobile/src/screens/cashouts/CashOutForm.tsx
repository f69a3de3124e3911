import { useIsOnline } from '@lcs/client/queries';
import { errorText } from '@lcs/client/translations';
import {
  CASHOUT_METHODS,
  WALLET_SOURCES,
  cashOutRoutes,
  type CashOut,
} from '@lcs/contracts/api/cashouts';
import type { WalletSummary } from '@lcs/contracts/api/wallet';
import { links } from '@lcs/contracts/links';
import { Refusal } from '@lcs/contracts/refusal';
import { cashOutTerms } from '@lcs/contracts/rules/funding';
import { amountToTyped, parseAmount } from '@lcs/contracts/rules/money';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import Gift from 'lucide-react-native/icons/gift';
import WalletIcon from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { requestPayment, type PaymentSummary } from '../../api/wallet/payment';
import { Banner } from '../../components/common/Banner';
import { Chip } from '../../components/common/Chips';
import { AmountField } from '../../components/forms/AmountField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Row, Stack } from '../../components/layout/Stack';
import { METHOD_ICONS } from '../../components/money/CashOutRow';
import { ibanFact } from '../../components/money/funding.model';
import { OfflineBlock } from '../../components/money/OfflineBlock';
import { SpendingWarnings } from '../../components/money/SpendingWarnings';
import { usePrivateMoney } from '../../context/hiddenAmounts';
import { useMe } from '../../context/session';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useOpenLink } from '../../hooks/useOpenLink';
import { replaceWith } from '../../utils/stackActions';
import { BankAccountFields } from './BankAccountFields';
import {
  assertCashable,
  availableIn,
  cashOutForm,
  isEnough,
  likelySource,
  mostToday,
} from './cashOut.model';
import { PickupTerms } from './PickupTerms';
import { TileChoice } from './TileChoice';

const SOURCE_ICONS = { giftBalance: Gift, balance: WalletIcon };

function summaryOf(t: TFunction, body: z.output<typeof cashOutForm>): PaymentSummary {
  const facts = [{ label: t('funding.cashOut.source'), value: t(`funding.${body.source}`) }];
  const account =
    body.method === 'bank'
      ? [
          ibanFact(t, body.iban),
          { label: t('funding.cashOut.accountName'), value: body.accountName },
        ]
      : [];
  return {
    title: t(`funding.cashOut.${body.method}.name`),
    amount: body.amount,
    facts: [...facts, ...account],
    action: t('funding.cashOut.request'),
  };
}

export function CashOutForm({ wallet }: { wallet: WalletSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const isOnline = useIsOnline();
  const money = usePrivateMoney();
  const me = useMe();
  const terms = cashOutTerms(me);
  const { minimum } = terms;
  const form = useDraftForm('cashOut', {
    // An amount that came back by itself, after a lost reply, would invite a second request.
    unsaved: ['amount', 'source'],
    schema: cashOutForm,
    initial: {
      source: likelySource(wallet, minimum),
      amount: '',
      method: 'cash' as CashOut['method'],
      iban: '',
      accountName: me.name,
      saveIban: true,
    },
    async onSubmit(body) {
      assertCashable(body.amount, minimum, availableIn(wallet, body.source));
      const id = await requestPayment(
        cashOutRoutes.request,
        { body },
        {
          ...summaryOf(t, body),
          onPaidLater: () => form.field('amount').onChange(''),
        },
      );
      if (id) navigation.dispatch(replaceWith('CashOutDetail', { id }));
      return id !== undefined;
    },
  });
  const { source, method } = form.values;
  const amount = form.field('amount');
  const available = availableIn(wallet, source);
  const needsVerifying = source === 'balance' && !terms.mayUseBalance;
  const most = mostToday(wallet, source);
  const typed = parseAmount(amount.value);
  const spent = !needsVerifying && typed.ok ? typed.value : 0;

  return (
    <Stack gap="gutter">
      <TileChoice
        label={t('funding.cashOut.source')}
        options={WALLET_SOURCES.map((value) => ({
          value,
          icon: SOURCE_ICONS[value],
          label: t(`funding.${value}`),
          caption: money(availableIn(wallet, value)),
        }))}
        {...form.field('source')}
      />
      <Banner
        tone="amber"
        text={needsVerifying && errorText(new Refusal('balance_needs_verification'))}
        action={{
          label: t('funding.cashOut.verify'),
          onPress: () => openLink(links.verification()),
        }}
      />
      <Banner
        text={!needsVerifying && available < minimum && t('funding.cashOut.notYet', { minimum })}
      />
      <Stack gap="xs">
        <AmountField
          label={t('common.amount')}
          hint={minimum > 0 ? t('funding.cashOut.minimum', { minimum }) : undefined}
          {...amount}
        />
        {!needsVerifying && isEnough(most, minimum) && (
          <Row>
            <Chip
              label={t(
                most < available ? 'funding.cashOut.mostToday' : 'funding.cashOut.everything',
              )}
              selected={amount.value === amountToTyped(most)}
              onPress={() => amount.onChange(amountToTyped(most))}
            />
          </Row>
        )}
      </Stack>
      {/* More than the balance is the field's own error, and topping up is no cure for it. */}
      <SpendingWarnings amount={source === 'balance' ? Math.min(spent, available) : 0} />
      <Banner
        tone="amber"
        text={
          source === 'giftBalance' && spent > most && spent <= available && t('wallet.overLimit')
        }
      />
      <TileChoice
        label={t('funding.cashOut.method')}
        options={CASHOUT_METHODS.map((value) => ({
          value,
          icon: METHOD_ICONS[value],
          label: t(`funding.cashOut.${value}.name`),
          caption: t(`funding.cashOut.${value}.help`),
        }))}
        {...form.field('method')}
      />
      {method === 'bank' ? <BankAccountFields form={form} /> : <PickupTerms />}
      <OfflineBlock />
      <SubmitButton
        form={form}
        isLong={method === 'bank'}
        label={t('common.continue')}
        disabled={!isOnline || needsVerifying}
      />
    </Stack>
  );
}
