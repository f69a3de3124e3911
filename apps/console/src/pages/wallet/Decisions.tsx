import { call } from '@lcs/client/call';
import { personName } from '@lcs/client/format';
import { HOLD_DAYS, mistakeRoutes, type MistakeCase } from '@lcs/contracts/api/mistakes';
import { typedAmount } from '@lcs/contracts/fields';
import { amountToTyped } from '@lcs/contracts/rules/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ConfirmButton, ReasonButton } from '../../components/ActionButton';
import { CheckField } from '../../components/fields';
import { Note } from '../../components/text';
import { useOperator } from '../../shell/session';
import { AmountField } from '../funding/AmountField';

const { reverse, hold, liftHold, dismiss } = mistakeRoutes;
const reversalForm = reverse.body.extend({ amount: typedAmount });

function partiesOf({ sender, recipient }: MistakeCase): Record<'sender' | 'recipient', string> {
  return { sender: personName(sender), recipient: personName(recipient) };
}

function Reversal({ item }: { item: MistakeCase }): ReactNode {
  const { t } = useTranslation();
  const { id, proposedAmount: amount, recoverable, isAwaitingRecipient } = item;
  const operatorId = useOperator()?.id;
  const params = { id };
  if (amount !== null && item.firstOperator?.id === operatorId)
    return <Note>{t('common.needsColleague')}</Note>;
  if (amount !== null)
    return (
      <ConfirmButton
        route={reverse}
        label={t('wallet.reverse')}
        summary={t('wallet.reverseHelp', { ...partiesOf(item), amount })}
        onSubmit={() => call(reverse, { params, body: { amount } })}
      />
    );
  if (isAwaitingRecipient || recoverable === 0) return null;
  return (
    <ActionButton
      route={reverse}
      label={t('wallet.propose')}
      summary={t('wallet.proposeHelp', { ...partiesOf(item), recoverable })}
      schema={reversalForm}
      initial={{
        amount: amountToTyped(recoverable),
        staysOpen: recoverable < item.amount - item.returned,
      }}
      onSubmit={(body) => call(reverse, { params, body })}
    >
      {(form) => (
        <>
          <AmountField label={t('wallet.amountBack')} {...form.field('amount')} />
          <CheckField label={t('wallet.staysOpen')} {...form.field('staysOpen')} />
        </>
      )}
    </ActionButton>
  );
}

export function Decisions({ item }: { item: MistakeCase }): ReactNode {
  const { t } = useTranslation();
  const { id, held, heldUntil, recoverable } = item;
  const [params, parties] = [{ id }, partiesOf(item)];
  return (
    <>
      <Reversal item={item} />
      {(!heldUntil || recoverable > held) && (
        <ConfirmButton
          route={hold}
          kind="secondary"
          label={t('wallet.hold')}
          summary={t('wallet.holdHelp', { ...parties, amount: recoverable, days: HOLD_DAYS })}
          onSubmit={(body) => call(hold, { params, body })}
        />
      )}
      {heldUntil && (
        <ReasonButton
          route={liftHold}
          kind="secondary"
          label={t('wallet.lift')}
          summary={t('wallet.liftHelp', { ...parties, amount: held })}
          schema={liftHold.body}
          onSubmit={(body) => call(liftHold, { params, body })}
        />
      )}
      <ReasonButton
        route={dismiss}
        label={t('wallet.dismiss')}
        summary={t('wallet.dismissHelp', { ...parties, amount: item.amount - item.returned })}
        schema={dismiss.body}
        onSubmit={(body) => call(dismiss, { params, body })}
      />
    </>
  );
}
