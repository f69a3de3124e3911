export default /* sql */ `
-- A rate is in parts of ten thousand, and zero for a gift that is not cashable.
create table gifts (
  id uuid primary key,
  name jsonb not null,
  drawing text not null,
  price bigint not null check (price > 0),
  rate int not null check (rate between 0 and 10000),
  is_offered boolean not null default true
);

insert into gifts (id, drawing, price, rate, name) values
  ('00000000-0000-7000-8000-000000000001', 'jasmine', 1000, 0, '{"ar": "ياسمين", "en": "Jasmine"}'),
  ('00000000-0000-7000-8000-000000000002', 'olive', 2000, 0, '{"ar": "غصن زيتون", "en": "Olive branch"}'),
  ('00000000-0000-7000-8000-000000000003', 'tea', 5000, 7000, '{"ar": "شاي باللوز", "en": "Almond tea"}'),
  ('00000000-0000-7000-8000-000000000004', 'palm', 10000, 7000, '{"ar": "نخلة وتمر", "en": "Date palm"}'),
  ('00000000-0000-7000-8000-000000000005', 'lantern', 25000, 7000, '{"ar": "فانوس غدامس", "en": "Ghadames lantern"}'),
  ('00000000-0000-7000-8000-000000000006', 'camel', 50000, 7500, '{"ar": "جمل مهري", "en": "Mehari camel"}'),
  ('00000000-0000-7000-8000-000000000007', 'arch', 100000, 8000, '{"ar": "قوس لبدة", "en": "Leptis arch"}'),
  ('00000000-0000-7000-8000-000000000008', 'castle', 250000, 8000, '{"ar": "السرايا الحمراء", "en": "Red Castle"}');

-- gift_id has no foreign key: gifts are never deleted, and every send would lock the same few rows.
create table gift_sends (
  id uuid primary key,
  gift_id uuid not null,
  from_id uuid not null references users,
  to_id uuid not null references users,
  context text collate "C" not null,
  price bigint not null,
  rate int not null,
  earned bigint not null,
  created_at timestamptz not null
);
create index on gift_sends (from_id, id);
create index on gift_sends (to_id, id);

create table video_earnings (
  context text collate "C" primary key,
  earned bigint not null
);
-- Once for each ledger batch. The batch holds the author's account, so these rows cannot deadlock.
create function add_video_earnings() returns trigger language plpgsql as $$
begin
  insert into video_earnings as total
  select context, sum(earned) from sent where context like 'video:%' group by context
  on conflict (context) do update set earned = total.earned + excluded.earned;
  return null;
end $$;
create trigger add_earnings after insert on gift_sends referencing new table as sent
for each statement execute function add_video_earnings();
`;
