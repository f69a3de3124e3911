export default /* sql */ `
alter table media add needs_sealing boolean not null default false;
update media set needs_sealing = true where purpose in ('document', 'selfie', 'licence');
create index on media (id) where needs_sealing;

alter table uploads
  add is_resumable boolean not null default false,
  add is_finished boolean not null default false,
  add holder uuid,
  add held_until timestamptz;
update uploads set
  is_resumable = share = 'video',
  is_finished = share <> 'video' or exists (select from media where media.id = uploads.id);

create table spent_files (
  media_id uuid not null references media on delete cascade,
  name text not null,
  due_at timestamptz not null,
  primary key (media_id, name)
);

alter table videos add poster text not null default 'poster.jpg', add cover_ms integer;

alter table transcodings
  add trim jsonb,
  add measured jsonb,
  add turn integer not null default 0,
  add faults integer not null default 0,
  add rests_until timestamptz;
create index on transcodings (stage, turn, video_id);

create table fingerprints (
  -- No foreign key: a removed video's outlasts the video.
  video_id uuid primary key,
  is_removed boolean not null default false,
  frames bytea,
  keys integer[] not null default '{}'
);
-- A search looks up thousands of keys, and would read the list of pending entries for each.
create index on fingerprints using gin (keys) with (fastupdate = off) where is_removed;
create index on fingerprints using gin (keys) with (fastupdate = off) where not is_removed;
create index on fingerprints (is_removed) where frames is null;
insert into fingerprints (video_id, is_removed)
select id, exists (select from moderation_cases
  where target_type = 'video' and target_id = videos.id and visibility = 'removed')
from videos where renditions <> '[]';

create table video_copies (
  video_id uuid not null references videos on delete cascade,
  original_id uuid not null references fingerprints on delete cascade,
  primary key (video_id, original_id)
);
create index on video_copies (original_id);
`;
