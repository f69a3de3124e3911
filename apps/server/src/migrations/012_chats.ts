import { INTERESTS } from '@lcs/contracts/api/identity';
import { CITY_IDS } from '@lcs/contracts/rules/cities';

export default /* sql */ `
create table rooms (
  id uuid primary key,
  type text not null,
  city text,
  topic text,
  name text,
  pair text unique,
  is_open boolean not null default true,
  activity_id uuid
);
create index on rooms (id) where type = 'public';

-- Numbered ids put the cities before the topics, each in the order of its list.
insert into rooms (id, type, city, topic)
select ('00000000-0000-7000-8000-' || lpad(position::text, 12, '0'))::uuid, 'public', city, topic
from (
  select position, city, null as topic
    from unnest('{${CITY_IDS.join()}}'::text[]) with ordinality as cities (city, position)
  union all
  select 1000 + position, null, topic
    from unnest('{${INTERESTS.join()}}'::text[]) with ordinality as topics (topic, position)
) as public_rooms;

create table room_members (
  room_id uuid not null references rooms,
  user_id uuid not null references users,
  last_read_id uuid not null,
  primary key (room_id, user_id)
);
create index on room_members (user_id, room_id);

create table messages (
  id uuid not null,
  room_id uuid not null references rooms,
  sender_id uuid not null references users,
  client_id uuid,
  text text not null,
  media_id uuid,
  gift_id uuid,
  visibility text not null default 'live',
  created_at timestamptz not null,
  primary key (room_id, id),
  unique (sender_id, room_id, client_id)
);
-- A hash has no order, so the planner cannot walk every message to find a quiet room's newest.
create index on messages using hash (id);
`;
