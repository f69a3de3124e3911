export default /* sql */ `
alter table quran_progress
  add column last_verse text,
  add column verses text[] not null default '{}';

alter table adhkar_states
  add column undone jsonb not null default '{}',
  drop constraint adhkar_states_pkey,
  add primary key (user_id, date);
`;
