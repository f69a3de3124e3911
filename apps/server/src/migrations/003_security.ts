export default /* sql */ `
create table wallets (
  user_id uuid primary key references users,
  pin_hash text,
  wrong_tries int not null default 0,
  frozen_until timestamptz
);
`;
