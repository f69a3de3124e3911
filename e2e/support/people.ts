import { randomInt } from 'node:crypto';
import { identityRoutes } from '@lcs/contracts/api/identity';
import { securityRoutes } from '@lcs/contracts/api/security';
import { topUpRoutes } from '@lcs/contracts/api/topups';
import { httpClient } from './standIn';

export const PIN = '482913';

export function newPhone() {
  return `+21892${randomInt(1_000_000, 10_000_000)}`;
}

export async function signInAs(origin, phone) {
  const guest = httpClient(origin);
  const { id } = await guest.call(identityRoutes.requestCode, { body: { phone } });
  const { token } = await guest.call(identityRoutes.verify, { body: { id, code: '000000' } });
  const client = httpClient(origin, token);
  return { ...client, user: await client.call(identityRoutes.unlock, { body: { pin: PIN } }) };
}

export async function newCitizen(
  { origin, operator, secondOperator },
  { name = 'سالم علي', city = 'tripoli', balance = 0, hasPin = true } = {},
) {
  const citizen = await signInAs(origin, newPhone());
  citizen.user = await citizen.call(identityRoutes.updateMe, {
    body: { name, city, birthDate: '1994-03-12', interests: ['sports'] },
  });
  if (hasPin) await citizen.call(securityRoutes.setPin, { body: { pin: PIN } });
  if (balance > 0) {
    const { id } = await citizen.call(topUpRoutes.request, { body: { amount: balance } });
    const credit = { params: { id }, body: { amount: balance, bankRef: id } };
    const { status } = await operator.call(topUpRoutes.credit, credit);
    if (status === 'awaiting_approval')
      await secondOperator.call(topUpRoutes.approve, { params: { id } });
  }
  return citizen;
}
