import { randomUUID } from 'node:crypto';
import { securityRoutes } from '@lcs/contracts/api/security';
import { expect } from 'vitest';
import type { Actor } from '../../demo/cast';
import { outcome, PIN, type World } from '../world';
import { Books, dailyLimitOf, refuseIf, type Holder } from './books';

/** A holder in the model, with their client on the server. */
export type Player = Holder & { actor: Actor; pinProof: string };

/** The random choices of one step. Each operation reads the ones that it needs. */
export interface Dice {
  one: number;
  other: number;
  pick: number;
  coin: boolean;
  /** Aims at any record, and not only at one that the operation should work on. */
  isWild: boolean;
  /** Dirhams, or an amount on the edge of the balance or the limit. */
  amount: number | 'balance' | 'balance + 1' | 'limit' | 'limit + 1';
}

export interface Operation {
  weight: number;
  run(dice: Dice): Promise<unknown> | undefined;
}

export type Send = (key: string, pinProof: string) => Promise<{ id: string }>;

export function nth<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** An operation on one existing record, usually one that `isLive`. With none, the step is skipped. */
export function onOneOf<Item>(
  items: Item[],
  isLive: (item: Item) => boolean,
  weight: number,
  run: (item: Item, dice: Dice) => Promise<unknown>,
): Operation {
  return {
    weight,
    run(dice) {
      const candidates = dice.isWild ? items : items.filter(isLive);
      return candidates.length > 0 ? run(nth(candidates, dice.pick), dice) : undefined;
    },
  };
}

/** One run: the model and the server side by side. */
export class Scene {
  readonly books: Books;
  readonly players: Player[] = [];
  readonly payments: { payer: Player; key: string; id: string; send: Send }[] = [];
  /** What the model does by itself when the clock has moved. */
  readonly deadlines: (() => void)[] = [];

  constructor(
    readonly world: World,
    /** Gains `operation: ending` for everything that happens. */
    readonly reached: Set<string>,
  ) {
    this.books = new Books(world.now.getTime());
  }

  async addPlayer(verified: boolean, balance = 0): Promise<void> {
    const actor = await this.world.citizen({ verified, balance });
    const { pinProof } = await actor.call(securityRoutes.pinProof, { body: { pin: PIN } });
    const holder = this.books.open(actor.user.id, verified);
    if (balance > 0) this.books.change(holder, balance, 'topup');
    this.books.platform.bank -= balance;
    this.players.push(Object.assign(holder, { actor, pinProof }));
  }

  moveClockTo(moment: number): Promise<void> {
    const elapsed = moment - this.books.now;
    this.books.moveClockTo(moment);
    for (const meet of this.deadlines) meet();
    return this.world.advance(elapsed);
  }

  /** Two different players, unless the dice are wild. */
  pair({ one, other, isWild }: Dice): [Player, Player] {
    const first = nth(this.players, one);
    const others = this.players.filter((player) => isWild || player !== first);
    return [first, nth(others, other)];
  }

  amountFor(holder: Holder, { amount }: Dice): number {
    if (typeof amount === 'number') return amount;
    const edge = amount.startsWith('limit')
      ? dailyLimitOf(holder) - holder.spentToday
      : holder.balance - holder.held;
    return Math.max(1, edge + (amount.endsWith('+ 1') ? 1 : 0));
  }

  /** Does one thing in both, which must end the same way. Resolves to the reply, unless refused. */
  async agree<Reply>(
    name: string,
    inModel: () => unknown,
    onServer: () => Promise<Reply>,
  ): Promise<Reply | undefined> {
    const expected = await outcome(Promise.resolve().then(inModel));
    const call = onServer();
    const { code } = await outcome(call);
    expect(code, `${name} at step ${this.books.step}`).toBe(expected.code);
    this.reached.add(`${name}: ${code}`);
    return code === 'ok' ? call : undefined;
  }

  /** `agree` for a payment, which a freeze stops first and whose key can be replayed later. */
  async pay(
    name: string,
    payer: Player,
    inModel: () => unknown,
    send: Send,
  ): Promise<string | undefined> {
    const key = randomUUID();
    const unlessFrozen = (): void => {
      refuseIf(payer.isFrozen, 'frozen');
      inModel();
    };
    const reply = await this.agree(name, unlessFrozen, () => send(key, payer.pinProof));
    if (reply) this.payments.push({ payer, key, id: reply.id, send });
    return reply?.id;
  }
}
