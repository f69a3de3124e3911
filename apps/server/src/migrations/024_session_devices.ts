export default /* sql */ `
alter table sessions add column device_hash text;
`;
