import { accountCareRoutes } from '@lcs/contracts/api/accountCare';
import { approvalRoutes } from '@lcs/contracts/api/approvals';
import { identityRoutes } from '@lcs/contracts/api/identity';
import { verificationRoutes, type VerificationCase } from '@lcs/contracts/api/verification';
import type { Actor } from '../demo/cast';
import type { LocalClient } from '../platform/http/localClient';
import { samplePhoto } from './photo';
import { PIN, type World } from './world';

export const CODE = '000000';

/** A new session that has shown only the code, so it is locked if the account has a PIN. */
export async function signInBySim(
  world: World,
  phone: string,
): Promise<LocalClient & { locked: boolean }> {
  const { id } = await world.guest.call(identityRoutes.requestCode, { body: { phone } });
  const session = await world.guest.call(identityRoutes.verify, { body: { id, code: CODE } });
  if (!('token' in session)) throw new Error('A phone always gets a session');
  return Object.assign(world.withToken(session.token), { locked: session.locked });
}

/** The account of this phone, signed in and unlocked on one more device. */
export async function signInAgain(world: World, phone: string, pin = PIN): Promise<Actor> {
  const client = await signInBySim(world, phone);
  return Object.assign(client, {
    user: await client.call(identityRoutes.unlock, { body: { pin } }),
  });
}

/** Has two operators move a verified user to a new number. */
export async function moveNumber(
  world: World,
  { user }: Actor,
  body: { phone: string; nationalNumber: string },
): Promise<void> {
  const { approvalId: id } = await world.operator.call(accountCareRoutes.moveNumber, {
    params: user,
    body: { ...body, reason: 'فقد الشريحة' },
  });
  await world.secondOperator.call(approvalRoutes.approve, { params: { id }, body: {} });
}

/** Sends the documents, and returns the case as staff see it. */
export async function askToVerify(
  world: World,
  actor: Actor,
  nationalNumber: string,
): Promise<VerificationCase> {
  const photo = await samplePhoto();
  const document = (await actor.upload('document', photo)).id;
  const selfie = (await actor.upload('selfie', photo)).id;
  await actor.call(verificationRoutes.submit, {
    body: { nationalNumber, document, selfie, pin: PIN },
  });
  const { items } = await world.operator.call(verificationRoutes.queue, { query: { limit: 50 } });
  const waiting = items.find(({ user }) => user.id === actor.user.id);
  if (!waiting) throw new Error('The case is not in the queue');
  return waiting;
}

export async function verifiedCitizen(
  world: World,
  nationalNumber: string,
  name?: string,
): Promise<Actor> {
  const citizen = await world.citizen({ balance: 100_000, name });
  const { id } = await askToVerify(world, citizen, nationalNumber);
  await world.operator.call(verificationRoutes.approve, { params: { id } });
  return citizen;
}
