export default /* sql */ `
alter table users add photo_url text;
`;
