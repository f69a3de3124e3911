export default /* sql */ `
create table transcodings (
  media_id uuid primary key references media on delete cascade,
  video_id uuid not null,
  stage text not null,
  claim uuid,
  tries int not null default 0,
  lost_at timestamptz not null
);
create index on transcodings (lost_at);
`;
