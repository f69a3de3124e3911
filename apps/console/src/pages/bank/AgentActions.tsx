import { call } from '@lcs/client/call';
import { formatMoney, personName } from '@lcs/client/format';
import { staffAgentRoutes as routes, type StaffAgent } from '@lcs/contracts/api/agents';
import { recipientAddress } from '@lcs/contracts/api/wallet';
import { id, typedAmount } from '@lcs/contracts/fields';
import { amountToTyped } from '@lcs/contracts/rules/money';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ActionButton, ConfirmButton, ReasonButton } from '../../components/ActionButton';
import { TextField } from '../../components/fields';
import { Facts } from '../../components/text';
import { useCan } from '../../shell/desks';
import { AmountField } from '../funding/AmountField';
import { PartnerField, useOnlyPartner } from '../funding/PartnerField';

const appointForm = z.object({ partnerId: id, to: recipientAddress });
const creditForm = routes.creditFloat.body.extend({ amount: typedAmount });
const payOutForm = routes.payOutFloat.body.extend({ amount: typedAmount });
const limitForm = z.object({ dailyLimit: typedAmount });

export function AppointButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionButton
      route={routes.appoint}
      icon={Plus}
      label={t('funding.agents.appoint')}
      summary={<p>{t('funding.agents.appointHelp')}</p>}
      schema={appointForm}
      initial={{ to: '', partnerId: useOnlyPartner('agent') }}
      onSubmit={(body) => call(routes.appoint, { body })}
    >
      {(form) => (
        <>
          <TextField type="tel" label={t('funding.address')} {...form.field('to')} />
          <PartnerField kind="agent" {...form.field('partnerId')} />
        </>
      )}
    </ActionButton>
  );
}

export function AgentActions({ agent }: { agent: StaffAgent }): ReactNode {
  const { t } = useTranslation();
  const { status, customer, float, dailyLimit, partnerId } = agent;
  const params = { id: agent.id };
  if (!useCan(routes.appoint) || status === 'ended') return null;
  const about = (label: string): { label: string; summary: ReactNode; recordId: string } => ({
    label,
    recordId: agent.id,
    summary: (
      <Facts
        facts={[
          [t('funding.agents.agent'), personName(customer)],
          [t('funding.agents.float'), formatMoney(float)],
        ]}
      />
    ),
  });
  const stopButton = (action: 'suspend' | 'end'): ReactNode => (
    <ReasonButton
      {...about(t(`funding.agents.${action}`))}
      schema={routes[action].body}
      onSubmit={(body) => call(routes[action], { params, body })}
    />
  );
  return (
    <div className="row">
      <ActionButton
        {...about(t('funding.agents.credit'))}
        schema={creditForm}
        initial={{ amount: '', bankRef: '', partnerId: undefined as string | undefined }}
        onSubmit={async (body) =>
          (await call(routes.creditFloat, { params, body })).isCreditWaiting &&
          t('funding.topUps.held')
        }
      >
        {(form) => (
          <>
            <AmountField label={t('funding.topUps.arrived')} {...form.field('amount')} />
            <TextField
              label={t('funding.bankRef')}
              hint={t('funding.topUps.bankRefHint')}
              {...form.field('bankRef')}
            />
            <PartnerField isOptional {...form.field('partnerId')} />
          </>
        )}
      </ActionButton>
      {float > 0 && (
        <ActionButton
          {...about(t('funding.agents.payOut'))}
          kind="secondary"
          schema={payOutForm}
          initial={{ amount: '', iban: '', accountName: customer.name }}
          onSubmit={(body) =>
            call(routes.payOutFloat, { params, body }).then(() => t('funding.proposed'))
          }
        >
          {(form) => (
            <>
              <AmountField label={t('funding.typedAmount')} {...form.field('amount')} />
              <TextField label={t('funding.iban')} dir="ltr" {...form.field('iban')} />
              <TextField label={t('funding.accountName')} {...form.field('accountName')} />
            </>
          )}
        </ActionButton>
      )}
      <ActionButton
        {...about(t('funding.agents.setLimit'))}
        kind="secondary"
        schema={limitForm}
        initial={{ dailyLimit: amountToTyped(dailyLimit) }}
        onSubmit={(body) => call(routes.setLimit, { params, body })}
      >
        {(form) => <AmountField label={t('funding.typedAmount')} {...form.field('dailyLimit')} />}
      </ActionButton>
      {status === 'active' ? (
        stopButton('suspend')
      ) : (
        <ConfirmButton
          {...about(t('funding.agents.resume'))}
          kind="secondary"
          onSubmit={() => call(routes.appoint, { body: { partnerId, userId: customer.id } })}
        />
      )}
      {stopButton('end')}
    </div>
  );
}
