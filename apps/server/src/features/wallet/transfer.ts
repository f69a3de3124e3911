import { addressKind, MAX_TRANSFERS_A_DAY, walletRoutes } from '@lcs/contracts/api/wallet';
import type { Context } from '../../context';
import {
  describeTransfers,
  findReceipt,
  findRecipient,
  pay,
  transferPosting,
  type Recipient,
} from '../../core/payments/public';
import { settleKey } from '../../ledger/keys';
import { newId } from '../../platform/ids';

export function addTransfers(context: Context): void {
  const { http, db } = context;
  context.receiptDescribers.set('transfer', describeTransfers);

  http.handle(walletRoutes.transfer, async (call) => {
    const { to, amount, note, isAskedFor = false } = call.body;
    const typedPhone = addressKind(to) === 'phone' ? to : null;
    let ownId: string | undefined;
    let recipient: Recipient | undefined;
    const transaction = await pay(
      context,
      call,
      async (sender) => {
        recipient = await findRecipient(context, sender.id, to);
        const details = { amount, note: note || null, typedPhone, isAskedFor };
        ownId = newId();
        return { ...transferPosting({ sender, recipient, ...details }), id: ownId };
      },
      { maxPerDay: MAX_TRANSFERS_A_DAY },
    );
    // Only a replay has to read its receipt back.
    if (!recipient || transaction.id !== ownId)
      return findReceipt(context, call.viewer.id, transaction.id);
    return {
      ...transaction,
      change: -amount,
      status: 'done' as const,
      returned: 0,
      counterparty: recipient,
      paidTo: typedPhone ?? recipient.walletNumber,
    };
  });

  http.handle(
    walletRoutes.settle,
    async ({ viewer, params }) => {
      const landed = await settleKey(db, { userId: viewer.id, key: params.key });
      return { transaction: landed && (await findReceipt(context, viewer.id, landed.id)) };
    },
    { limit: { max: 120, perSec: 60 } },
  );
}
