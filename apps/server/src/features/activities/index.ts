import type { Context } from '../../context';
import { handleEvents, registerEvents } from './events';
import { handleGroups, registerGroups, tellGroupIsGone } from './groups';
import { handleMembers } from './members';

export function activities(context: Context): void {
  const groups = registerGroups(context);
  const events = registerEvents(context, groups);
  handleGroups(context, groups);
  handleMembers(context, groups);
  handleEvents(context, events);

  context.personalData.push(
    {
      section: 'groups',
      tables: { groups: 'erased', removedMembers: 'erased' },
      export: (db, userId) => ({
        founded: groups.data.export(db, userId),
        joined: db
          .selectFrom('roomMembers')
          .innerJoin('groups', 'groups.id', 'roomId')
          .select(['groups.id', 'name'])
          .where('userId', '=', userId),
        going: db
          .selectFrom('eventGuests')
          .innerJoin('events', 'events.id', 'eventId')
          .select(['events.id', 'title', 'startsAt'])
          .where('userId', '=', userId),
      }),
      async hide(trx, userId) {
        const founded = trx.selectFrom('groups').selectAll().where('ownerId', '=', userId);
        for (const group of await founded.execute()) await tellGroupIsGone(context, trx, group);
        await groups.data.hide(trx, userId);
      },
      async erase(trx, userId) {
        await trx.deleteFrom('removedMembers').where('userId', '=', userId).execute();
        await groups.data.erase(trx, userId);
      },
    },
    {
      section: 'events',
      tables: { events: 'erased', eventGuests: 'erased' },
      export: events.data.export,
      async hide(trx, userId) {
        await trx.deleteFrom('eventGuests').where('userId', '=', userId).execute();
        await events.data.hide(trx, userId);
      },
      erase: events.data.erase,
    },
  );
}
