import type { Context } from '../../context';
import { registerContent } from '../content/content';
import { wordsOf } from '../content/posts';
import { addListings } from './listings';

export function market(context: Context): void {
  addListings(context);
  context.personalData.push({
    section: 'listings',
    tables: { listings: 'erased' },
    ...registerContent(context, {
      targetType: 'listing',
      table: 'listings',
      author: 'sellerId',
      text: wordsOf,
      link: ({ id }) => `/market/${id}`,
      mediaIds: ({ photos }) => photos,
      isWithdrawn: ({ status }) => status === 'removed',
    }),
  });
}
