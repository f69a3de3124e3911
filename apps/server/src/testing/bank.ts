import { randomUUID } from 'node:crypto';
import { staffAgentRoutes, type StaffAgent } from '@lcs/contracts/api/agents';
import { approvalRoutes, type Approval } from '@lcs/contracts/api/approvals';
import { bookRoutes, type BankClose, type Correction } from '@lcs/contracts/api/books';
import { cashOutRoutes, type CashOut } from '@lcs/contracts/api/cashouts';
import {
  statementRoutes,
  type Statement,
  type StatementFormat,
} from '@lcs/contracts/api/statements';
import { partnerRoutes, topUpRoutes, type TopUp } from '@lcs/contracts/api/topups';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import { asNumber } from '@lcs/contracts/rules/spreadsheet';
import { composeIBAN } from 'ibantools';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { checkLedger } from '../ledger/check';
import { PIN, type Actor, type World } from './world';

export type Line = [description: string, amount: number, bankRef?: string];

const name = { ar: 'مصرف الاختبار', en: 'Test Bank' };
let accounts = 0;

export function newIban(): string {
  return composeIBAN({ countryCode: 'LY', bban: String(++accounts).padStart(21, '0') }) ?? '';
}

export async function approveWaiting(world: World, targetId: string): Promise<Approval> {
  const params = await world.context.db
    .selectFrom('approvals')
    .select('id')
    .where((eb) => eb.and({ targetId, status: 'pending' }))
    .executeTakeFirstOrThrow();
  return world.secondOperator.call(approvalRoutes.approve, { params, body: {} });
}

/** One operator proposes it, and the other approves. */
export async function correct(
  world: World,
  correction: Pick<Correction, 'kind'> & Record<string, unknown>,
): Promise<Approval> {
  const body = { reason: 'بعد المراجعة', ...correction } as Correction;
  const { approvalId: id } = await world.operator.call(bookRoutes.correct, { body });
  return world.secondOperator.call(approvalRoutes.approve, { params: { id }, body: {} });
}

/** Both operators say that the bank returned a cash-out. */
export async function bounce(world: World, { id }: { id: string }): Promise<void> {
  const call = { params: { id }, body: { reason: 'الحساب مغلق' } };
  const { status } = await world.operator.call(cashOutRoutes.bounce, call);
  if (status !== 'bounced') await world.secondOperator.call(cashOutRoutes.bounce, call);
}

export function askTopUp(user: Actor, amount: number): Promise<TopUp> {
  return user.call(topUpRoutes.request, { body: { amount } });
}

export function askCashOut(user: Actor, amount: number, more: object = {}): Promise<CashOut> {
  return user.call(cashOutRoutes.request, {
    body: { amount, method: 'bank', source: 'balance', iban: newIban(), pin: PIN, ...more },
  });
}

/** A partner, and a stand-in for its bank that keeps a running balance and writes statements. */
export class TestBank {
  private readonly rows: string[] = [];

  private constructor(
    private readonly world: World,
    readonly id: string,
    private balance: number,
  ) {}

  static async open(world: World, balance = 0): Promise<TestBank> {
    const body = { kind: 'bank', name, directions: name } as const;
    const { id } = await world.operator.call(partnerRoutes.add, { body });
    await approveWaiting(world, id);
    return new TestBank(world, id, balance);
  }

  upload(file: string | Buffer, format?: StatementFormat): Promise<Statement> {
    const fields = { partnerId: this.id, ...(format && { format: JSON.stringify(format) }) };
    return this.world.operator.sendFile(statementRoutes.upload, fields, Buffer.from(file));
  }

  approve({ id }: Pick<Statement, 'id'>): Promise<Statement> {
    return this.world.secondOperator.call(statementRoutes.approve, { params: { id }, body: {} });
  }

  /** Adds lines dated today, and answers a file of every line so far. */
  write(...lines: Line[]): string {
    for (const [description, amount, bankRef = randomUUID()] of lines) {
      this.balance += amount;
      const figures = [asNumber(amount), asNumber(this.balance)];
      this.rows.push([libyanDay(this.world.now), bankRef, description, ...figures].join());
    }
    return ['Date,Reference,Description,Amount,Balance', ...this.rows].join('\n');
  }

  async post(...lines: Line[]): Promise<Statement> {
    return this.approve(await this.upload(this.write(...lines)));
  }

  async close(day?: string): Promise<BankClose | undefined> {
    const { banks } = await this.world.operator.call(bookRoutes.dayClose, { query: { day } });
    return banks.find(({ partnerId }) => partnerId === this.id);
  }

  async suspense(): Promise<{ id: string; unassigned: number }[]> {
    return this.world.context.db
      .selectFrom('bankLines')
      .select(['id', 'unassigned'])
      .where('partnerId', '=', this.id)
      .where('unassigned', '!=', 0)
      .orderBy('id')
      .execute();
  }

  async appoint(float = 0): Promise<Actor & { record: StaffAgent }> {
    const { operator } = this.world;
    const agent = await this.world.citizen({ verified: true, name: 'نوري الغرياني' });
    const body = { partnerId: this.id, userId: agent.user.id };
    const record = await operator.call(staffAgentRoutes.appoint, { body });
    if (float > 0) await this.post([record.ref, float]);
    return Object.assign(agent, { record });
  }
}

/** The ledger, each partner's entries, the lines in suspense and each float's movements all agree. */
export async function expectBooksToAgree({ context: { db } }: World): Promise<void> {
  expect(await checkLedger(db)).toMatchObject({ balanced: true });
  const { rows } = await sql`
    select id from accounts a where balance <> case
      when id = 'suspense' then (select coalesce(sum(unassigned), 0) from bank_lines where amount > 0)
      when id = 'bank:unexplained' then (select coalesce(sum(unassigned), 0) from bank_lines where amount < 0)
      when id ~ '^bank:.{36}' then (select coalesce(-sum(amount), 0) from bank_entries where 'bank:' || partner_id = a.id)
      when id like 'float:%' then (select coalesce(sum(change), 0) from agent_movements where 'float:' || agent_user_id = a.id)
      else balance end
    union all
    select id::text from bank_lines l where stage = 'posted'
      and amount + excess is distinct from (select sum(amount) from bank_entries where line_id = l.id)`.execute(
    db,
  );
  expect(rows).toEqual([]);
}
