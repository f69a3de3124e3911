import type { DraftId } from '@lcs/contracts/api/posts';
import { notFound, Refusal } from '@lcs/contracts/refusal';
import { isEqual } from 'es-toolkit';
import type { Insertable, Kysely } from 'kysely';
import type { Context } from '../../../context';
import { lockName, searchText } from '../../../platform/database/queries';
import type { Db, Tables } from '../../../platform/database/tables';
import { newId } from '../../../platform/ids';
import { assertMayPost } from '../../identity/public';
import { lockCase } from '../cases';
import { screenText } from '../screening';
import type { DraftColumns } from './columns';
import {
  registerContent,
  type AuthoredData,
  type ContentKind,
  type ContentTable,
  type Row,
} from './content';

type PostTable = {
  [Table in ContentTable]: Tables[Table] extends DraftColumns ? Table : never;
}[ContentTable];

/** A post as its author sends it, with the author's column filled in. */
type Sent<Table extends PostTable> = Omit<Insertable<Tables[Table]>, 'search' | keyof DraftColumns>;
type Changes<Table extends PostTable> = Partial<Row<Table>>;

export interface PostKind<Table extends PostTable> extends Omit<ContentKind<Table>, 'text'> {
  /** The words that are screened, searched and read by an operator. */
  text: (post: Sent<Table>) => string;
  /** For a table with a `search` column. */
  isSearched?: true;
  /** Refuses a post that may not stand, and answers any further columns. An edit has a `before`. */
  prepare: (
    trx: Db,
    post: Sent<Table> & { id: string },
    before?: Row<Table>,
  ) => Promise<Changes<Table> | undefined>;
  onStored?: (trx: Db, post: Row<Table>, before?: Row<Table>) => Promise<void>;
  /** Who, beside its author, may withdraw it. */
  mayWithdraw?: (trx: Db, post: Row<Table>, userId: string) => Promise<boolean>;
  /** May refuse. The row is then deleted, unless this answers columns that mark it as withdrawn. */
  onWithdrawal?: (trx: Db, post: Row<Table>, userId: string) => Promise<Changes<Table> | undefined>;
}

/** The one way to publish, edit and withdraw. A case about a post keeps its own copy of the words. */
export interface Posts<Table extends PostTable> {
  /** Answers the post's id. A draft that was sent before edits the post that it made. */
  publish(draft: Sent<Table> & DraftId): Promise<string>;
  edit(authorId: string, id: string, changes: Changes<Table>): Promise<void>;
  /** Marks a post as over, which even a suspended author may do. An `edit` undoes it. */
  end(authorId: string, id: string, changes: Changes<Table>): Promise<void>;
  withdraw(userId: string, id: string): Promise<Record<string, never>>;
  /** Makes an edit or a withdrawal wait for this transaction, which relies on the post. */
  hold(trx: Db, id: string): Promise<void>;
  data: AuthoredData;
}

/** Kysely cannot check columns against a table that is itself a type parameter. */
function untyped(db: Db): Kysely<Record<string, Record<string, unknown>>> {
  return db as never;
}

