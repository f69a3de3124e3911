export default /* sql */ `
-- No foreign key to the item: a case outlives what it is about.
create table moderation_cases (
  id uuid primary key,
  target_type text not null,
  target_id uuid not null,
  author_id uuid not null references users,
  text text not null,
  link text,
  checksums text[] not null,
  visibility text not null default 'live',
  grounds text[] not null default '{}',
  matched_words text[] not null default '{}',
  gravity integer not null default 0,
  open_reports integer not null default 0,
  revision integer not null default 0,
  opened_at timestamptz,
  reviewer_id uuid references users,
  reviewer_until timestamptz,
  -- The queue's whole order as one value, so that it can be a cursor.
  queue_key text collate "C" not null generated always as
    ((9 - gravity)::text || case when visibility = 'hidden' then '0' else '1' end || id::text) stored,
  unique (target_type, target_id)
);
create index on moderation_cases (queue_key) where opened_at is not null;
create index on moderation_cases (target_type, queue_key) where opened_at is not null;
create index on moderation_cases (author_id, id);
create index on moderation_cases (reviewer_id) where reviewer_id is not null;
create index on moderation_cases using gin (checksums);

create table moderation_decisions (
  id uuid primary key,
  case_id uuid not null references moderation_cases,
  revision integer not null,
  author_id uuid not null references users,
  operator_id uuid references users,
  decision text not null,
  reason text not null,
  is_strike boolean not null,
  is_told boolean not null,
  reversed_at timestamptz,
  appeal_status text,
  appeal_text text,
  appeal_answer text,
  appealed_at timestamptz,
  created_at timestamptz not null,
  unique (case_id, revision)
);
create index on moderation_decisions (author_id, id);
create index on moderation_decisions (id) where appeal_status = 'open';

create table reports (
  id uuid primary key,
  case_id uuid not null references moderation_cases,
  reporter_id uuid not null references users,
  author_id uuid not null references users,
  reason text not null,
  note text not null,
  is_counted boolean not null,
  outcome text,
  decision_id uuid references moderation_decisions,
  resolved_at timestamptz,
  created_at timestamptz not null,
  unique (case_id, reporter_id)
);
create index on reports (case_id, id);
create index on reports (reporter_id, id);
create index on reports (reporter_id, author_id, id);
create index on reports (reporter_id, resolved_at) where outcome = 'dismissed';

create table listed_words (
  id uuid primary key,
  word text not null,
  folded text not null unique,
  first_word text not null,
  created_at timestamptz not null
);
create index on listed_words (first_word);
create index on listed_words using gin (folded gin_trgm_ops);

create table banned_numbers (
  phone_hash text primary key,
  user_id uuid not null references users
);
create index on banned_numbers (user_id);

create index on users (suspended_until, id) where suspended_until is not null;
`;
