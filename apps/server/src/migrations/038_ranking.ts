export default /* sql */ `
alter table users add photo_url text;

create table introductions (
  id uuid primary key,
  user_id uuid not null references users,
  part text not null,
  text text not null default '',
  media_id uuid,
  visibility text not null default 'live',
  created_at timestamptz not null,
  replaced_at timestamptz
);
create index on introductions (user_id);
create unique index on introductions (user_id, part) where replaced_at is null;
create index on introductions (replaced_at) where replaced_at is not null;

-- The two generated columns are coarse, so that most changes of a count touch no index.
alter table videos
  add is_down_by_ban boolean not null default false,
  add has_heads boolean not null default false,
  add shown integer not null default 0,
  add watched bigint not null default 0,
  add exposure smallint not null generated always as (least(shown, 20)) stored,
  add appeal smallint not null generated always as ((watched + 200) / (shown + 5) / 4 * 4) stored;
update videos set shown = views, watched = views * 40 where views > 0;
create index on videos (topic, appeal, live_id) where is_listed;
create index on videos (exposure, live_id desc) where is_listed and exposure < 20;
create index on videos (topic, uuid_hash(id)) where is_listed;
create index on videos (id) where not has_heads and deleted_at is null and live_id is not null;

alter table video_views
  add shown_at timestamptz not null default now(),
  add percent smallint not null default 40,
  add is_counted boolean not null default true,
  add is_dismissed boolean not null default false;
create index on video_views (user_id, shown_at);
create index on video_views (shown_at);

-- An id that sorts by the like's moment, as new ones do.
alter table video_likes add id uuid;
update video_likes set id = (lpad(to_hex((extract(epoch from created_at) * 1000)::bigint), 12, '0')
  || right(md5(video_id::text), 20))::uuid;
alter table video_likes alter id set not null;
create index on video_likes (user_id, id);

create table video_saves (
  id uuid not null,
  user_id uuid not null references users,
  video_id uuid not null references videos on delete cascade,
  created_at timestamptz not null,
  primary key (user_id, video_id)
);
create index on video_saves (user_id, id);
create index on video_saves (video_id);

create table muted_creators (
  user_id uuid not null references users,
  creator_id uuid not null references users,
  created_at timestamptz not null,
  primary key (user_id, creator_id)
);
create index on muted_creators (creator_id);

create table feed_pages (
  id uuid primary key,
  user_id uuid not null references users,
  previous_id uuid,
  video_ids uuid[] not null,
  created_at timestamptz not null
);
create index on feed_pages (user_id);
create index on feed_pages (created_at);

-- No foreign keys: a crowd writes here at once, and must not meet on one row.
create table count_changes (
  id bigint generated always as identity primary key,
  creator_id uuid not null,
  video_id uuid,
  day date,
  gift_id uuid,
  quantity integer not null default 1,
  likes integer not null default 0,
  views integer not null default 0,
  comments integer not null default 0,
  shown integer not null default 0,
  watched integer not null default 0,
  followers integer not null default 0,
  earned bigint not null default 0
) with (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 2000);
create index on count_changes (video_id);
create index on count_changes (creator_id);

create table creator_days (
  user_id uuid not null references users,
  day date not null,
  views integer not null default 0,
  shown integer not null default 0,
  watched bigint not null default 0,
  earned bigint not null default 0,
  primary key (user_id, day)
);
insert into creator_days (user_id, day, earned)
select to_id, (sent.created_at at time zone 'Africa/Tripoli')::date, sum(earned)
from gift_sends sent join users on users.id = to_id
where context like 'video:%' and users.status = 'active' group by 1, 2;

create table video_gifts (
  video_id uuid not null references videos on delete cascade,
  gift_id uuid not null,
  count integer not null,
  primary key (video_id, gift_id)
);
insert into video_gifts
select videos.id, gift_id, count(*) from gift_sends join videos on context = 'video:' || videos.id
group by 1, 2;

-- Blocks and bans that already stand take the effect that new ones have.
create temporary table banned as select id from users where suspended_until >= '9999-01-01';
create temporary table parted as
select blocker_id one, blocked_id other from blocks union select blocked_id, blocker_id from blocks;

alter table video_comments drop is_listed;
alter table video_comments
  add is_withheld boolean not null default false,
  add is_listed boolean not null
    generated always as (status = 'live' and deleted_at is null and not is_withheld) stored;
create index on video_comments (video_id, id) where is_listed and parent_id is null;
create index on video_comments (video_id, id) where is_withheld;
create index on video_comments (author_id, video_id);
update video_comments comment set is_withheld = true from videos
where videos.id = video_id and (comment.author_id in (select id from banned)
  or (comment.author_id, videos.author_id) in (select one, other from parted));
update video_comments head
set replies = (select count(*) from video_comments where parent_id = head.id and is_listed)
where id in (select parent_id from video_comments where is_withheld);
update videos set comments = (select coalesce(sum(1 + replies), 0) from video_comments
  where video_id = videos.id and parent_id is null and is_listed)
where id in (select video_id from video_comments where is_withheld);

alter table follows add is_counted boolean not null default true;
delete from follows where (follower_id, creator_id) in (select one, other from parted);
update follows set is_counted = false where follower_id in (select id from banned);
update creators set followers = (select count(*) from follows where creator_id = user_id and is_counted);

-- A copy of the name, so that a search for creators never reads the users who post nothing.
alter table creators add search_name text not null default '';
update creators set search_name = users.search_name from users where id = user_id;
create index on creators using gin (search_name gin_trgm_ops) with (gin_pending_list_limit = 256);
create function name_creator() returns trigger language plpgsql as $$
begin
  select search_name into new.search_name from users where id = new.user_id;
  return new;
end $$;
create trigger name_creator before update of videos on creators
  for each row when (old.videos <> new.videos) execute function name_creator();
create function rename_creator() returns trigger language plpgsql as $$
begin
  update creators set search_name = new.search_name where user_id = new.id;
  return null;
end $$;
create trigger rename_creator after update of search_name on users
  for each row when (old.search_name <> new.search_name) execute function rename_creator();

-- While a trigger waits for the commit, no later migration could alter the table.
set constraints count_for_creator immediate;
with taken as (
  update videos set status = 'removed', is_down_by_ban = true
  where is_listed and author_id in (select id from banned) returning media_id
)
update media set is_public = false where id in (select media_id from taken);
set constraints count_for_creator deferred;
drop table banned, parted;
`;
