export default /* sql */ `
alter table drivers add column located_at timestamptz;
update drivers set located_at = online_until - interval '90 seconds' where is_located;
alter table drivers drop column is_located;
`;
