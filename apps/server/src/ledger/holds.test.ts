import { randomUUID } from 'node:crypto';
import { Refusal } from '@lcs/contracts/refusal';
import { describe, expect, it } from 'vitest';
import { payment, sharedLedger, transfer } from '../testing/bareLedger';
import { account } from './accounts';
import { postBatch } from './batch';
import { placeHold, releaseHold } from './holds';
import { move, type Posting } from './posting';

const bare = sharedLedger();

const post = (posting: Posting) => bare.ledger.post(posting);

/** Posts in exactly one batch, and names how each ended. */
async function together(...postings: Posting[]) {
  const batch = postings.map((posting) => ({ ...posting, id: randomUUID() }));
  const outcomes = await bare.db
    .transaction()
    .execute((trx) => postBatch(trx, bare.bus, batch, bare.now));
  return outcomes.map((one) => ('error' in one ? one.error.code : 'posted'));
}

async function heldOf(userId: string) {
  const row = bare.db.selectFrom('accounts').select('held');
  return (await row.where('id', '=', account.balance(userId)).executeTakeFirstOrThrow()).held;
}

/** A transfer that its sender will report. */
async function sent(amount: number, receiver: string) {
  const sender = await bare.holder(amount);
  const { id } = await post(transfer(sender, receiver, amount));
  return {
    id,
    sender,
    hold: () =>
      bare.db.transaction().execute((trx) => placeHold(trx, id, account.balance(receiver))),
    back: (part: number) => ({ ...transfer(receiver, sender, part), reversesId: id }),
  };
}

describe('a hold', () => {
  it('stops its own amount, and says how much is held', async () => {
    const receiver = await bare.holder(300);
    const { sender, hold } = await sent(1000, receiver);
    expect(await hold()).toBe(1000);

    await expect(post(transfer(receiver, sender, 301))).rejects.toMatchObject(
      new Refusal('insufficient_balance', { held: 1000 }),
    );
    await post(transfer(receiver, sender, 300));
    expect(await bare.balanceOf(receiver)).toBe(1000);
  });

  it('is freed in part, and then whole', async () => {
    const receiver = await bare.holder();
    const { id, hold } = await sent(1000, receiver);
    await hold();
    const rows = bare.db.selectFrom('holds').select('amount').where('transactionId', '=', id);

    await releaseHold(bare.db, id, 400);
    expect([await heldOf(receiver), await rows.execute()]).toEqual([600, [{ amount: 600 }]]);
    await releaseHold(bare.db, id);
    expect([await heldOf(receiver), await rows.execute()]).toEqual([0, []]);
  });

  it('takes arriving money, oldest first, before the rest of the batch can spend it', async () => {
    const [receiver, other] = [await bare.holder(), await bare.holder(700)];
    const reported = [await sent(500, receiver), await sent(500, receiver)];
    await post(transfer(receiver, other, 900));
    expect([await reported[0].hold(), await reported[1].hold()]).toEqual([100, 0]);
    // Money that came some other way is not the holds' to take.
    await post(transfer(other, receiver, 100));

    const arrival = { ...transfer(other, receiver, 700), fillsHoldsOn: account.balance(receiver) };
    expect(await together(arrival, transfer(receiver, other, 101))).toEqual([
      'posted',
      'insufficient_balance',
    ]);
    expect([await bare.balanceOf(receiver), await heldOf(receiver)]).toEqual([900, 800]);
    const ids = reported.map(({ id }) => id);
    const holds = bare.db.selectFrom('holds').select('amount').where('transactionId', 'in', ids);
    expect(await holds.orderBy('transactionId').execute()).toEqual([
      { amount: 500 },
      { amount: 300 },
    ]);
  });
});

describe('returns in one batch', () => {
  it('never add up to more than was sent', async () => {
    const receiver = await bare.holder(5000);
    const { sender, hold, back } = await sent(1000, receiver);
    await hold();

    expect(await together(back(600), back(401), back(400), back(1))).toEqual([
      'posted',
      'return_too_large',
      'posted',
      'conflict',
    ]);
    expect([await bare.balanceOf(sender), await heldOf(receiver)]).toEqual([1000, 0]);
  });

  it("free the wallet's limit when they reach its gifts", async () => {
    const [sender, receiver] = [await bare.holder(1000), await bare.holder()];
    const { id } = await post(payment(sender, receiver, 600, { dailyLimit: 600 }));
    const legs = move(200, account.balance(receiver), account.gifts(sender));

    expect(await together({ type: 'reversal', amount: 200, legs, reversesId: id })).toEqual([
      'posted',
    ]);
    await expect(post(payment(sender, receiver, 201, { dailyLimit: 600 }))).rejects.toMatchObject(
      new Refusal('limit_exceeded', { remaining: 200 }),
    );
  });

  it('free only their own hold', async () => {
    const [receiver, other] = [await bare.holder(), await bare.holder()];
    const [kept, returned] = [await sent(500, receiver), await sent(500, receiver)];
    await post(transfer(receiver, other, 200));
    expect([await kept.hold(), await returned.hold()]).toEqual([500, 300]);

    expect(await together(returned.back(300), returned.back(1))).toEqual([
      'posted',
      'insufficient_balance',
    ]);
    expect(await heldOf(receiver)).toBe(500);
  });
});

describe('a guard', () => {
  it('is read once for its own postings, and refuses them one by one', async () => {
    const [payer, payee] = [await bare.holder(1000), await bare.holder()];
    const read: number[][] = [];
    const guard: Posting['guard'] = async (_trx, postings) => {
      read.push(postings.map(({ amount }) => amount));
      return ({ amount }) => {
        if (amount > 10) throw new Refusal('forbidden');
      };
    };

    expect(
      await together({ ...payment(payer, payee, 10), guard }, payment(payer, payee, 30), {
        ...payment(payer, payee, 20),
        guard,
      }),
    ).toEqual(['posted', 'posted', 'forbidden']);
    expect([read, await bare.balanceOf(payee)]).toEqual([[[10, 20]], 40]);
  });
});
