export default /* sql */ `
create table polls (
  id uuid primary key,
  author_id uuid not null references users,
  kind text not null,
  question text not null,
  options text[] not null,
  votes integer[] not null,
  closes_at timestamptz,
  visibility text not null default 'live',
  created_at timestamptz not null
);
create index on polls (author_id);
create index on polls (kind, id);

create table poll_votes (
  poll_id uuid not null references polls on delete cascade,
  user_id uuid not null references users,
  option_index integer not null,
  primary key (poll_id, user_id)
);
create index on poll_votes (user_id);

create table answers (
  id uuid primary key,
  poll_id uuid not null references polls on delete cascade,
  author_id uuid not null references users,
  text text not null,
  visibility text not null default 'live',
  created_at timestamptz not null
);
create index on answers (author_id);
create index on answers (poll_id, id);
`;
