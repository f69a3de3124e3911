export default /* sql */ `
-- The newest projects are still open, so the primary key would step over all of them.
create index on projects (id) where outcome is not null;
`;
