import { searchText } from '@lcs/contracts/rules/search';
import { sql } from 'kysely';
import type { Db } from '../platform/database/tables';

const ROWS_A_STATEMENT = 1000;
/** An index entry of `videos` holds its search text. */
const MAX_VIDEO_SEARCH_LENGTH = 800;

const POST_TABLES = ['job_posts', 'listings', 'projects', 'groups', 'events', 'polls', 'answers'];
const ADD_COUNTERS = POST_TABLES.map(
  (table) => `alter table ${table}
    add attempt integer not null default 0, add revision integer not null default 0;`,
);

const STATEMENTS = /* sql */ `
${ADD_COUNTERS.join('\n')}

alter table listings add dropped_photos text[] not null default '{}';
create index on listings (city, category, id) where status = 'active';
create index on listings (city, price, id) where status = 'active';

alter table polls add search text not null default '', alter votes set default '{}';
create index on polls using gin (search gin_trgm_ops);
alter table polls alter search set statistics 500;
drop index polls_author_id_idx;
create index on polls (author_id, id);

create table removed_members (
  group_id uuid not null references groups on delete cascade,
  user_id uuid not null references users,
  primary key (group_id, user_id)
);
create index on removed_members (user_id);

create table event_guests (
  event_id uuid not null references events on delete cascade,
  group_id uuid not null,
  user_id uuid not null references users,
  primary key (event_id, user_id),
  foreign key (group_id, user_id) references room_members on delete cascade
);
create index on event_guests (user_id, group_id);

drop trigger follow_with_room on groups;
create trigger follow_with_room after update of visibility, name or delete on groups
  for each row execute function follow_group_with_room();

alter table messages add is_taken_back boolean not null default false;
alter table room_members add has_written boolean not null default false;
-- Each message to a group looks for the members who had read it all.
-- The condition keeps a look-up of one member off this index, where it would read the whole room.
create index on room_members (room_id, last_read_id) where last_read_id is not null;
insert into room_members (room_id, user_id, last_read_id, has_written)
select distinct on (room_id, sender_id) room_id, sender_id, messages.id, true
from messages join rooms on rooms.id = room_id where type = 'public'
order by room_id, sender_id, messages.id desc
on conflict (room_id, user_id) do update set has_written = true;

-- A decision's notice now names its job.
update notices set params = params || jsonb_build_object('post',
  coalesce((select title from job_posts where id = substr(link, length('/jobs/') + 1)::uuid), '…'))
where kind in ('application_shortlisted', 'application_hired', 'application_rejected');

-- It fills again as people search.
truncate history_index;

-- The word list folds only one more letter, which can make two of its entries one.
delete from listed_words later using listed_words earlier
where earlier.id < later.id and translate(earlier.folded, 'ک', 'ك') = translate(later.folded, 'ک', 'ك');
update listed_words set folded = translate(folded, 'ک', 'ك'), first_word = translate(first_word, 'ک', 'ك');
`;

async function refold(
  trx: Db,
  table: string,
  column: string,
  source: string,
  maxLength?: number,
): Promise<void> {
  let after = '00000000-0000-0000-0000-000000000000';
  for (;;) {
    const { rows } = await sql<{ id: string; text: string }>`
      select id, ${sql.raw(source)} as text from ${sql.table(table)}
      where id > ${after} order by id limit ${ROWS_A_STATEMENT}`.execute(trx);
    const last = rows.at(-1);
    if (!last) return;
    const ids = rows.map(({ id }) => id);
    const texts = rows.map(({ text }) => searchText(text).slice(0, maxLength));
    await sql`update ${sql.table(table)} stored set ${sql.ref(column)} = fresh.text
      from unnest(${ids}::uuid[], ${texts}::text[]) as fresh (id, text)
      where stored.id = fresh.id and ${sql.ref(column)} <> fresh.text`.execute(trx);
    after = last.id;
  }
}

export default async function sections(trx: Db): Promise<void> {
  await sql.raw(STATEMENTS).execute(trx);
  await refold(trx, 'users', 'search_name', 'name');
  await refold(trx, 'videos', 'search', 'caption', MAX_VIDEO_SEARCH_LENGTH);
  for (const table of ['job_posts', 'listings', 'projects'])
    await refold(trx, table, 'search', `title || ' ' || description`);
  await refold(trx, 'polls', 'search', `array_to_string(question || options, ' ')`);
}
