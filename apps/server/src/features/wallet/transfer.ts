import { walletRoutes } from '@lcs/contracts/api/wallet';
import type { Person } from '@lcs/contracts/fields';
import { invalid, Refusal } from '@lcs/contracts/refusal';
import type { Context } from '../../context';
import { account } from '../../ledger/accounts';
import { settleKey } from '../../ledger/keys';
import { move } from '../../ledger/posting';
import type { Db } from '../../platform/database/tables';
import { areBlocked } from '../accounts/users';
import { noticeEffects } from '../notices/notify';
import { findReceipt } from './history';
import { pay } from './pay';

async function findRecipient(db: Db, senderId: string, address: string): Promise<Person> {
  const recipient = await db
    .selectFrom('users')
    .select(['id', 'name'])
    .where(address.startsWith('+') ? 'phone' : 'walletNumber', '=', address)
    .where('status', '=', 'active')
    .executeTakeFirstOrThrow(() => new Refusal('unknown_recipient'));
  if (recipient.id === senderId) throw invalid('to', 'recipient_is_self');
  return recipient;
}

export function addTransfers(context: Context): void {
  const { http, db } = context;

  http.handle(walletRoutes.transfer, async (call) => {
    const { to, amount, note } = call.body;
    const { id } = await pay(context, call, async (sender) => {
      const recipient = await findRecipient(db, sender.id, to);
      // Money passes between people who have blocked each other; words do not.
      const carriesNote = note && !(await areBlocked(db, sender.id, recipient.id));
      const params = { amount, name: sender.name, personId: sender.id };
      return {
        type: 'transfer',
        toId: recipient.id,
        amount,
        note: carriesNote ? note : null,
        legs: move(amount, account.balance(sender.id), account.balance(recipient.id)),
        effects: (transaction) =>
          noticeEffects(
            {
              userId: recipient.id,
              kind: 'money_received',
              params,
              link: `/wallet/receipt/${transaction.id}`,
            },
            transaction.createdAt,
          ),
      };
    });
    return findReceipt(db, call.viewer.id, id);
  });

  http.handle(walletRoutes.settle, async ({ viewer, params }) => {
    const landed = await settleKey(db, { userId: viewer.id, key: params.key });
    return { transaction: landed && (await findReceipt(db, viewer.id, landed.id)) };
  });
}
