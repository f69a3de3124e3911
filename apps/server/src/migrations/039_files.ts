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
`;
