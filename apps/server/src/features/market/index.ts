import type { Context } from '../../context';
import { addListings } from './listings';
import { registerListings } from './posts';

export function market(context: Context): void {
  const posts = registerListings(context);
  addListings(context, posts);
  context.personalData.push({ section: 'listings', tables: { listings: 'erased' }, ...posts.data });
}
