export default /* sql */ `
alter table audit_log add is_read boolean not null default false;
create index on audit_log (created_at, id);

create table audit_subjects (
  user_id uuid not null,
  entry_id uuid not null,
  primary key (user_id, entry_id)
);
create index on audit_subjects (entry_id);
insert into audit_subjects
select users.id, entry_id from users join (
  select id as entry_id, target_id as subject from audit_log
  union select id, details ->> 'userId' from audit_log
  union select a.id, party::text from audit_log a join mistakes m on m.id::text = a.target_id,
    unnest(array[m.sender_id, m.recipient_id]) party
  union select a.id, owner_id::text from audit_log a join projects p on p.id::text = a.target_id
  union select a.id, user_id::text from audit_log a join ambulance_requests r on r.id::text = a.target_id
  union select a.id, author_id::text from audit_log a join moderation_cases c on c.target_id::text = a.target_id
    where a.action like 'moderation.%'
) named on subject = users.id::text;
create trigger append_only before update or delete or truncate on audit_subjects
  for each statement execute function refuse_change();

-- A customer quotes a receipt by its reference.
create index on transactions using hash (ref);
`;
