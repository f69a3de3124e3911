export default /* sql */ `
-- An index entry holds about 2,700 bytes.
update videos set search = left(search, 600) where octet_length(search) > 2400;
-- A search for common words reads thousands of captions in feed order, and need not visit their rows.
drop index videos_live_id_idx;
create index on videos (live_id) include (id, author_id, search) where is_listed;
`;
