export default /* sql */ `
create table videos (
  id uuid primary key,
  author_id uuid not null references users,
  -- No foreign key: the row outlives its files, so that a moderation case keeps its subject.
  media_id uuid not null unique,
  caption text not null,
  search text not null,
  topic text not null,
  city text,
  status text not null default 'processing',
  failure text,
  duration_sec integer not null default 0,
  placeholder text,
  renditions jsonb not null default '[]',
  allows_comments boolean not null default true,
  likes integer not null default 0,
  views integer not null default 0,
  comments integer not null default 0,
  live_id uuid,
  live_at timestamptz,
  created_at timestamptz not null,
  deleted_at timestamptz,
  is_listed boolean not null generated always as (status = 'live' and deleted_at is null) stored
);
create index on videos (author_id, id);
create index on videos (live_id) where is_listed;
create index on videos (city, live_id) where is_listed;
create index on videos (topic, live_id) where is_listed;
create index on videos (city, topic, live_id) where is_listed;
create index on videos (author_id, live_id) where is_listed;
create index on videos using gin (search gin_trgm_ops) where is_listed;
-- With fewer samples, a rare word that is in one looks common, and the planner reads the whole table.
alter table videos alter search set statistics 1000;
create index on videos (deleted_at) where deleted_at is not null;

create table video_likes (
  user_id uuid not null references users,
  video_id uuid not null references videos on delete cascade,
  created_at timestamptz not null,
  primary key (user_id, video_id)
);
create index on video_likes (video_id);

create table video_views (
  user_id uuid not null references users,
  video_id uuid not null references videos on delete cascade,
  primary key (user_id, video_id)
);
create index on video_views (video_id);

create table video_comments (
  id uuid primary key,
  video_id uuid not null references videos on delete cascade,
  parent_id uuid references video_comments on delete cascade,
  author_id uuid not null references users,
  reply_to_user_id uuid references users,
  client_id uuid,
  text text not null,
  status text not null default 'live',
  replies integer not null default 0,
  created_at timestamptz not null,
  deleted_at timestamptz,
  is_listed boolean not null generated always as (status = 'live' and deleted_at is null) stored,
  unique (author_id, client_id)
);
create index on video_comments (video_id);
create index on video_comments (video_id, id) where is_listed and parent_id is null;
create index on video_comments (parent_id, id) where parent_id is not null;
create index on video_comments (reply_to_user_id) where reply_to_user_id is not null;
create index on video_comments (deleted_at) where deleted_at is not null;

create table follows (
  follower_id uuid not null references users,
  creator_id uuid not null references users,
  created_at timestamptz not null,
  primary key (follower_id, creator_id)
);
create index on follows (creator_id);

create table creators (
  user_id uuid primary key references users,
  followers integer not null default 0,
  videos integer not null default 0,
  likes integer not null default 0
);

create function count_listed_video() returns trigger language plpgsql as $$
begin
  if new.is_listed then
    insert into creators (user_id) values (new.author_id) on conflict do nothing;
  end if;
  update creators set
    videos = videos + new.is_listed::int - old.is_listed::int,
    likes = likes + new.likes * new.is_listed::int - old.likes * old.is_listed::int
  where user_id = new.author_id;
  return null;
end $$;
-- At commit, so that a creator's row is locked last, and only for a moment.
create constraint trigger count_for_creator after update on videos initially deferred for each row
when (old.is_listed <> new.is_listed or new.is_listed and old.likes <> new.likes)
execute function count_listed_video();
`;
