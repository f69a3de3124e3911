import { approvalRoutes } from '@lcs/contracts/api/approvals';
import { authenticatorRoutes } from '@lcs/contracts/api/authenticator';
import { DESKS } from '@lcs/contracts/rules/desks';
import { beforeAll, describe, expect, it } from 'vitest';
import { newId } from '../../../platform/ids';
import { staffRefresh } from '../../../platform/realtime/frames';
import { outcome, sharedWorld, tally } from '../../../testing/world';
import { propose } from './approvals';

const world = sharedWorld();
const staffRoutes = Object.values(
  import.meta.glob('../../../../../../packages/contracts/src/api/*.ts', { eager: true }),
)
  .flatMap((module) => Object.values(module))
  .flatMap((group) => Object.values(group))
  .filter((route) => route?.reply && route.path.startsWith('/staff/'));

describe('desks', () => {
  it.each(DESKS)('turn %s away from every route that does not name it', async (desk) => {
    const operator = await world.operatorOf(desk);
    expect(await operator.call(authenticatorRoutes.powers)).toEqual({ desks: [desk] });
    const others = staffRoutes.filter(({ desks }) => !desks.includes(desk));
    expect(await tally(others.map((route) => operator.call(route)))).toEqual({
      forbidden: others.length,
    });
  });

  it('let audit change nothing', () => {
    const changes = staffRoutes.filter(({ method }) => method !== 'GET');
    expect(changes.filter(({ desks }) => desks.includes('audit'))).toEqual([]);
  });

  it('hear only their own events', async () => {
    const { bus, db } = world.context;
    const socket = await world.socket(await world.operatorOf('moderation'));
    await bus.send(db, [
      staffRefresh({ path: '/staff/cashouts', desks: ['finance'] }),
      staffRefresh({ path: '/staff/moderation', desks: ['moderation'] }),
    ]);
    await expect
      .poll(() => socket.received('staff.update'))
      .toEqual([{ path: '/staff/moderation' }]);
  });
});

describe('what takes two operators', () => {
  const done = [];
  const kind = {
    name: 'test.pay',
    title: { en: 'Pay', ar: 'صرف' },
    desk: 'finance',
    carryOut: ({ db }, { record, details }) =>
      db.transaction().execute(async (trx) => {
        await record(trx);
        done.push(details);
      }),
  };
  beforeAll(() => void world.context.approvalKinds.push(kind));

  const proposed = ({ targetId = newId(), amount = 5, subjectIds = [] } = {}) =>
    world.context.db.transaction().execute((trx) =>
      propose(world.context, trx, kind, {
        proposerId: world.operator.user.id,
        targetId,
        subjectIds,
        details: { amount },
        facts: [{ label: kind.title, amount }],
      }),
    );
  const approve = (operator, id) => operator.call(approvalRoutes.approve, { params: { id } });
  const waitingFor = async (operator) =>
    (await operator.call(approvalRoutes.list)).items.map(({ id }) => id);

  it('is done once, by another operator of its desk who is no party to it', async () => {
    const [party, support] = [await world.operatorOf('finance'), await world.operatorOf('support')];
    const id = await proposed({ subjectIds: [party.user.id] });
    for (const [operator, code] of [
      [world.operator, 'own_case'],
      [party, 'own_case'],
      [support, 'forbidden'],
    ]) {
      expect(await waitingFor(operator)).toEqual([]);
      expect(await outcome(approve(operator, id))).toMatchObject({ code });
    }
    expect(await waitingFor(world.secondOperator)).toEqual([id]);
    await tally([approve(world.secondOperator, id), approve(world.secondOperator, id)]);
    expect(await approve(world.secondOperator, id)).toMatchObject({ status: 'approved' });
    expect(done.splice(0)).toEqual([{ amount: 5 }]);
  });

  it('keeps its figures until it is sent back', async () => {
    const targetId = newId();
    const id = await proposed({ targetId });
    expect(await proposed({ targetId })).toBe(id);
    expect(await outcome(proposed({ targetId, amount: 6 }))).toMatchObject({
      code: 'approval_waiting',
    });
    const body = { reason: 'المبلغ خاطئ' };
    await world.secondOperator.call(approvalRoutes.reject, { params: { id }, body });
    expect(await outcome(approve(world.secondOperator, id))).toMatchObject({ code: 'conflict' });
    expect(await proposed({ targetId, amount: 6 })).not.toBe(id);
    expect(done).toEqual([]);
  });
});
