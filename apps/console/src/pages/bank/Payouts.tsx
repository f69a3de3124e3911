import { call } from '@lcs/client/call';
import { formatMoney, formatWhen, metaLine } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import { useRecord } from '@lcs/client/queries';
import type { Tone } from '@lcs/client/tokens';
import { payoutRoutes, type Payout } from '@lcs/contracts/api/payouts';
import { Download, FilePlus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'wouter';
import { ActionButton } from '../../components/ActionButton';
import { DateFilter, useDays } from '../../components/DateFilter';
import { SearchField, SelectField, TextField } from '../../components/fields';
import { operatorName } from '../../components/people';
import { Pill } from '../../components/Pill';
import { saveFile } from '../../components/saveFile';
import { Banner } from '../../components/states';
import { Table } from '../../components/Table';
import { Code, Facts, Note } from '../../components/text';
import { useLinkedSearch } from '../../components/useLinkedSearch';
import { useList } from '../../components/useList';
import { useCan } from '../../shell/desks';
import { PartnerField, useOnlyPartner } from '../funding/PartnerField';
import { SecondWord } from './parts';

const TYPES = payoutRoutes.export.body.shape.type.unwrap().options;
const TONES: Record<Payout['status'], Tone> = {
  waiting: 'amber',
  ready: 'amber',
  out: 'blue',
  settled: 'green',
  rejected: 'red',
};

export function MakePayoutButton(): ReactNode {
  const { t } = useTranslation();
  const [, navigate] = useLocation();
  const partnerId = useOnlyPartner();
  const { data } = useRecord(payoutRoutes.payable, {}, { enabled: useCan(payoutRoutes.payable) });
  return (
    data &&
    data.count > 0 && (
      <ActionButton
        icon={FilePlus}
        label={t('funding.bank.payouts.make')}
        summary={
          <Facts
            facts={[
              [t('funding.cashOuts.title'), data.count],
              [t('common.total'), formatMoney(data.amount)],
              [t('funding.bank.payouts.frozen'), data.frozen > 0 && data.frozen],
            ]}
          />
        }
        schema={payoutRoutes.make.body}
        initial={{ partnerId }}
        onSubmit={async (body) => {
          await call(payoutRoutes.make, { body });
          navigate('~/console/bank/payouts');
          return t('funding.proposed');
        }}
      >
        {(form) => <PartnerField {...form.field('partnerId')} />}
      </ActionButton>
    )
  );
}

function Actions({ payout }: { payout: Payout }): ReactNode {
  const { t } = useTranslation();
  const { id, ref, status, partnerName, openCount, openAmount } = payout;
  const params = { id };
  const facts = (
    <Facts
      facts={[
        [t('funding.partner'), inLanguage(partnerName)],
        [t('funding.cashOuts.title'), String(openCount)],
        [t('common.total'), formatMoney(openAmount)],
      ]}
    />
  );
  if (status === 'waiting')
    return <SecondWord record={payout} proposer={payout.maker} summary={facts} />;
  if (status !== 'ready' && status !== 'out') return null;
  return (
    <>
      {status === 'out' && (
        <ActionButton
          route={payoutRoutes.settle}
          label={t('funding.bank.payouts.settle')}
          summary={
            <>
              {facts}
              <p>{t('funding.bank.payouts.settleHelp')}</p>
            </>
          }
          schema={payoutRoutes.settle.body}
          initial={{ bankRef: '' }}
          onSubmit={(body) => call(payoutRoutes.settle, { params, body })}
        >
          {(form) => <TextField label={t('funding.bankRef')} {...form.field('bankRef')} />}
        </ActionButton>
      )}
      <ActionButton
        route={payoutRoutes.export}
        kind={status === 'out' ? 'secondary' : 'primary'}
        icon={Download}
        label={t('funding.bank.payouts.download')}
        summary={
          <>
            {facts}
            <Banner tone={status === 'out' ? 'amber' : 'blue'}>
              {t(`funding.bank.payouts.${status === 'out' ? 'again' : 'first'}`, payout)}
            </Banner>
          </>
        }
        schema={payoutRoutes.export.body}
        initial={{ type: 'xlsx' as (typeof TYPES)[number] }}
        onSubmit={async (body) => {
          const file = await call(payoutRoutes.export, { params, body }, { responseType: 'blob' });
          saveFile(`payout-${ref}.${body.type}`, file as Blob);
        }}
      >
        {(form) => (
          <SelectField
            label={t('funding.bank.payouts.type')}
            options={TYPES.map((value) => ({ value, label: value.toUpperCase() }))}
            {...form.field('type')}
          />
        )}
      </ActionButton>
    </>
  );
}

export function Payouts(): ReactNode {
  const { t } = useTranslation();
  const [days, search] = [useDays(), useLinkedSearch()];
  return (
    <>
      <div className="row">
        <MakePayoutButton />
      </div>
      <SearchField label={t('funding.reference')} search={search} />
      <DateFilter {...days} />
      <Table
        query={useList(payoutRoutes.list, { query: { q: search.q, ...days.value } })}
        empty={t('funding.bank.payouts.none')}
        columns={[
          [
            t('funding.reference'),
            ({ ref, maker, createdAt }) => (
              <>
                <strong>
                  <Code>{ref}</Code>
                </strong>
                <Note>{metaLine(operatorName(maker), formatWhen(createdAt))}</Note>
              </>
            ),
          ],
          [t('funding.partner'), ({ partnerName }) => inLanguage(partnerName)],
          [t('funding.cashOuts.title'), ({ count }) => count],
          [t('common.amount'), ({ amount }) => <strong>{formatMoney(amount)}</strong>],
          [
            t('common.status'),
            ({ status, bankRef }) => (
              <>
                <Pill tone={TONES[status]}>{t(`funding.bank.payouts.${status}`)}</Pill>
                <Note>{bankRef && <Code>{bankRef}</Code>}</Note>
              </>
            ),
          ],
        ]}
        actions={(payout) => <Actions payout={payout} />}
        sheet={{
          name: 'payouts',
          columns: [
            [t('common.when'), ({ createdAt }) => ({ at: createdAt })],
            [t('funding.reference'), ({ ref }) => ref],
            [t('funding.partner'), ({ partnerName }) => inLanguage(partnerName)],
            [t('common.amount'), ({ amount }) => ({ amount })],
            [t('common.status'), ({ status }) => t(`funding.bank.payouts.${status}`)],
          ],
        }}
      />
    </>
  );
}
