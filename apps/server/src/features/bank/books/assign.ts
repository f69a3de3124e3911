import type { Correction } from '@lcs/contracts/api/books';
import { invalid, notFound, Refusal } from '@lcs/contracts/refusal';
import { bankRefKey } from '@lcs/contracts/rules/funding';
import { findUser } from '../../../core/identity/public';
import type { Db } from '../../../platform/database/tables';
import { findAgent } from '../agents/float';
import { fact } from '../facts';
import { booksChanged } from '../movement';
import { findPartner } from '../partners/records';
import { findCustomer } from '../slips';
import { matchByReference } from '../statements/matching';
import { postLine } from '../statements/posting';
import type { LineRow, Match } from '../statements/tables';
import type { Corrector } from './correction';

interface Assignment {
  amount: number;
  match: Match;
  payeeId: string | null;
}

const AMOUNT_LABELS: Partial<Record<Match['kind'], 'ownMoney' | 'dropped'>> = {
  own_money: 'ownMoney',
  repeat: 'dropped',
};

function findLine(db: Db, id: string): Promise<LineRow> {
  return db
    .selectFrom('bankLines')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}

async function destinationOf(
  trx: Db,
  line: LineRow,
  { as, to, reference }: Extract<Correction, { kind: 'assign' }>,
  operatorId: string,
): Promise<Omit<Assignment, 'amount'>> {
  if (as === 'own_money') return { match: { kind: as }, payeeId: null };
  if (as === 'repeat') {
    if (line.hint !== 'maybe_repeat' || line.unassigned !== line.amount)
      throw invalid('as', 'bad_value');
    return { match: { kind: as }, payeeId: null };
  }
  if (as === 'record') {
    if (!reference) throw invalid('reference', 'required');
    const typed = { bankRef: reference, refKey: bankRefKey(reference) };
    const verdict = await matchByReference(trx, line, typed, operatorId);
    if (!verdict?.match) throw new Refusal('no_such_record');
    return { match: verdict.match, payeeId: verdict.payeeId };
  }
  if (line.amount < 0) throw invalid('as', 'bad_value');
  if (!to) throw invalid('to', 'required');
  const { id: userId } = await findCustomer(trx, to);
  if (as === 'float') await findAgent(trx, { userId });
  return { match: { kind: as, userId }, payeeId: userId };
}

export const assign: Corrector<'assign', Assignment> = {
  name: 'correction.assign',
  title: { en: 'Assign a line in suspense', ar: 'تخصيص سطر معلّق' },
  desk: 'finance',
  async prepare(_context, trx, request, operatorId) {
    const line = await findLine(trx, request.lineId);
    if (line.unassigned === 0) throw new Refusal('conflict');
    const { match, payeeId } = await destinationOf(trx, line, request, operatorId);
    const role = match.kind === 'float' ? 'agent' : 'customer';
    return {
      targetId: line.id,
      subjectIds: payeeId ? [payeeId] : [],
      details: { amount: line.unassigned, match, payeeId },
      facts: [
        fact.partner(await findPartner(trx, line.partnerId)),
        fact.text('description', `${line.day} · ${line.bankRef} · ${line.description}`),
        fact.amount(AMOUNT_LABELS[match.kind] ?? 'amount', line.unassigned),
        ...(payeeId ? [fact.person(role, await findUser(trx, payeeId))] : []),
        ...(request.reference ? [fact.text('reference', request.reference)] : []),
      ],
    };
  },
  async carryOut(context, { targetId, details: { amount, match, payeeId }, record }) {
    const line = await findLine(context.db, targetId);
    if (line.unassigned !== amount) throw new Refusal('conflict');
    await postLine(context, line, match, { before: record }, { payeeId });
    await context.bus.send(context.db, [booksChanged]);
  },
  onRejected: ({ bus }, trx) => bus.send(trx, [booksChanged]),
};
