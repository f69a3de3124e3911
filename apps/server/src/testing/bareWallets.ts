import { randomUUID } from 'node:crypto';
import type { Updateable } from 'kysely';
import type { Context } from '../context';
import { hashPin } from '../core/identity/pin/pinHash';
import { userForPhone, type UserRow } from '../core/identity/users';
import type { Tables } from '../platform/database/tables';
import { sharedLedger, type BareLedger } from './bareLedger';

export const PIN = '482913';
export const WRONG_PIN = '905172';

type WalletState = Updateable<Tables['wallets']>;

/** Users and wallets on a bare ledger: all that the PIN check and payments stand on. */
export class BareWallets {
  private phones = 0;
  private pinHash: string | undefined;

  constructor(readonly bare: BareLedger) {}

  /** A new one each time, as another server process would have. */
  context(): Context {
    const { config, clock, db, bus, ledger } = this.bare;
    return { config, clock, db, bus, ledger, receiptDescribers: new Map() } as Context;
  }

  /** A signed-in user with the PIN `PIN`, unless `state` says otherwise. */
  async user(balance = 0, state: WalletState = {}): Promise<UserRow & { sessionId: string }> {
    const { config, clock, db } = this.bare;
    const phone = `+21892${String(++this.phones).padStart(7, '0')}`;
    const user = await userForPhone(clock, db, phone);
    this.pinHash ??= await hashPin(config, PIN);
    await this.set(user.id, { pinHash: this.pinHash, ...state });
    await this.bare.holder(balance, user.id);
    return { ...user, sessionId: randomUUID() };
  }

  async set(userId: string, state: WalletState): Promise<void> {
    await this.bare.db.updateTable('wallets').set(state).where('userId', '=', userId).execute();
  }
}

export function sharedWallets(): BareWallets {
  return new BareWallets(sharedLedger());
}
