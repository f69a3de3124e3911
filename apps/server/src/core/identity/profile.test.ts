import { accountCareRoutes } from '@lcs/contracts/api/accountCare';
import { approvalRoutes } from '@lcs/contracts/api/approvals';
import { identityRoutes, TERMS_VERSION } from '@lcs/contracts/api/identity';
import { securityRoutes } from '@lcs/contracts/api/security';
import { verificationRoutes } from '@lcs/contracts/api/verification';
import { beforeAll, describe, expect, it } from 'vitest';
import { columnsHolding } from '../../testing/privacy/traces';
import { askToVerify, CODE, signInAgain, verifiedCitizen } from '../../testing/security';
import { outcome, sharedWorld } from '../../testing/world';
import { findUser } from './users';

const world = sharedWorld();
const reason = 'بعد مطابقة الهوية';
let salem;
beforeAll(async () => void (salem = await world.citizen()));

const save = (body, actor = salem) => outcome(actor.call(identityRoutes.updateMe, { body }));
const store = ({ user }, values) =>
  world.context.db.updateTable('users').set(values).where('id', '=', user.id).execute();

describe('a name', () => {
  it.each([
    ['مصرف ليبيا المركزي ✔', 'name_symbols'],
    ['\u3164\u3164\u3164', 'name_symbols'],
    ['😀😀', 'name_symbols'],
    ['Ali\uFE0F', 'name_symbols'],
    ['Centr\u0430l Bank', 'name_symbols'],
    ['١', 'name_short'],
    ['a', 'name_short'],
    [`a${'\u0301'.repeat(40)}`, 'name_marks'],
    ['\u200F \u200B', 'required'],
    ['مصرف ليبيا المركزي', 'name_reserved'],
    ['مَصْرِف لـيـبـيـا', 'name_reserved'],
    ['سالم دعم فني', 'name_reserved'],
    ['ادارة التطبيق', 'name_reserved'],
    ['C.e.n.t.r.a.l B a n k', 'name_reserved'],
    ['Omar ADMIN', 'name_reserved'],
  ])('%s is refused as %s', async (name, cause) => {
    expect(await save({ name })).toMatchObject({ field: 'name', cause });
  });

  it.each([
    'مُحَمَّد عبد الله',
    'أبو بكر محمد الشريف',
    "Sa'd Al-Zawi Jr.",
    'José Badminton',
    'ⵎⴰⵣⵉⵖ',
    'ليبيا سالم',
  ])('%s is taken', async (name) => {
    expect(await save({ name })).toEqual({ code: 'ok' });
  });

  it('is kept on one line, without direction marks or stretching', async () => {
    const body = { name: '\u202E سالـــم\n  علي\u200F' };
    expect((await salem.call(identityRoutes.updateMe, { body })).name).toBe('سالم علي');
  });

  it('that is stored stays through other edits, as does a birth date', async () => {
    const actor = await world.citizen();
    const stored = { name: 'سالـم ✔', birthDate: '2020-01-01' };
    await store(actor, stored);
    const body = { ...stored, city: 'sabha' };
    expect(await actor.call(identityRoutes.updateMe, { body })).toMatchObject(body);
  });

  it('follows the list that staff edit', async () => {
    const staff = await world.operatorOf('moderation');
    await staff.call(accountCareRoutes.reserveName, { body: { phrase: 'مصرف الجمهورية' } });
    expect(await save({ name: 'مصرف جمهوريه' })).toMatchObject({ cause: 'name_reserved' });
    const [params] = (await staff.call(accountCareRoutes.reservedNames)).items;
    await staff.call(accountCareRoutes.releaseName, { params });
    expect(await save({ name: 'مصرف جمهوريه' })).toEqual({ code: 'ok' });
  });
});

