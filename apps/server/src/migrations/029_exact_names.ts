export default /* sql */ `
-- The staff search lists exact names first, newest first.
create index on users (search_name, id);
`;
