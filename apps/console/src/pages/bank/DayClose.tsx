import { formatMoney, personName } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import { useRecord } from '@lcs/client/queries';
import { bookRoutes, type BankClose, type DayClose } from '@lcs/contracts/api/books';
import { day as dayField } from '@lcs/contracts/fields';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { daysAgo } from '../../components/DateFilter';
import { TextField } from '../../components/fields';
import type { Paging } from '../../components/LoadMore';
import { UserLink } from '../../components/people';
import { Pill } from '../../components/Pill';
import { Loaded, type Read } from '../../components/states';
import { REREAD_MS, Table } from '../../components/Table';
import { Facts, Figures, Note } from '../../components/text';
import type { WholeList } from '../../components/useList';
import { OpeningButton } from './corrections';
import { EntryAction, EntryText } from './Entries';
import { formatBankDay, Signed } from './parts';

const OWED = ['wallets', 'heldCashOuts', 'floats', 'suspense'] as const;
const OTHERS = ['revenue', 'ownMoney', 'unexplainedDebits', 'postedLater'] as const;
const AGENT_FIGURES = ['opening', 'deposits', 'pickups', 'closing'] as const;

/** Rows that are already here, in the shape that a table reads. */
function listed<Item>(data: Item[]): Read<Item[]> & Paging & WholeList<Item> {
  return {
    data,
    error: null,
    refetch: () => undefined,
    hasNextPage: false,
    isFetchingNextPage: false,
    fetchNextPage: () => Promise.reject(new Error('There is one page')),
    async *pages() {
      yield data;
    },
  };
}

function Bank({ bank, day }: { bank: BankClose; day: string }): ReactNode {
  const { t } = useTranslation();
  const { partnerId, partnerName, shouldHold, statementSays, statementDay, differences } = bank;
  const rows = differences.map((difference) => ({
    ...difference,
    id: difference.entry?.id ?? difference.cause,
  }));
  const verdict = differences.length > 0 ? 'differs' : statementDay ? 'agrees' : 'noStatement';
  return (
    <section className="card stack">
      <div className="row spread">
        <h2>{partnerName ? inLanguage(partnerName) : t('funding.bank.close.unnamed')}</h2>
        <Pill tone={({ differs: 'amber', agrees: 'green', noStatement: 'grey' } as const)[verdict]}>
          {t(`funding.bank.close.${verdict}`)}
        </Pill>
      </div>
      <Facts
        facts={[
          [t('funding.bank.close.shouldHold'), formatMoney(shouldHold)],
          [
            t('funding.bank.close.statementSays'),
            statementSays !== null && formatMoney(statementSays),
          ],
          [t('funding.bank.close.difference'), formatMoney((statementSays ?? 0) - shouldHold)],
        ]}
      />
      <Note>
        {statementDay &&
          statementDay < day &&
          t('funding.bank.close.lastLine', { day: formatBankDay(statementDay) })}
      </Note>
      {rows.length > 0 && (
        <Table
          query={listed(rows)}
          columns={[
            [t('common.reason'), ({ cause }) => t(`funding.bank.close.causes.${cause}`)],
            [t('funding.bank.day'), ({ entry }) => entry && formatBankDay(entry.day)],
            [t('common.details'), ({ entry }) => entry && <EntryText entry={entry} />],
            [t('funding.bank.close.difference'), ({ amount }) => <Signed amount={amount} />],
          ]}
          actions={({ cause, entry, amount }) =>
            entry ? (
              <EntryAction entry={entry} />
            ) : (
              cause === 'opening' &&
              partnerId && <OpeningButton partnerId={partnerId} amount={amount} />
            )
          }
          sheet={{
            name: `differences-${day}`,
            columns: [
              [t('common.reason'), ({ cause }) => t(`funding.bank.close.causes.${cause}`)],
              [t('funding.bank.day'), ({ entry }) => entry?.day],
              [t('common.user'), ({ entry }) => entry?.customer && personName(entry.customer)],
              [t('funding.bankRef'), ({ entry }) => entry?.bankRef],
              [t('funding.bank.close.difference'), ({ amount }) => ({ amount })],
            ],
          }}
        />
      )}
    </section>
  );
}

function Close({ close }: { close: DayClose }): ReactNode {
  const { t } = useTranslation();
  const { day, owed, shouldHold, banks, agents } = close;
  return (
    <>
      <Figures
        figures={[
          [t('funding.bank.close.owed'), formatMoney(owed.total)],
          [t('funding.bank.close.banksHold'), formatMoney(shouldHold)],
        ]}
      />
      <section className="card stack">
        <h2>{t('funding.bank.close.whose')}</h2>
        <Facts
          facts={[
            ...OWED.map((name): [string, string] => [
              t(`funding.bank.close.${name}`),
              formatMoney(owed[name]),
            ]),
            ...OTHERS.map((name): [string, ReactNode] => [
              t(`funding.bank.close.${name}`),
              close[name] !== 0 && formatMoney(close[name]),
            ]),
          ]}
        />
      </section>
      {banks.map((bank) => (
        <Bank key={bank.partnerId} bank={bank} day={day} />
      ))}
      {agents.length > 0 && (
        <>
          <h2>{t('funding.agents.title')}</h2>
          <Table
            query={listed(agents)}
            columns={[
              [t('funding.agents.agent'), ({ agent }) => <UserLink person={agent} />],
              ...AGENT_FIGURES.map(
                (name): [string, (row: DayClose['agents'][number]) => string] => [
                  t(`funding.agents.${name}`),
                  (row) => formatMoney(row[name]),
                ],
              ),
            ]}
          />
        </>
      )}
    </>
  );
}

export function DayClosePage(): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(daysAgo(0));
  const query = { day: dayField.safeParse(typed).data };
  return (
    <>
      <div className="row filters dates">
        <TextField type="date" label={t('funding.bank.day')} value={typed} onChange={setTyped} />
      </div>
      <Loaded query={useRecord(bookRoutes.dayClose, { query }, { refetchInterval: REREAD_MS })}>
        {(close) => <Close close={close} />}
      </Loaded>
    </>
  );
}
