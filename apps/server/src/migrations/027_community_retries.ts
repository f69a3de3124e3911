export default /* sql */ `
alter table polls add client_id uuid;
create unique index on polls (author_id, client_id) where client_id is not null;
alter table answers add client_id uuid;
create unique index on answers (author_id, client_id) where client_id is not null;
alter table groups add client_id uuid;
create unique index on groups (owner_id, client_id) where client_id is not null;
alter table events add client_id uuid;
create unique index on events (author_id, client_id) where client_id is not null;
`;
