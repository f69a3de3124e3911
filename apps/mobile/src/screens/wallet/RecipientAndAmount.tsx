import { useSchemaForm } from '@lcs/client/form';
import { metaLine, personName } from '@lcs/client/format';
import { MAX_NOTE_LENGTH, transferDetails } from '@lcs/contracts/api/wallet';
import { typedAmount } from '@lcs/contracts/fields';
import { dinars, parseAmount } from '@lcs/contracts/rules/money';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { Recipient } from '../../api/wallet/wallet';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { RowCard } from '../../components/list/ListRow';
import { PaymentAmountField } from '../../components/money/PaymentAmountField';
import { OnlineSubmit } from './OnlineSubmit';
import { RecipientPicker, type RecipientParams } from './RecipientPicker';
import { useStepBack } from './useStepBack';
import { formatAddress } from './wallet.model';

const USUAL_AMOUNTS = [10, 20, 50, 100].map(dinars);
const amountAndNote = transferDetails.pick({ note: true }).extend({ amount: typedAmount });

interface Props {
  title: string;
  action: string;
  params?: RecipientParams;
  /** Goes beneath the amount, and follows it as it is typed. */
  advice: (amount: number) => ReactNode;
  onSubmit: (details: z.output<typeof transferDetails>, recipient: Recipient) => Promise<void>;
}

/** Whom, then how much and why. Going back changes the person and keeps what was typed. */
export function RecipientAndAmount({ title, action, params, advice, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const [recipient, setRecipient] = useState<Recipient>();
  const [startWith, setStartWith] = useState<(RecipientParams & { previous?: string }) | undefined>(
    params,
  );
  const form = useSchemaForm({
    schema: amountAndNote,
    initial: { amount: '', note: '' },
    onSubmit: (body) => recipient && onSubmit({ ...body, to: recipient.address }, recipient),
  });

  function changeRecipient(): void {
    setStartWith({ previous: recipient?.address });
    setRecipient(undefined);
  }
  useStepBack(recipient !== undefined, changeRecipient);

  if (!recipient) return <RecipientPicker {...startWith} title={title} onPick={setRecipient} />;
  const amountField = form.field('amount');
  const typed = parseAmount(amountField.value);
  const amount = typed.ok ? typed.value : 0;
  return (
    <Screen title={title} footer={<OnlineSubmit form={form} label={action} />}>
      <RowCard
        leading={<Avatar name={recipient.name} />}
        title={personName(recipient)}
        meta={metaLine(
          formatAddress(recipient.address),
          recipient.isVerified && t('wallet.verified'),
        )}
        trailing={
          <Button kind="quiet" compact label={t('wallet.change')} onPress={changeRecipient} />
        }
      />
      <PaymentAmountField
        autoFocus
        label={t('common.amount')}
        usual={USUAL_AMOUNTS}
        {...amountField}
      />
      {advice(amount)}
      <TextField
        label={t('wallet.noteOptional')}
        maxLength={MAX_NOTE_LENGTH}
        {...form.field('note')}
      />
    </Screen>
  );
}
