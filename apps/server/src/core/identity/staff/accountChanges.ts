import { accountCareRoutes } from '@lcs/contracts/api/accountCare';
import type { ApprovalFact } from '@lcs/contracts/api/approvals';
import { oversightRoutes } from '@lcs/contracts/api/oversight';
import { invalid, Refusal } from '@lcs/contracts/refusal';
import { formatPhone } from '@lcs/contracts/rules/phone';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import type { ExpressionBuilder } from 'kysely';
import type { Context } from '../../../context';
import { asJson, searchText } from '../../../platform/database/queries';
import type { Db, Tables } from '../../../platform/database/tables';
import type { Viewer } from '../../../platform/http/handler';
import { staffRefresh } from '../../../platform/realtime/frames';
import { setContact, unlinkEmail } from '../contact';
import { announce } from '../pin/freezes';
import { cancelReset } from '../pin/reset';
import { assertFitName } from '../reservedNames';
import { endSessions } from '../signIn/ending';
import { findByAddress, findUser, type UserRow } from '../users';
import { verifiedNumberOf } from '../verification/nationalNumbers';
import { cancelApproval, propose, type ApprovalKind } from './approvals';

/** A change to a verified account. `check` runs when it is proposed, and again when it is approved. */
interface AccountChange extends ApprovalKind<{ value: string }> {
  check(trx: Db, user: UserRow, value: string): Promise<void>;
}

const LABELS = {
  account: { en: 'Account', ar: 'الحساب' },
  before: { en: 'Now', ar: 'الحالي' },
  after: { en: 'Changes to', ar: 'الجديد' },
  reason: { en: 'Reason', ar: 'السبب' },
};

function accountChange(
  kind: Pick<AccountChange, 'name' | 'title' | 'check'>,
  apply: (context: Context, trx: Db, userId: string, value: string) => Promise<void>,
): AccountChange {
  return {
    ...kind,
    desk: 'support',
    async carryOut(context, { targetId, details: { value }, record }) {
      await context.db.transaction().execute(async (trx) => {
        await record(trx);
        await kind.check(trx, await findUser(trx, targetId), value);
        await apply(context, trx, targetId, value);
        await context.bus.send(trx, [staffRefresh(oversightRoutes.users)]);
      });
      await context.sessions.refresh(targetId);
    },
  };
}

const numberMove = accountChange(
  {
    name: 'user.move_number',
    title: { en: 'Move an account to a new number', ar: 'نقل حساب إلى رقم جديد' },
    async check(trx, user, phone) {
      // Taking a colleague's account would let one person give both of two approvals.
      if (user.role === 'operator' || user.status === 'deleted') throw new Refusal('forbidden');
      if (user.phone === phone) throw invalid('phone', 'phone_unchanged');
      if (await findByAddress(trx, phone)) throw new Refusal('phone_taken');
    },
  },
  async (context, trx, userId, phone) => {
    // Whoever holds the lost SIM may have signed in, linked an address or begun a reset.
    await cancelReset(context, trx, userId);
    await endSessions(context.clock, trx, userId, 'staff');
    await unlinkEmail(context, trx, userId);
    await setContact(context, trx, userId, 'phone', phone);
  },
);

const nameCorrection = accountChange(
  {
    name: 'user.correct_name',
    title: { en: 'Correct a verified name', ar: 'تصحيح اسم موثّق' },
    async check(trx, user, name) {
      if (user.status !== 'active') throw new Refusal('closed');
      if (user.kycStatus !== 'verified') throw new Refusal('not_verified');
      if (user.name === name) throw invalid('name', 'name_unchanged');
      await assertFitName(trx, user, name);
    },
  },
  async (context, trx, userId, name) => {
    await trx
      .updateTable('users')
      .set({ name, searchName: searchText(name) })
      .where((eb) => eb.and({ id: userId, status: 'active' }))
      .execute();
    await announce(context, trx, userId, 'name_corrected');
  },
);

function proposeChange(
  context: Context,
  kind: AccountChange,
  viewer: Viewer,
  { userId, value, reason }: { userId: string; value: string; reason: string },
  describe: (trx: Db, user: UserRow) => Promise<{ before: string; after: string }>,
): Promise<{ approvalId: string }> {
  return context.db.transaction().execute(async (trx) => {
    const user = await findUser(trx, userId);
    if (user.id === viewer.id) throw new Refusal('own_case');
    await kind.check(trx, user, value);
    const { before, after } = await describe(trx, user);
    const facts: ApprovalFact[] = [
      { label: LABELS.account, person: { id: user.id, name: user.name } },
      { label: LABELS.before, text: before },
      { label: LABELS.after, text: after },
      { label: LABELS.reason, text: reason },
    ];
    const proposal = { proposerId: viewer.id, targetId: userId, subjectIds: [userId], facts };
    return { approvalId: await propose(context, trx, kind, { ...proposal, details: { value } }) };
  });
}

export function addAccountChanges(context: Context): void {
  const { http, config, approvalKinds, personalData } = context;
  const kinds = [numberMove, nameCorrection];
  approvalKinds.push(...kinds);

  http.handle(accountCareRoutes.moveNumber, ({ viewer, params, body }) => {
    const change = { userId: params.id, value: body.phone, reason: body.reason };
    const shown = (phone: string | null): string => (phone ? isolateLtr(formatPhone(phone)) : '');
    return proposeChange(context, numberMove, viewer, change, async (trx, user) => {
      if ((await verifiedNumberOf(config, trx, user.id)) !== body.nationalNumber)
        throw invalid('nationalNumber', 'national_number_wrong');
      return { before: shown(user.phone), after: shown(body.phone) };
    });
  });

  http.handle(accountCareRoutes.correctName, ({ viewer, params, body }) => {
    const change = { userId: params.id, value: body.name, reason: body.reason };
    return proposeChange(context, nameCorrection, viewer, change, (_trx, user) =>
      Promise.resolve({ before: user.name, after: body.name }),
    );
  });

  // An approval stays for good, but the names and numbers in these two kinds must not.
  const ofTheseKinds = (eb: ExpressionBuilder<Tables, 'approvals'>, userId: string) =>
    eb('targetId', '=', userId).and(
      'kind',
      'in',
      kinds.map(({ name }) => name),
    );
  personalData.push({
    section: 'staff-changes',
    isNeededToCashOut: true,
    tables: {},
    export: (db, userId) =>
      db
        .selectFrom('approvals')
        .select(['kind', 'details', 'status', 'createdAt'])
        .where((eb) => ofTheseKinds(eb, userId)),
    async erase(trx, userId) {
      for (const kind of kinds) await cancelApproval(context, trx, kind, userId);
      await trx
        .updateTable('approvals')
        .set({ details: asJson({}), facts: asJson([]) })
        .where((eb) => ofTheseKinds(eb, userId))
        .execute();
    },
  });
}
