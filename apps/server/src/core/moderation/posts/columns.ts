import type { Visibility } from '@lcs/contracts/api/content';
import type { Post } from '@lcs/contracts/api/posts';
import { invalid } from '@lcs/contracts/refusal';
import type { Generated } from 'kysely';
import type { Clock } from '../../../platform/clock';
import type { RouteOptions } from '../../../platform/http/handler';

export const PUBLISHING_LIMIT: RouteOptions = { limit: { max: 120, perSec: 3600 } };

/** The columns of every table that `registerPosts` takes. */
export interface DraftColumns {
  id: string;
  /** The draft that made it, unique per author, and the latest of that draft's sendings. */
  clientId: string | null;
  attempt: Generated<number>;
  revision: Generated<number>;
  visibility: Generated<Visibility>;
  createdAt: Date;
}

type PostText = Pick<Post, 'title' | 'description'>;

/** The columns that job posts, listings and projects share. */
export interface PostColumns extends DraftColumns, PostText {
  search: string;
}

export function wordsOf({ title, description }: PostText): string {
  return `${title}\n${description}`.trim();
}

/** A body as changes to a row, whose moment in this field is a date. */
export function withDate<Body extends object, Field extends keyof Body>(
  body: Body,
  field: Field,
): { [Name in keyof Body]: Name extends Field ? Exclude<Body[Name], string> | Date : Body[Name] } {
  const moment = body[field];
  return (typeof moment === 'string' ? { ...body, [field]: new Date(moment) } : body) as never;
}

/** An edit may leave a moment that has passed as it was. */
export function assertAhead(
  clock: Clock,
  field: string,
  moment?: Date | null,
  was?: Date | null,
): void {
  if (moment && moment <= clock.now() && moment.getTime() !== was?.getTime())
    throw invalid(field, 'must_be_future');
}
