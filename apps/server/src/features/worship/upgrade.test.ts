import { PGlite } from '@electric-sql/pglite';
import { expect, it, onTestFinished } from 'vitest';
import released from '../../migrations/020_worship';
import verseBookmarks from '../../migrations/044_verse_bookmarks';

it('keeps the page bookmarks and counts that the first release stored', async () => {
  const db = new PGlite();
  onTestFinished(() => db.close());
  await db.exec(`
    create table users as select gen_random_uuid() as id;
    alter table users add primary key (id);
    ${released}
    insert into quran_progress select id, 440, now(), '{2,440}' from users;
    insert into adhkar_states select id, '2027-03-01', '{"morning-kursi": 1}' from users;
    ${verseBookmarks}
  `);
  const { rows } = await db.query('select * from quran_progress natural join adhkar_states');
  expect(rows).toMatchObject([
    { last_page: 440, bookmarks: [2, 440], verses: [], counts: { 'morning-kursi': 1 }, undone: {} },
  ]);
});
