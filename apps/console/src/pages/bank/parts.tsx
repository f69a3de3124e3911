import { call } from '@lcs/client/call';
import { formatDate, formatMoney } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import { approvalRoutes } from '@lcs/contracts/api/approvals';
import type { StatementLine } from '@lcs/contracts/api/statements';
import type { Person } from '@lcs/contracts/fields';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton, ReasonButton } from '../../components/ActionButton';
import type { Sheet } from '../../components/sheet';
import { Code, Note, Written } from '../../components/text';
import { useOperator } from '../../shell/session';

/** A bank's day has no time, so noon keeps it the same day in any zone. */
export function formatBankDay(day: string): string {
  return formatDate(`${day}T12:00:00Z`);
}

export function Signed({ amount }: { amount: number }): ReactNode {
  const style = { color: amount > 0 ? 'var(--green)' : undefined, whiteSpace: 'nowrap' } as const;
  return <strong style={style}>{formatMoney(amount, { signed: true })}</strong>;
}

export function LineText({ line }: { line: StatementLine }): ReactNode {
  return (
    <div>
      <Written>{line.description}</Written>
      <Note>
        <Code>{line.bankRef}</Code>
      </Note>
    </div>
  );
}

export function lineSheet(t: TFunction, name: string): Sheet<StatementLine> {
  return {
    name,
    columns: [
      [t('funding.bank.day'), ({ day }) => day],
      [t('funding.partner'), ({ partnerName }) => inLanguage(partnerName)],
      [t('funding.bankRef'), ({ bankRef }) => bankRef],
      [t('funding.bank.description'), ({ description }) => description],
      [t('common.amount'), ({ amount }) => ({ amount })],
      [t('funding.bank.suspense.title'), ({ unassigned }) => ({ amount: unassigned })],
      [t('common.user'), ({ payee }) => payee?.name],
    ],
  };
}

/** The second operator's answer, beside the record, as the Approvals page also offers it. */
export function SecondWord({
  record: { id, approvalId },
  proposer,
  summary,
}: {
  record: { id: string; approvalId: string };
  proposer: Person;
  summary: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const isMine = useOperator()?.id === proposer.id;
  const params = { id: approvalId };
  const shared = { route: { desks: ['finance'] }, recordId: id, summary } as const;
  return (
    <>
      {isMine ? (
        <Note>{t('common.needsColleague')}</Note>
      ) : (
        <ConfirmButton
          {...shared}
          label={t('common.approve')}
          onSubmit={() => call(approvalRoutes.approve, { params, body: {} })}
        />
      )}
      <ReasonButton
        {...shared}
        label={t(isMine ? 'approvals.withdraw' : 'approvals.sendBack')}
        schema={approvalRoutes.reject.body}
        onSubmit={(body) => call(approvalRoutes.reject, { params, body })}
      />
    </>
  );
}
