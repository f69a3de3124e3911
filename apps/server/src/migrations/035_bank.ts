export default /* sql */ `
alter table accounts drop constraint never_negative,
  add constraint never_negative check (balance >= 0 or id like 'bank%');
`;