it('needs an age of 13, to the day, and records that the terms were accepted', async () => {
  const child = await signInAgain(world, world.newPhone());
  const row = () => findUser(world.context.db, child.user.id);
  for (const birthDate of ['1094-03-12', '2999-01-01'])
    expect(await save({ birthDate }, child)).toMatchObject({ field: 'birthDate' });
  expect(await save({ birthDate: '2014-03-02' }, child)).toMatchObject({ cause: 'too_young' });
  expect(await row()).toMatchObject({ termsAcceptedAt: null });
  expect(await save({ birthDate: '2014-03-01' }, child)).toEqual({ code: 'ok' });
  expect(await row()).toMatchObject({ termsVersion: TERMS_VERSION, termsAcceptedAt: world.now });
});

describe('verification', () => {
  it('needs an age of 18 and a possible number, and shows staff a year that differs', async () => {
    const actor = await world.citizen();
    const ask = (number) => outcome(askToVerify(world, actor, number));
    for (const number of ['000000000000', '319940000001', '120990000001'])
      expect(await ask(number)).toMatchObject({ cause: 'national_number_impossible' });
    await save({ birthDate: '2009-03-02' }, actor);
    expect(await ask('120090000001')).toMatchObject({ code: 'too_young_to_verify' });
    await save({ birthDate: '2009-03-01' }, actor);
    expect(await askToVerify(world, actor, '120080000001')).toMatchObject({
      isYearDifferent: true,
    });
    expect(await askToVerify(world, salem, '119940000002')).toMatchObject({
      isYearDifferent: false,
    });
    expect(await world.operator.call(verificationRoutes.waiting)).toMatchObject({ total: 2 });
  });

  it('stores no national number in the clear', async () => {
    await verifiedCitizen(world, '119947654321');
    expect(await columnsHolding(world.context, ['119947654321'])).toEqual([]);
  });
});

describe('staff', () => {
  const propose = (route, { user }, body) =>
    world.operator.call(route, { params: user, body: { reason, ...body } });
  const approve = ({ approvalId: id }, operator = world.secondOperator) =>
    outcome(operator.call(approvalRoutes.approve, { params: { id }, body: {} }));

  it('correct a verified name only with a second operator', async () => {
    const actor = await verifiedCitizen(world, '119940000003');
    const name = 'سالم علي سالم';
    const correct = (who) => propose(accountCareRoutes.correctName, who, { name });
    expect(await outcome(correct(await world.citizen()))).toMatchObject({ code: 'not_verified' });
    const proposal = await correct(actor);
    expect(await approve(proposal, world.operator)).toMatchObject({ code: 'own_case' });
    expect(await actor.call(identityRoutes.me)).toMatchObject({ name: actor.user.name });
    await approve(proposal);
    expect(await actor.call(identityRoutes.me)).toMatchObject({ name });
  });

  it('move only a verified citizen, with a second operator, and shut out the old SIM', async () => {
    const nationalNumber = '119900000006';
    const [lost, other] = [await verifiedCitizen(world, nationalNumber), await world.citizen()];
    const phone = world.newPhone();
    const move = (who, more) =>
      propose(accountCareRoutes.moveNumber, who, { phone, nationalNumber, ...more });
    const { id } = await lost.call(securityRoutes.requestResetCode);
    await lost.call(securityRoutes.resetPin, {
      body: { id, code: CODE, pin: '736204', nationalNumber },
    });

    expect(await outcome(move(other))).toMatchObject({ cause: 'national_number_wrong' });
    expect(await outcome(move(world.secondOperator))).toMatchObject({ code: 'forbidden' });
    const taken = { phone: other.user.phone };
    expect(await outcome(move(lost, taken))).toMatchObject({ code: 'phone_taken' });
    const proposal = await move(lost);
    expect(await lost.call(identityRoutes.me)).toMatchObject({ phone: lost.user.phone });
    await approve(proposal);
    expect(await outcome(lost.call(identityRoutes.me))).toMatchObject({ reason: 'staff' });
    const moved = await signInAgain(world, phone);
    expect(moved.user.id).toBe(lost.user.id);
    expect(await moved.call(identityRoutes.lock)).toMatchObject({ resetWaitSec: null });

    const erasing = world.context.personalData.find(({ section }) => section === 'staff-changes');
    await erasing.erase(world.context.db, lost.user.id);
    expect(await columnsHolding(world.context, [phone])).not.toContain('approvals.details');
  });
});
