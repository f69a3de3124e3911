import { useSchemaForm } from '@lcs/client/form';
import { metaLine, personName } from '@lcs/client/format';
import {
  addressKind,
  askedAmount,
  MAX_NOTE_LENGTH,
  transferDetails,
} from '@lcs/contracts/api/wallet';
import { typedAmount } from '@lcs/contracts/fields';
import { amountToTyped, parseAmount } from '@lcs/contracts/rules/money';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { Recipient } from '../../api/wallet/wallet';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { RowCard } from '../../components/list/ListRow';
import { OnlineSubmit } from '../../components/money/OnlineSubmit';
import { PaymentAmountField } from '../../components/money/PaymentAmountField';
import { formatAddress } from '../../components/money/walletCode.model';
import { RecipientPicker, type Picked, type RecipientParams } from './RecipientPicker';
import { useStepBack } from './useStepBack';
import { USUAL_AMOUNTS } from './wallet.model';

const amountAndNote = transferDetails
  .pick({ note: true })
  .extend({ amount: typedAmount.pipe(askedAmount) });
const BLANK = { amount: '', note: '' };

export interface Order {
  details: z.output<typeof transferDetails>;
  recipient: Recipient;
  /** The amount is the one in the recipient's code. */
  isAskedFor: boolean;
  clearForm: () => void;
}

interface Props {
  title: string;
  action: string;
  params?: RecipientParams;
  /** A code that names an amount fills the form and submits it. */
  followsCodes?: boolean;
  /** Goes beneath the amount, and follows it as it is typed. */
  advice: (amount: number) => ReactNode;
  onSubmit: (order: Order) => Promise<void>;
}

/** Whom, then how much and why. Going back changes the person and keeps what was typed. */
export function RecipientAndAmount(props: Props): ReactNode {
  const { title, action, params, followsCodes, advice, onSubmit } = props;
  const { t } = useTranslation();
  const [picked, setPicked] = useState<Picked>();
  const [startWith, setStartWith] = useState<(RecipientParams & { previous?: string }) | undefined>(
    params,
  );
  const form = useSchemaForm({
    schema: amountAndNote,
    initial: BLANK,
    onSubmit: (body): unknown =>
      picked &&
      onSubmit({
        details: { ...body, to: picked.recipient.address },
        recipient: picked.recipient,
        isAskedFor: body.amount === picked.amount,
        clearForm: () => form.reset(BLANK),
      }),
  });

  function pick(next: Picked): void {
    if (!followsCodes) return setPicked({ recipient: next.recipient });
    const amount = next.amount ? amountToTyped(next.amount) : form.values.amount;
    form.reset({ amount, note: next.note ?? form.values.note });
    setPicked(next);
  }
  const submitAsked = useEffectEvent(() => form.submit());
  useEffect(() => void (picked?.amount && submitAsked()), [picked]);

  const address = picked?.recipient.address;
  const number = address && addressKind(address) !== 'id' ? address : undefined;
  function changeRecipient(): void {
    setStartWith({ previous: number });
    setPicked(undefined);
  }
  // Someone who came for one person goes back to where they came from.
  useStepBack(picked !== undefined && !startWith?.to, changeRecipient);

  if (!picked) return <RecipientPicker {...startWith} title={title} onPick={pick} />;
  const { recipient } = picked;
  const amountField = form.field('amount');
  const typed = parseAmount(amountField.value);
  return (
    <Screen title={title} footer={<OnlineSubmit form={form} label={action} />}>
      <RowCard
        leading={<Avatar name={recipient.name} />}
        title={personName(recipient)}
        meta={metaLine(
          number && formatAddress(number),
          recipient.isVerified && t('wallet.verified'),
        )}
        trailing={
          <Button kind="quiet" compact label={t('wallet.change')} onPress={changeRecipient} />
        }
      />
      <PaymentAmountField
        autoFocus={!picked.amount}
        label={t('common.amount')}
        usual={USUAL_AMOUNTS}
        {...amountField}
      />
      {advice(typed.ok ? typed.value : 0)}
      <TextField
        label={t('wallet.noteOptional')}
        maxLength={MAX_NOTE_LENGTH}
        {...form.field('note')}
      />
    </Screen>
  );
}
