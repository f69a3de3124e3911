import { walletRoutes, type Transaction } from '@lcs/contracts/api/wallet';
import type { Actor } from '../demo/cast';
import { PIN } from './world';

export const IBAN = 'LY83002048000020100120361';

export function send(
  from: Actor,
  to: Actor,
  amount: number,
  { key, ...rest }: { key?: string; pin?: string; pinProof?: string; note?: string } = {},
): Promise<Transaction> {
  return from.call(walletRoutes.transfer, {
    key,
    body: { to: to.user.phone, amount, pin: PIN, ...rest },
  });
}

export function balancesOf(...actors: Actor[]): Promise<number[]> {
  return Promise.all(actors.map(async (actor) => (await actor.call(walletRoutes.wallet)).balance));
}
