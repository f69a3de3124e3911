import { links } from '@lcs/contracts/links';
import type { Context } from '../../context';
import { registerContent, wordsOf } from '../../core/moderation/public';
import { addListings } from './listings';
import { LISTINGS } from './tables';

export function market(context: Context): void {
  addListings(context);
  context.personalData.push({
    section: 'listings',
    tables: { listings: 'erased' },
    ...registerContent(context, {
      targetType: 'listing',
      ...LISTINGS,
      text: wordsOf,
      link: ({ id }) => links.listing(id),
      mediaIds: ({ photos }) => photos,
      isWithdrawn: ({ status }) => status === 'removed',
    }),
  });
}
