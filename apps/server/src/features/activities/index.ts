import type { Context } from '../../context';
import { registerContent } from '../content/content';
import { eventText, handleEvents } from './events';
import { groupText, handleGroups } from './groups';

export function activities(context: Context): void {
  handleGroups(context);
  handleEvents(context);

  const groups = registerContent(context, {
    targetType: 'group',
    table: 'groups',
    author: 'ownerId',
    text: groupText,
    link: (row) => `/activities/${row.id}`,
  });
  const events = registerContent(context, {
    targetType: 'event',
    table: 'events',
    author: 'authorId',
    text: eventText,
    link: (row) => `/activities/${row.groupId}`,
  });

  context.personalData.push(
    {
      section: 'groups',
      tables: { groups: 'erased' },
      ...groups,
      export: async (db, userId) => ({
        founded: await groups.export(db, userId),
        joined: await db
          .selectFrom('roomMembers')
          .innerJoin('groups', 'groups.id', 'roomId')
          .select(['groups.id', 'name'])
          .where('userId', '=', userId)
          .execute(),
      }),
    },
    { section: 'events', tables: { events: 'erased' }, ...events },
  );
}
