export default /* sql */ `
create table payment_pause (
  is_only_row boolean primary key default true check (is_only_row),
  message jsonb not null
);
`;
