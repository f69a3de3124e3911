export default /* sql */ `
create table installation (
  only_row boolean primary key default true check (only_row),
  mode text not null,
  secret_check text not null
);

-- Unlogged: losing these in a crash only opens the windows early.
create unlogged table rate_windows (
  key text collate "C" primary key,
  calls int not null,
  ends_at timestamptz not null
);

create table authenticators (
  user_id uuid primary key references users,
  salt text not null,
  last_step bigint not null default 0
);

create table staff_shifts (
  session_id uuid primary key references sessions on delete cascade,
  ends_at timestamptz not null
);
`;
