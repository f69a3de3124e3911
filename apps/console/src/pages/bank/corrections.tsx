import { call } from '@lcs/client/call';
import { formatMoney } from '@lcs/client/format';
import { i18n } from '@lcs/client/language';
import { bookRoutes, corrections, type Correction } from '@lcs/contracts/api/books';
import { recipientAddress } from '@lcs/contracts/api/wallet';
import { optionalTyped, typedAmount } from '@lcs/contracts/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { TextField } from '../../components/fields';
import { Facts } from '../../components/text';
import { AmountField } from '../funding/AmountField';
import { PartnerField, useOnlyPartner } from '../funding/PartnerField';

const takeBackForm = corrections.take_back.pick({ reason: true }).extend({ amount: typedAmount });
const openingForm = takeBackForm.extend({ amount: optionalTyped(typedAmount) });
const atBankForm = corrections.charge.extend({
  amount: typedAmount,
  to: optionalTyped(recipientAddress),
});

/** Resolves to the warning that nothing has moved yet. */
export async function propose(body: Correction): Promise<string> {
  await call(bookRoutes.correct, { body });
  return i18n.t('funding.proposed');
}

export function TakeBackButton({
  recordId,
  name,
  amount,
}: {
  recordId: string;
  name: string;
  amount: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionButton
      route={bookRoutes.correct}
      kind="secondary"
      recordId={recordId}
      label={t('funding.bank.corrections.take_back')}
      summary={
        <>
          <Facts
            facts={[
              [t('common.user'), name],
              [t('funding.bank.corrections.credited'), formatMoney(amount)],
            ]}
          />
          <p>{t('funding.bank.corrections.takeBackHelp')}</p>
        </>
      }
      schema={takeBackForm}
      initial={{ amount: '', reason: '' }}
      onSubmit={(body) => propose({ kind: 'take_back', recordId, ...body })}
    >
      {(form) => (
        <>
          <AmountField
            label={t('funding.bank.corrections.takeBackAmount')}
            {...form.field('amount')}
          />
          <TextField multiline label={t('common.reason')} {...form.field('reason')} />
        </>
      )}
    </ActionButton>
  );
}

/** Records something that happened at a bank, ahead of its statement. */
export function AtBankButton({ kind }: { kind: 'deposit' | 'charge' | 'revenue' }): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionButton
      route={bookRoutes.correct}
      kind="secondary"
      label={t(`funding.bank.corrections.${kind}`)}
      summary={<p>{t('funding.bank.corrections.atBankHelp')}</p>}
      schema={atBankForm}
      initial={{ partnerId: useOnlyPartner(), to: '', amount: '', bankRef: '', reason: '' }}
      onSubmit={({ to = '', ...body }) =>
        propose(kind === 'deposit' ? { kind, to, ...body } : { kind, ...body })
      }
    >
      {(form) => (
        <>
          {kind === 'deposit' && (
            <TextField type="tel" label={t('funding.address')} {...form.field('to')} />
          )}
          <AmountField label={t('funding.typedAmount')} {...form.field('amount')} />
          <TextField label={t('funding.bankRef')} {...form.field('bankRef')} />
          <PartnerField {...form.field('partnerId')} />
          <TextField multiline label={t('common.reason')} {...form.field('reason')} />
        </>
      )}
    </ActionButton>
  );
}

export function OpeningButton({
  partnerId,
  amount,
}: {
  partnerId: string;
  amount: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionButton
      route={bookRoutes.correct}
      kind="secondary"
      recordId={partnerId}
      label={t('funding.bank.corrections.opening')}
      summary={<p>{t('funding.bank.corrections.openingHelp', { amount })}</p>}
      schema={openingForm}
      initial={{ amount: '', reason: '' }}
      onSubmit={(body) =>
        propose({ kind: 'opening', partnerId, ...body, amount: body.amount ?? 0 })
      }
    >
      {(form) => (
        <>
          <AmountField
            label={t('funding.bank.corrections.customersPart')}
            hint={t('funding.bank.corrections.customersPartHint')}
            {...form.field('amount')}
          />
          <TextField multiline label={t('common.reason')} {...form.field('reason')} />
        </>
      )}
    </ActionButton>
  );
}
