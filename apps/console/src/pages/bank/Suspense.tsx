import { inLanguage } from '@lcs/client/language';
import { ASSIGNMENTS, bookRoutes, corrections } from '@lcs/contracts/api/books';
import { statementRoutes, type StatementLine } from '@lcs/contracts/api/statements';
import { recipientAddress } from '@lcs/contracts/api/wallet';
import { optionalTyped } from '@lcs/contracts/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { DateFilter, useDays } from '../../components/DateFilter';
import { SelectField, TextField } from '../../components/fields';
import { StatusTag } from '../../components/Pill';
import { Table } from '../../components/Table';
import { Note } from '../../components/text';
import { useList } from '../../components/useList';
import { propose } from './corrections';
import { formatBankDay, lineSheet, LineText, Signed } from './parts';

const { reference } = corrections.assign.shape;
const schema = corrections.assign.omit({ lineId: true }).extend({
  to: optionalTyped(recipientAddress),
  reference: optionalTyped(reference.unwrap()),
});

function AssignButton({ line }: { line: StatementLine }): ReactNode {
  const { t } = useTranslation();
  const side = line.amount > 0 ? 'credit' : 'debit';
  const forSide = side === 'credit' ? ASSIGNMENTS : (['own_money', 'record', 'repeat'] as const);
  const choices = forSide.filter((as) => as !== 'repeat' || line.hint === 'maybe_repeat');
  const labelOf = (as: (typeof ASSIGNMENTS)[number]): string =>
    t(as === 'own_money' ? `funding.bank.suspense.own.${side}` : `funding.bank.suspense.as.${as}`);
  return (
    <ActionButton
      route={bookRoutes.correct}
      label={t('funding.bank.suspense.assign')}
      summary={
        <div className="row spread">
          <LineText line={line} />
          <Signed amount={line.unassigned} />
        </div>
      }
      schema={schema}
      initial={{
        as: choices[0] as (typeof ASSIGNMENTS)[number],
        to: '',
        reference: '',
        reason: '',
      }}
      onSubmit={(body) => propose({ kind: 'assign', lineId: line.id, ...body })}
    >
      {(form) => (
        <>
          <SelectField
            label={t('funding.bank.suspense.what')}
            options={choices.map((value) => ({ value, label: labelOf(value) }))}
            {...form.field('as')}
          />
          {(form.values.as === 'customer' || form.values.as === 'float') && (
            <TextField type="tel" label={t('funding.address')} {...form.field('to')} />
          )}
          {form.values.as === 'record' && (
            <TextField
              label={t('funding.reference')}
              hint={t('funding.bank.suspense.referenceHint')}
              {...form.field('reference')}
            />
          )}
          <TextField multiline label={t('common.reason')} {...form.field('reason')} />
        </>
      )}
    </ActionButton>
  );
}

export function Suspense(): ReactNode {
  const { t } = useTranslation();
  const days = useDays();
  return (
    <>
      <p className="muted">{t('funding.bank.suspense.help')}</p>
      <DateFilter {...days} />
      <Table
        query={useList(statementRoutes.suspense, { query: days.value })}
        sheet={lineSheet(t, 'suspense')}
        columns={[
          [
            t('funding.bank.day'),
            ({ day, partnerName }) => (
              <>
                {formatBankDay(day)}
                <Note>{inLanguage(partnerName)}</Note>
              </>
            ),
          ],
          [t('funding.bank.description'), (line) => <LineText line={line} />],
          [t('common.amount'), ({ unassigned }) => <Signed amount={unassigned} />],
          [t('common.reason'), ({ hint }) => hint && t(`funding.bank.hints.${hint}`)],
        ]}
        actions={(line) =>
          line.isProposed ? <StatusTag status="awaiting_approval" /> : <AssignButton line={line} />
        }
      />
    </>
  );
}
