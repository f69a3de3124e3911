import type { Group } from '@lcs/contracts/api/activities';
import type { Generated } from 'kysely';
import type { DraftColumns } from '../../core/moderation/public';

declare module '../../platform/database/tables' {
  interface Tables {
    /** A group's members are its room's, in `roomMembers`. */
    groups: DraftColumns &
      Pick<Group, 'interest' | 'city' | 'name' | 'description'> & {
        ownerId: string;
        /** Kept by a trigger on `roomMembers`. */
        memberCount: Generated<number>;
      };
    /** They cannot join again until the founder lets them. */
    removedMembers: { groupId: string; userId: string };
    events: DraftColumns & {
      groupId: string;
      authorId: string;
      title: string;
      startsAt: Date;
      place: string;
    };
    /** A row goes with its user's membership of the group. */
    eventGuests: { eventId: string; groupId: string; userId: string };
  }
}
