import { links } from '@lcs/contracts/links';
import type { Context } from '../../context';
import { registerContent } from '../../core/moderation/public';
import { eventText, handleEvents } from './events';
import { groupText, handleGroups } from './groups';
import { EVENTS, GROUPS } from './tables';

export function activities(context: Context): void {
  handleGroups(context);
  handleEvents(context);

  const groups = registerContent(context, {
    targetType: 'group',
    ...GROUPS,
    text: groupText,
    link: (row) => links.activityGroup(row.id),
  });
  const events = registerContent(context, {
    targetType: 'event',
    ...EVENTS,
    text: eventText,
    link: (row) => links.activityGroup(row.groupId),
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
