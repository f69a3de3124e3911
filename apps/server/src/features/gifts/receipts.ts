import { groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { GiftSubject, ReceiptDescriber } from '../../core/payments/public';

/** A gift's receipt names the gift as it was called then, and what it was given for. */
export function describeGifts({ giftContexts }: Context): ReceiptDescriber {
  return async (db, ids) => {
    const sends = await db
      .selectFrom('giftSends')
      .select(['id', 'name', 'quantity', 'context'])
      .where(sql<boolean>`id = any(${ids}::uuid[])`)
      .execute();
    const places = [...new Set(sends.map(({ context }) => context))].map((name) => name.split(':'));
    const subjects = new Map<string, GiftSubject>();
    for (const [kind, ofKind] of Object.entries(groupBy(places, ([name = '']) => name))) {
      const placeIds = ofKind.map(([, id = '']) => id);
      for (const subject of (await giftContexts.get(kind)?.subjects?.(db, placeIds)) ?? [])
        subjects.set(`${kind}:${subject.id}`, subject);
    }
    return sends.map(({ id, context, ...gift }) => ({ id, gift, subject: subjects.get(context) }));
  };
}
