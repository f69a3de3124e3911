export default /* sql */ `
create table groups (
  id uuid primary key references rooms,
  owner_id uuid not null references users,
  interest text not null,
  city text not null,
  name text not null,
  description text not null,
  member_count integer not null default 0,
  visibility text not null default 'live',
  created_at timestamptz not null
);
create index on groups (owner_id);
create index on groups (interest, id);
create index on groups (city, id);
create index on groups (city, interest, id);

create table events (
  id uuid primary key,
  group_id uuid not null references groups on delete cascade,
  author_id uuid not null references users,
  title text not null,
  starts_at timestamptz not null,
  place text not null,
  visibility text not null default 'live',
  created_at timestamptz not null
);
create index on events (author_id);
create index on events (group_id, starts_at, id);

-- Triggers, because moderation and account deletion change these rows without knowing of groups.
create function count_group_members() returns trigger language plpgsql as $$
begin
  update groups set member_count = member_count + case tg_op when 'INSERT' then 1 else -1 end
  where id = coalesce(new.room_id, old.room_id);
  return null;
end $$;
create trigger count_members after insert or delete on room_members
  for each row execute function count_group_members();

create function follow_group_with_room() returns trigger language plpgsql as $$
begin
  update rooms set is_open = coalesce(new.visibility = 'live', false), name = new.name
  where id = old.id;
  return null;
end $$;
create trigger follow_with_room after update of visibility or delete on groups
  for each row execute function follow_group_with_room();
`;
