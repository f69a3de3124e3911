export default /* sql */ `
create table job_posts (
  id uuid primary key,
  owner_id uuid not null references users,
  kind text not null,
  sector text not null,
  title text not null,
  description text not null,
  search text not null,
  city text not null,
  salary_min bigint,
  salary_max bigint check (salary_max >= salary_min),
  status text not null default 'open',
  visibility text not null default 'live',
  created_at timestamptz not null
);
create index on job_posts (owner_id, id);
create index on job_posts (id) where status = 'open';
create index on job_posts (city, id) where status = 'open';
create index on job_posts (city, kind, sector, id) where status = 'open';
create index on job_posts using gin (search gin_trgm_ops) where status = 'open';
alter table job_posts alter search set statistics 500;

create table applications (
  id uuid primary key,
  job_id uuid not null references job_posts on delete cascade,
  applicant_id uuid not null references users,
  message text not null,
  status text not null default 'sent',
  created_at timestamptz not null,
  unique (job_id, applicant_id)
);
create index on applications (job_id, id);
create index on applications (applicant_id, id);
-- Told of few rows for each value, the planner would read all of a popular post's to find one.
alter table applications alter job_id set (n_distinct = 1000), alter applicant_id set (n_distinct = 1000);
`;
