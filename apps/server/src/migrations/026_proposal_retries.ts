export default /* sql */ `
alter table projects add client_id uuid;
create unique index on projects (owner_id, client_id) where client_id is not null;
`;
