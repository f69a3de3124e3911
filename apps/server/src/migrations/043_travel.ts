export default /* sql */ `
alter table drivers add column located_at timestamptz;
update drivers set located_at = online_until - interval '90 seconds' where is_located;
alter table drivers drop column is_located;

alter table ambulance_requests
  add column accuracy_m float8,
  add column phone text,
  add column locked_session_id uuid,
  add column called_again_at timestamptz,
  add column ended_from text,
  add column ended_at timestamptz,
  add column is_on_board boolean not null default false;
update ambulance_requests r set is_on_board = true, phone = u.phone
  from users u where u.id = r.user_id and r.status in ('sent', 'dispatched', 'arrived');
drop index ambulance_requests_id_idx, ambulance_requests_user_id_idx;
create index on ambulance_requests (id) where is_on_board;
create index on ambulance_requests (user_id) where is_on_board;
`;
