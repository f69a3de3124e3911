export default /* sql */ `
create table verifications (
  id uuid primary key,
  user_id uuid not null references users,
  national_number text not null,
  document_id uuid not null,
  selfie_id uuid not null,
  status text not null default 'pending',
  reason text,
  created_at timestamptz not null
);
create index on verifications (user_id, id);
create index on verifications (status, id);
create unique index on verifications (user_id) where status <> 'rejected';
create unique index on verifications (national_number) where status = 'verified';
`;
