import type { TargetType, Visibility } from '@lcs/contracts/api/content';
import type { AppLink } from '@lcs/contracts/links';
import { sql, type RawBuilder, type Selectable, type SqlBool } from 'kysely';
import type { Context } from '../../../context';
import type { Db, Tables } from '../../../platform/database/tables';
import { findUser, notBlocked, type PersonalData } from '../../identity/public';
import { deleteMedia, setMediaPublic } from '../../media/public';
import { dropTitle } from '../../notices/public';
import type { Reportable } from '../reportable';

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

export type ContentTable = {
  [Table in keyof Tables]: Row<Table> extends { id: string; visibility: Visibility }
    ? Table
    : never;
}[keyof Tables];

/** A plain table of what people post, with an `id`, a `visibility` and an indexed author column. */
export interface ContentKind<Table extends ContentTable> {
  targetType: TargetType;
  table: Table;
  author: keyof Row<Table> & string;
  /** The words that an operator should read. */
  text: (row: Row<Table>) => string;
  link: (row: Row<Table>) => AppLink | null;
  /** Public while the item is live, unless `hasPrivateMedia`, and erased with it. */
  mediaIds?: (row: Row<Table>) => string[];
  hasPrivateMedia?: true;
  /** Files that an edit dropped while they were evidence. Only staff see them. */
  droppedMediaIds?: (row: Row<Table>) => string[];
  /** True once its author has taken it down: restoring it must not serve its media again. */
  isWithdrawn?: (row: Row<Table>) => boolean;
  /** For content that only some may see, and so only they may report. */
  mayRead?: (db: Db, row: Row<Table>, userId: string) => Promise<boolean>;
  /** For a table that also holds what was said in private. */
  isPublic?: RawBuilder<SqlBool>;
  surroundings?: Reportable['surroundings'];
  /** Notices that lead to it quote its title to people who did not ask for it. */
  isNamedInNotices?: true;
  /** Tells open screens that moderation has hidden, removed or restored it. */
  announce?: (trx: Db, row: Row<Table>) => Promise<void>;
}

/** `erase` deletes the author's rows, so rows that refer to them need `on delete cascade`. */
export type AuthoredData = Required<Pick<PersonalData, 'export' | 'hide' | 'erase'>>;

/** Makes a table's rows reportable, and returns its share of the feature's `PersonalData`. */
export function registerContent<Table extends ContentTable>(
  { reportables, clock }: Context,
  kind: ContentKind<Table>,
): AuthoredData {
  const table = sql.table(kind.table);
  const withId = (id: string): RawBuilder<unknown> => sql`id = ${id}`;
  const writtenBy = (id: string): RawBuilder<unknown> => sql`${sql.ref(kind.author)} = ${id}`;
  const authorOf = (row: Row<Table>): string => String(row[kind.author]);
  const mediaOf = (rows: Row<Table>[]): string[] =>
    rows.flatMap((row) => kind.mediaIds?.(row) ?? []);
  const everyFileOf = (rows: Row<Table>[]): string[] => [
    ...mediaOf(rows),
    ...rows.flatMap((row) => kind.droppedMediaIds?.(row) ?? []),
  ];

  async function read(db: Db, where: RawBuilder<unknown>): Promise<Row<Table>[]> {
    return (await sql<Row<Table>>`select * from ${table} where ${where}`.execute(db)).rows;
  }

  async function show(trx: Db, where: RawBuilder<unknown>, visibility: Visibility): Promise<void> {
    const { rows } = await sql<Row<Table>>`
      update ${table} set visibility = ${visibility} where ${where} returning *`.execute(trx);
    const served = kind.hasPrivateMedia ? [] : rows.filter((row) => !kind.isWithdrawn?.(row));
    await setMediaPublic(trx, mediaOf(served), visibility === 'live');
  }

  reportables.set(kind.targetType, {
    async describe(db, id, reporterId) {
      const [row] = await read(db, withId(id));
      if (!row) return undefined;
      if (reporterId && kind.mayRead && !(await kind.mayRead(db, row, reporterId)))
        return undefined;
      return {
        authorId: authorOf(row),
        text: kind.text(row),
        mediaIds: everyFileOf([row]),
        link: kind.link(row),
        isDeleted: kind.isWithdrawn?.(row),
      };
    },
    async postedBy(db, authorId) {
      const where = sql`${writtenBy(authorId)} and ${kind.isPublic ?? sql`true`}`;
      return (await read(db, where))
        .filter((row) => !kind.isWithdrawn?.(row))
        .map((row) => (row as Row<ContentTable>).id);
    },
    surroundings: kind.surroundings,
    async setVisibility(trx, id, visibility) {
      const [row] = await read(trx, withId(id));
      // No decision brings back the content of someone who has asked to be deleted.
      if (!row || (await findUser(trx, authorOf(row))).status !== 'active') return;
      await show(trx, withId(id), visibility);
      const link = kind.link(row);
      if (visibility === 'removed' && kind.isNamedInNotices && link)
        await dropTitle(trx, authorOf(row), link);
      await kind.announce?.(trx, row);
    },
  });

  return {
    export: (db, userId) =>
      db.selectFrom(table.as('content')).selectAll().where(sql.ref(kind.author), '=', userId),
    hide: (trx, userId) => show(trx, writtenBy(userId), 'removed'),
    async erase(trx, userId) {
      const { rows } = await sql<Row<Table>>`
        delete from ${table} where ${writtenBy(userId)} returning *`.execute(trx);
      await deleteMedia(clock, trx, everyFileOf(rows));
    },
  };
}

/** For lists that others browse: live, and not from someone blocked either way. */
export function liveFor(viewerId: string, table: string, author: string): RawBuilder<SqlBool> {
  return sql<SqlBool>`(${sql.ref(`${table}.visibility`)} = 'live'
    and ${notBlocked(viewerId, `${table}.${author}`)})`;
}

/** Like `liveFor`, but authors always see their own. */
export function visibleTo(viewerId: string, table: string, author: string): RawBuilder<SqlBool> {
  return sql<SqlBool>`(${sql.ref(`${table}.${author}`)} = ${viewerId}
    or ${liveFor(viewerId, table, author)})`;
}
