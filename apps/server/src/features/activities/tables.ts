import type { Group } from '@lcs/contracts/api/activities';
import type { Visibility } from '@lcs/contracts/api/content';
import type { Generated } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    /** A group's members are its room's, in `roomMembers`. */
    groups: {
      id: string;
      ownerId: string;
      interest: Group['interest'];
      city: Group['city'];
      name: string;
      description: string;
      /** Kept by a trigger on `roomMembers`. */
      memberCount: Generated<number>;
      clientId: string | null;
      visibility: Generated<Visibility>;
      createdAt: Date;
    };
    events: {
      id: string;
      groupId: string;
      authorId: string;
      title: string;
      startsAt: Date;
      place: string;
      clientId: string | null;
      visibility: Generated<Visibility>;
      createdAt: Date;
    };
  }
}

export const GROUPS = { table: 'groups', author: 'ownerId' } as const;
export const EVENTS = { table: 'events', author: 'authorId' } as const;
