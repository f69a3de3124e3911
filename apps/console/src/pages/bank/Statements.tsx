import { formatMoney, formatWhen, metaLine } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import { useRecord } from '@lcs/client/queries';
import type { Tone } from '@lcs/client/tokens';
import {
  LINE_OUTCOMES,
  statementRoutes,
  type Statement,
  type StatementLine,
} from '@lcs/contracts/api/statements';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'wouter';
import { DateFilter, useDays } from '../../components/DateFilter';
import { FilterChips } from '../../components/fields';
import { operatorName, UserLink } from '../../components/people';
import { Pill } from '../../components/Pill';
import { Loaded } from '../../components/states';
import { Table } from '../../components/Table';
import { Facts, Note, Written } from '../../components/text';
import { useList } from '../../components/useList';
import { ImportButton } from './ImportButton';
import { formatBankDay, lineSheet, LineText, SecondWord, Signed } from './parts';

const TONES: Record<Statement['status'] | StatementLine['outcome'], Tone> = {
  waiting: 'amber',
  posting: 'blue',
  posted: 'green',
  rejected: 'red',
  matched: 'green',
  unmatched: 'amber',
  repeated: 'grey',
};

function daysOf({ firstDay, lastDay }: Statement): string {
  return [...new Set([firstDay, lastDay])].map(formatBankDay).join(' – ');
}

function Tag({ of }: { of: keyof typeof TONES }): ReactNode {
  const { t } = useTranslation();
  return <Pill tone={TONES[of]}>{t(`funding.bank.statements.${of}`)}</Pill>;
}

function Totals({ statement }: { statement: Statement }): ReactNode {
  const { t } = useTranslation();
  return (
    <Facts
      facts={[
        [t('funding.partner'), inLanguage(statement.partnerName)],
        [t('funding.bank.statements.days'), daysOf(statement)],
        [t('funding.bank.statements.credits'), formatMoney(statement.credits)],
        [t('funding.bank.statements.debits'), formatMoney(statement.debits)],
        ...LINE_OUTCOMES.map((outcome): [string, string] => [
          t(`funding.bank.statements.${outcome}`),
          String(statement[outcome]),
        ]),
      ]}
    />
  );
}

function Decision({ statement }: { statement: Statement }): ReactNode {
  const { t } = useTranslation();
  const summary = (
    <>
      <Totals statement={statement} />
      <p>{t('funding.bank.statements.approveHelp')}</p>
    </>
  );
  return (
    statement.status === 'waiting' && (
      <SecondWord record={statement} proposer={statement.importer} summary={summary} />
    )
  );
}

export function Statements(): ReactNode {
  const { t } = useTranslation();
  const days = useDays();
  return (
    <>
      <div className="row">
        <ImportButton />
      </div>
      <DateFilter {...days} />
      <Table
        query={useList(statementRoutes.list, { query: days.value })}
        empty={t('funding.bank.statements.none')}
        columns={[
          [
            t('funding.bank.statements.file'),
            (statement) => (
              <>
                <Link href={`/statements/${statement.id}`}>{daysOf(statement)}</Link>
                <Written tone="muted">
                  {metaLine(inLanguage(statement.partnerName), statement.fileName)}
                </Written>
              </>
            ),
          ],
          [
            t('common.amount'),
            ({ credits, debits }) =>
              [credits, -debits].map(
                (amount) =>
                  amount !== 0 && (
                    <div key={amount}>
                      <Signed amount={amount} />
                    </div>
                  ),
              ),
          ],
          [
            t('funding.bank.statements.lines'),
            (statement) =>
              LINE_OUTCOMES.filter((outcome) => statement[outcome] > 0).map((outcome) => (
                <div
                  key={outcome}
                >{`${t(`funding.bank.statements.${outcome}`)}: ${statement[outcome]}`}</div>
              )),
          ],
          [
            t('common.status'),
            ({ status, importer, createdAt }) => (
              <>
                <Tag of={status} />
                <Note>{metaLine(operatorName(importer), formatWhen(createdAt))}</Note>
              </>
            ),
          ],
        ]}
        actions={(statement) => <Decision statement={statement} />}
        sheet={{
          name: 'statements',
          columns: [
            [t('common.when'), ({ createdAt }) => ({ at: createdAt })],
            [t('funding.partner'), ({ partnerName }) => inLanguage(partnerName)],
            [t('funding.bank.statements.days'), daysOf],
            [t('funding.bank.statements.credits'), ({ credits }) => ({ amount: credits })],
            [t('funding.bank.statements.debits'), ({ debits }) => ({ amount: debits })],
            [t('common.status'), ({ status }) => t(`funding.bank.statements.${status}`)],
          ],
        }}
      />
    </>
  );
}

export function StatementLines({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState<StatementLine['outcome']>();
  const params = { id };
  return (
    <>
      <Loaded query={useRecord(statementRoutes.one, { params })}>
        {(statement) => (
          <section className="card stack">
            <div className="row spread">
              <Written tone="strong">{statement.fileName}</Written>
              <Tag of={statement.status} />
            </div>
            <Totals statement={statement} />
            <div className="row">
              <Decision statement={statement} />
            </div>
          </section>
        )}
      </Loaded>
      <FilterChips
        value={outcome}
        onChange={setOutcome}
        options={[
          { value: undefined, label: t('common.all') },
          ...LINE_OUTCOMES.map((value) => ({
            value,
            label: t(`funding.bank.statements.${value}`),
          })),
        ]}
      />
      <Table
        query={useList(statementRoutes.lines, { params, query: { outcome } })}
        empty={t('funding.bank.statements.noLines')}
        sheet={lineSheet(t, 'statement')}
        columns={[
          [
            t('funding.bank.day'),
            ({ day, line }) => (
              <>
                {formatBankDay(day)}
                <Note>{t('funding.bank.statements.line', { line })}</Note>
              </>
            ),
          ],
          [t('funding.bank.description'), (line) => <LineText line={line} />],
          [t('common.amount'), ({ amount }) => <Signed amount={amount} />],
          [t('common.user'), ({ payee }) => payee && <UserLink person={payee} />],
          [
            t('common.status'),
            (line) => (
              <>
                <Tag of={line.outcome} />
                <Note>{line.hint && t(`funding.bank.hints.${line.hint}`)}</Note>
              </>
            ),
          ],
        ]}
      />
    </>
  );
}
