import { isRefusal, Refusal } from '@lcs/contracts/refusal';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import type { Context } from '../../context';
import { fromNow } from '../../platform/clock';
import type { Db } from '../../platform/database/tables';
import type { WithDates } from '../../platform/http/handler';
import { keyedHash, sealText, unsealText } from '../../platform/secrets';
import { inTurn } from '../../platform/turns';

const ATTEMPT_LIFE_MS = 30 * MINUTE_MS;

interface Attempt {
  /** Chosen by the caller, and never stored. Without one, nothing is remembered. */
  attemptId?: string;
  /** Names the action, and the session or code that it belongs to. */
  action: string;
  /** What was asked for, where a retry could ask for something else. */
  choice?: string;
}

/** The reply of an action that has nothing to say. */
export type Done = Record<string, never>;

/** Call it in the transaction that does the work. It returns the reply that it is given. */
export type Remember<Reply> = (trx: Db, reply: WithDates<Reply>) => Promise<WithDates<Reply>>;

/**
 * For an action that spends a code or changes the PIN, and so cannot simply be repeated. A retry
 * gets the first reply, and uses up no try.
 */
export function once<Reply extends object>(
  context: Context,
  { attemptId, action, choice }: Attempt,
  work: (remember: Remember<Reply>) => Promise<WithDates<Reply>>,
): Promise<WithDates<Reply>> {
  if (!attemptId) return work((_trx, reply) => Promise.resolve(reply));
  const { db, clock, config } = context;
  // The id is part of the cipher's key too, since a reply can hold a session's token.
  const name = `${action} ${attemptId}`;
  const key = keyedHash(config, 'attempt', name);

  const remember: Remember<Reply> = async (trx, reply) => {
    const sealed = sealText(config, name, JSON.stringify({ choice, reply }));
    await trx
      .insertInto('attempts')
      .values({ key, sealed, createdAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('key')
      .executeTakeFirstOrThrow(() => new Refusal('conflict'));
    return reply;
  };

  async function recall(): Promise<WithDates<Reply> | undefined> {
    const row = await db
      .selectFrom('attempts')
      .selectAll()
      .where('key', '=', key)
      .executeTakeFirst();
    if (!row) return undefined;
    const first = JSON.parse(unsealText(config, name, row.sealed)) as {
      choice?: string;
      reply: WithDates<Reply>;
    };
    if (first.choice !== choice) throw new Refusal('already_done');
    return first.reply;
  }

  return inTurn(context, key, async () => {
    const first = await recall();
    if (first) return first;
    try {
      return await work(remember);
    } catch (error) {
      // A twin in another process may have landed, and be the very cause of the refusal.
      const twin = isRefusal(error) && (await recall());
      if (twin) return twin;
      throw error;
    }
  });
}

export async function forgetOldAttempts({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('attempts')
    .where('createdAt', '<', fromNow(clock, -ATTEMPT_LIFE_MS))
    .execute();
}
