import type { Updateable } from 'kysely';
import type { Context } from '../context';
import { hashPin } from '../core/identity/pin/pinHash';
import { Sessions } from '../core/identity/signIn/sessions';
import { userForPhone, type UserRow } from '../core/identity/users';
import { PaymentPause } from '../core/payments/pause';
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
    const paymentPause = new PaymentPause(db, bus);
    return {
      config,
      clock,
      db,
      bus,
      ledger,
      paymentPause,
      receiptDescribers: new Map(),
    } as Context;
  }

  /** A signed-in user with the PIN `PIN`, unless `state` says otherwise. */
  async user(balance = 0, state: WalletState = {}): Promise<UserRow & { sessionId: string }> {
    const { config, clock, db } = this.bare;
    const phone = `+21892${String(++this.phones).padStart(7, '0')}`;
    const user = await userForPhone(clock, db, phone);
    this.pinHash ??= await hashPin(config, PIN);
    await this.set(user.id, { pinHash: this.pinHash, ...state });
    await this.bare.holder(balance, user.id);
    const sessions = new Sessions(db, this.bare.bus, clock, false);
    const viewer = await sessions.authenticate(await sessions.create(db, user.id));
    return { ...user, sessionId: viewer?.sessionId ?? '' };
  }

  async set(userId: string, state: WalletState): Promise<void> {
    await this.bare.db.updateTable('wallets').set(state).where('userId', '=', userId).execute();
  }
}

export function sharedWallets(): BareWallets {
  return new BareWallets(sharedLedger());
}