export function registerPosts<Table extends PostTable>(
  context: Context,
  kind: PostKind<Table>,
): Posts<Table> {
  type Post = Row<Table> & Sent<Table> & Row<PostTable>;
  const { db, clock } = context;
  const { targetType } = kind;
  const table: string = kind.table;
  const textOf = (post: object): string => kind.text(post as Sent<Table>);
  const authorOf = (post: object): string => String((post as Row<Table>)[kind.author]);
  const differs = (post: Post, changes: object): boolean => !isEqual({ ...post, ...changes }, post);

  /** The case is locked before the row, in the order that a report takes. */
  async function lock(trx: Db, id: string): Promise<Post> {
    await lockCase(trx, { targetType, targetId: id });
    const found = untyped(trx).selectFrom(table).selectAll().where('id', '=', id);
    const post = (await found.forUpdate().executeTakeFirst()) as Post | undefined;
    if (!post || kind.isWithdrawn?.(post)) throw notFound();
    return post;
  }

  /** Only someone who can see a post learns that it is another's. */
  async function refusalFor(trx: Db, post: Post, userId: string): Promise<Refusal> {
    const isSeen =
      post.visibility === 'live' && (await kind.mayRead?.(trx, post, userId)) !== false;
    return isSeen ? new Refusal('forbidden') : notFound();
  }

  function withOwn(
    authorId: string,
    id: string,
    act: (trx: Db, post: Post) => Promise<void>,
  ): Promise<void> {
    return db.transaction().execute(async (trx) => {
      const post = await lock(trx, id);
      if (authorOf(post) !== authorId) throw await refusalFor(trx, post, authorId);
      await act(trx, post);
    });
  }

  async function update(trx: Db, id: string, columns: object): Promise<Post> {
    const updating = untyped(trx).updateTable(table).set(columns).where('id', '=', id);
    return (await updating.returningAll().executeTakeFirstOrThrow()) as Post;
  }

  async function store(trx: Db, id: string, sent: object, before?: Post): Promise<void> {
    if (before && !differs(before, sent)) return;
    const post = { ...before, ...sent, id } as Post;
    const authorId = authorOf(post);
    await assertMayPost(clock, trx, authorId);
    if (before?.visibility === 'removed') throw new Refusal('post_removed');

    const prepared = { ...sent, ...(await kind.prepare(trx, post, before)) };
    const text = textOf({ ...post, ...prepared });
    const columns = { ...prepared, ...(kind.isSearched && { search: searchText(text) }) };
    const stored = before
      ? await update(trx, id, { ...columns, revision: before.revision + 1 })
      : await untyped(trx)
          .insertInto(table)
          .values({ ...columns, id, createdAt: clock.now() })
          .returningAll()
          .executeTakeFirstOrThrow();
    await kind.onStored?.(trx, stored as Post, before);
    if (!before || text !== textOf(before))
      await screenText(context, trx, { targetType, targetId: id, authorId, text });
  }

  async function madeBy(trx: Db, authorId: string, clientId?: string): Promise<Post | undefined> {
    if (!clientId) return undefined;
    const made = await untyped(trx)
      .selectFrom(table)
      .select('id')
      .where((eb) => eb.and({ [kind.author]: authorId, clientId }))
      .executeTakeFirst();
    return made && lock(trx, String(made.id));
  }

  return {
    data: registerContent(context, { ...kind, text: textOf }),

    publish: ({ attempt = 0, ...sent }) =>
      db.transaction().execute(async (trx) => {
        const authorId = authorOf(sent);
        await lockName(trx, `publishing:${authorId}`);
        const before = await madeBy(trx, authorId, sent.clientId);
        const id = before?.id ?? newId();
        if (before && attempt < before.attempt) return id;
        await store(trx, id, before ? sent : { ...sent, attempt }, before);
        if (before) await update(trx, id, { attempt });
        return id;
      }),

    edit: (authorId, id, changes) =>
      withOwn(authorId, id, (trx, post) => store(trx, id, changes, post)),

    end: (authorId, id, changes) =>
      withOwn(authorId, id, async (trx, post) => {
        if (!differs(post, changes)) return;
        const ended = await update(trx, id, changes);
        await kind.onStored?.(trx, ended, post);
      }),

    withdraw: (userId, id) =>
      db.transaction().execute(async (trx) => {
        const post = await lock(trx, id);
        if (authorOf(post) !== userId && !(await kind.mayWithdraw?.(trx, post, userId)))
          throw await refusalFor(trx, post, userId);
        const mark = await kind.onWithdrawal?.(trx, post, userId);
        if (mark) await update(trx, id, { ...mark, clientId: null });
        else await untyped(trx).deleteFrom(table).where('id', '=', id).execute();
        return {};
      }),

    async hold(trx, id) {
      await untyped(trx)
        .selectFrom(table)
        .select('id')
        .where('id', '=', id)
        .forKeyShare()
        .execute();
    },
  };
}
