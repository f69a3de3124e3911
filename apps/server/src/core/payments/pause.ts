import type { Phrase } from '@lcs/contracts/messages/phrase';
import { Refusal } from '@lcs/contracts/refusal';
import { lockName } from '../../platform/database/queries';
import type { Db } from '../../platform/database/tables';
import { Bus } from '../../platform/realtime/bus';

declare module '../../platform/database/tables' {
  interface Tables {
    /** Has its one row only while payments are paused. */
    paymentPause: { message: Phrase };
  }
}

const CHANGED = { kind: 'setting', name: 'payment pause' } as const;

/** Staff's switch that stops every user's payments. Each process keeps it until it changes. */
export class PaymentPause {
  private known: Promise<Phrase | null> | undefined;

  constructor(
    private readonly db: Db,
    private readonly bus: Bus,
  ) {
    bus.on('setting', ({ name }) => name === CHANGED.name && this.forget());
    bus.afterGap(() => this.forget());
  }

  message(): Promise<Phrase | null> {
    return (this.known ??= this.db
      .selectFrom('paymentPause')
      .select('message')
      .executeTakeFirst()
      .then(
        (row) => row?.message ?? null,
        (error: unknown) => {
          this.forget();
          throw error;
        },
      ));
  }

  async assertRunning(): Promise<void> {
    const message = await this.message();
    if (message)
      throw new Refusal('payments_paused', { reasonAr: message.ar, reasonEn: message.en });
  }

  /** `alongside` commits with the change. */
  async set(message: Phrase | null, alongside: (trx: Db) => Promise<void>): Promise<void> {
    await this.db.transaction().execute(async (trx) => {
      await lockName(trx, CHANGED.name);
      await trx.deleteFrom('paymentPause').execute();
      if (message) await trx.insertInto('paymentPause').values({ message }).execute();
      await alongside(trx);
      await this.bus.send(trx, [CHANGED]);
    });
    this.forget();
  }

  private forget(): void {
    this.known = undefined;
  }
}
