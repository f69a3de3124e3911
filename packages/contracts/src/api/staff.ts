import { z } from 'zod';
import {
  day,
  moment,
  money,
  pageOf,
  pageQuery,
  person,
  searchQuery,
  text,
  type Page,
} from '../fields';
import { serverEvent } from '../route';

export const staffReason = z.object({ reason: text(300) });

export const phrase = z.object({ ar: z.string(), en: z.string() });

/** One labelled line for staff to read. It has one of the values. */
export const fact = z.object({
  label: phrase,
  amount: money.optional(),
  text: z.string().optional(),
  phrase: phrase.optional(),
  person: person.optional(),
  at: moment.optional(),
});
export type Fact = z.infer<typeof fact>;

/** Days in Libya. Both ends are included, and a missing end is open. */
export const dayRange = z.object({ from: day.optional(), to: day.optional() });
export type DayRange = z.infer<typeof dayRange>;

/** A first page counts a list up to this length, so that no list is slow to open. */
export const COUNTED_AT_ONCE = 200;

export const countedQuery = pageQuery.extend({
  count: z.literal('all').optional().describe('Counts the list however long it is.'),
});
export type CountedQuery = z.infer<typeof countedQuery>;

export const staffListQuery = countedQuery.extend({ ...searchQuery.shape, ...dayRange.shape });

const totals = {
  total: z.int().optional().describe('On the first page: how many rows the whole list has.'),
  totalAmount: money.optional().describe('On the first page: what all those rows add up to.'),
  isUncounted: z
    .literal(true)
    .optional()
    .describe(`In place of both, past ${COUNTED_AT_ONCE} rows: ask again with \`count=all\`.`),
};
export type Totals = { total?: number; totalAmount?: number };
export type CountedPage<Item> = Page<Item> & Totals & { isUncounted?: true };

export function countedPageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<ReturnType<typeof pageOf<Item>>['shape'] & typeof totals> {
  return z.object({ ...pageOf(item).shape, ...totals });
}

export const staffQueueChanged = serverEvent({
  name: 'staff.update',
  summary: 'To operators: replies under this path have changed',
  data: z.object({ path: z.string() }),
});
