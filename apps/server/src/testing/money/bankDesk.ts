import { randomUUID } from 'node:crypto';
import { agentRoutes, staffAgentRoutes } from '@lcs/contracts/api/agents';
import { approvalRoutes } from '@lcs/contracts/api/approvals';
import { bookRoutes } from '@lcs/contracts/api/books';
import { cashOutRoutes } from '@lcs/contracts/api/cashouts';
import { payoutRoutes } from '@lcs/contracts/api/payouts';
import { securityRoutes } from '@lcs/contracts/api/security';
import { approveWaiting, askTopUp, correct, TestBank } from '../bank';
import { IBAN } from '../payments';
import { PIN } from '../world';
import { LYD, refuseIf } from './books';
import { nth, onOneOf, type Dice, type Operation, type Player, type Scene } from './scene';

const OPENING_FLOAT = 60 * LYD;
const reason = 'سبب';

interface Credit {
  recordId: string;
  owner: Player;
  left: number;
  /** Where it goes when it is taken back. */
  from: 'suspense' | 'float';
}

/** Statements, corrections, payout files and an agent, in the model and on the server. */
export class BankDesk {
  /** What the desk does once a run's steps are over. */
  readonly atClose: (() => Promise<void>)[] = [];
  private readonly credits: Credit[] = [];

  private constructor(
    private readonly scene: Scene,
    private readonly bank: TestBank,
    private readonly agent: Awaited<ReturnType<TestBank['appoint']>>,
    private readonly pinProof: string,
  ) {}

  static async open(scene: Scene): Promise<BankDesk> {
    const bank = await TestBank.open(scene.world);
    const agent = await bank.appoint(OPENING_FLOAT);
    scene.books.platform.bank -= OPENING_FLOAT;
    scene.books.platform.float += OPENING_FLOAT;
    const { pinProof } = await agent.call(securityRoutes.pinProof, { body: { pin: PIN } });
    return new BankDesk(scene, bank, agent, pinProof);
  }

  operations(): Operation[] {
    return [
      { weight: 1, run: (dice) => this.statement(dice) },
      { weight: 1, run: (dice) => this.agentDeposit(dice) },
      { weight: 1, run: ({ coin }) => (coin ? this.charge() : this.floatPayout()) },
      onOneOf(
        this.credits,
        ({ left }) => left > 0,
        2,
        (credit, dice) => this.takeBack(credit, dice),
      ),
    ];
  }

  payPickup({ actor }: Player, pickupCode: string): Promise<unknown> {
    const body = { from: actor.user.walletNumber, pickupCode, pinProof: this.pinProof };
    return this.agent.call(agentRoutes.pickup, { body });
  }

  /** Pays whatever is approved, settled by hand or by a statement, and answers the total. */
  async payByFile(isByHand: boolean): Promise<number> {
    const { world } = this.scene;
    const params = await world.operator.call(payoutRoutes.make, {
      body: { partnerId: this.bank.id },
    });
    await approveWaiting(world, params.id);
    await world.operator.call(payoutRoutes.export, { params, body: { type: 'csv' } });
    const bankRef = randomUUID();
    if (isByHand) await world.operator.call(payoutRoutes.settle, { params, body: { bankRef } });
    await this.bank.post([params.ref, -params.amount, bankRef]);
    return params.amount;
  }

  /** Each file repeats all the earlier lines. A deposit that quotes no slip is assigned afterwards. */
  private async statement({ one, pick, coin }: Dice): Promise<void> {
    const { books, players, reached, world } = this.scene;
    const [owner, amount] = [nth(players, one), 1 + (pick % (5 * LYD))];
    const topUp = await askTopUp(owner.actor, amount);
    const waiting = (await this.bank.suspense()).length;
    await this.bank.post([coin ? topUp.ref : 'cash', amount]);
    const lineId = (await this.bank.suspense())[waiting]?.id;
    if (coin) this.credits.push({ recordId: topUp.id, owner, left: amount, from: 'suspense' });
    else
      await correct(world, { kind: 'assign', lineId, as: 'customer', to: owner.actor.user.phone });
    books.change(owner, amount, 'topup');
    books.platform.bank -= amount;
    reached.add('statement: ok');
  }

  private async agentDeposit({ one, pick }: Dice): Promise<void> {
    const { books, players } = this.scene;
    const [owner, amount] = [nth(players, one), 1 + (pick % (20 * LYD))];
    const body = { to: owner.actor.user.phone, amount, pinProof: this.pinProof };
    const receipt = await this.scene.agree(
      'agent deposit',
      () => {
        refuseIf(amount > books.platform.float, 'insufficient_balance');
        books.change(owner, amount, 'topup', { other: this.agent.user });
        books.platform.float -= amount;
      },
      () => this.agent.call(agentRoutes.deposit, { body }),
    );
    if (receipt) this.credits.push({ recordId: receipt.id, owner, left: amount, from: 'float' });
  }

  private async takeBack(credit: Credit, { coin }: Dice): Promise<void> {
    const { books, world } = this.scene;
    const { recordId, owner, left } = credit;
    const amount = Math.max(1, coin ? left : Math.floor(left / 3));
    await this.scene.agree(
      'take back',
      () => {
        refuseIf(amount > left, 'take_back_too_large');
        refuseIf(amount > owner.balance - owner.held, 'take_back_spent');
        books.change(owner, -amount, 'correction');
        books.platform[credit.from] += amount;
        credit.left -= amount;
      },
      async () => {
        const body = { kind: 'take_back', recordId, amount, reason } as const;
        const params = { id: (await world.operator.call(bookRoutes.correct, { body })).approvalId };
        await approveWaiting(world, recordId).catch(async (error: unknown) => {
          await world.operator.call(approvalRoutes.reject, { params, body: { reason } });
          throw error;
        });
      },
    );
  }

  /** It moves money only between the banks' accounts, so the model's totals stand. */
  private async charge(): Promise<void> {
    const [amount, bankRef] = [5 * LYD, randomUUID()];
    await correct(this.scene.world, { kind: 'charge', partnerId: this.bank.id, amount, bankRef });
    await this.bank.post(['fee', -amount, bankRef]);
    this.scene.reached.add('bank charge: ok');
  }

  private async floatPayout(): Promise<void> {
    const { books, world } = this.scene;
    const amount = 20 * LYD;
    await this.scene.agree(
      'float payout',
      () => {
        refuseIf(amount > books.platform.float, 'insufficient_balance');
        books.platform.float -= amount;
        books.platform.bank += amount;
      },
      async () => {
        const [params, body] = [this.agent.record, { amount, iban: IBAN, accountName: 'نوري' }];
        await world.operator.call(staffAgentRoutes.payOutFloat, { params, body });
        await approveWaiting(world, params.id);
        const [cashOut] = (await this.agent.call(cashOutRoutes.list)).items;
        await this.bank.post([cashOut?.ref ?? '', -amount]);
      },
    );
  }
}
