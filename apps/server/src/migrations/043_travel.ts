export default /* sql */ `
alter table drivers add column located_at timestamptz;
update drivers set located_at = online_until - interval '90 seconds' where is_located;
alter table drivers drop column is_located;

alter table drivers add column session_id uuid;
update drivers d set session_id =
  (select id from sessions where user_id = d.user_id order by last_seen_at desc limit 1);
alter table trips add column note text not null default '', add column vehicle jsonb;
update trips t set vehicle = jsonb_build_object('plate', d.plate, 'vehicleType', d.vehicle_type)
  from drivers d where d.user_id = t.driver_id;
update trips set
  pickup = jsonb_build_object(
    'lat', round((pickup ->> 'lat')::float8 * 200) / 200, 'lng', round((pickup ->> 'lng')::float8 * 200) / 200),
  dropoff = jsonb_build_object(
    'lat', round((dropoff ->> 'lat')::float8 * 200) / 200, 'lng', round((dropoff ->> 'lng')::float8 * 200) / 200)
  where rider_id in (select user_id from deletions);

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
