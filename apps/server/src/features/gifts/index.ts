import type { Context } from '../../context';
import { addCatalogue } from './catalogue';
import { describeGifts } from './receipts';
import { addGiftSends } from './sends';

export function gifts(context: Context): void {
  addCatalogue(context);
  addGiftSends(context);
  context.receiptDescribers.set('gift', describeGifts(context));
  context.personalData.push({
    section: 'gifts',
    tables: { giftSends: 'kept' },
    export: (db, userId) =>
      db
        .selectFrom('giftSends')
        .selectAll()
        .where((eb) => eb('fromId', '=', userId).or('toId', '=', userId))
        .orderBy('id'),
  });
}
