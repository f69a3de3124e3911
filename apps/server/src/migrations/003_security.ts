export default /* sql */ `
create table wallets (
  user_id uuid primary key references users,
  pin_hash text,
  wrong_tries int not null default 0,
  pin_freezes int not null default 0,
  frozen_until timestamptz,
  frozen_by_session_id uuid,
  reset_pin_hash text,
  reset_held_until timestamptz,
  is_frozen_by_owner boolean not null default false,
  staff_freeze_reason text,
  check ((reset_pin_hash is null) = (reset_held_until is null))
);
create index on wallets (reset_held_until) where reset_held_until is not null;
`;
