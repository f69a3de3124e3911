export default /* sql */ `
create table quran_progress (
  user_id uuid primary key references users,
  last_page int,
  read_at timestamptz,
  bookmarks int[] not null default '{}'
);

create table adhkar_states (
  user_id uuid primary key references users,
  date date not null,
  counts jsonb not null
);
`;
