export default /* sql */ `
alter table job_posts add client_id uuid;
create unique index on job_posts (owner_id, client_id) where client_id is not null;
alter table listings add client_id uuid;
create unique index on listings (seller_id, client_id) where client_id is not null;
`;
