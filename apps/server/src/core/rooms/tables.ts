import type { Room } from '@lcs/contracts/api/chats';
import type { Visibility } from '@lcs/contracts/api/content';
import type { Generated } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    rooms: {
      id: string;
      type: Room['type'];
      city: Room['city'];
      topic: Room['topic'];
      name: string | null;
      /** A private chat's two user ids, sorted, so that a pair has one room. */
      pair: string | null;
      /** False while the room's group is hidden or removed. */
      isOpen: Generated<boolean>;
      /** Orders the inbox. Null keeps a private chat out of it until someone writes. */
      activityId: string | null;
    };
    /** In a public room, a row only remembers how far its user has read, and whether they wrote. */
    roomMembers: {
      roomId: string;
      userId: string;
      lastReadId: string;
      hasWritten: Generated<boolean>;
    };
    messages: {
      id: string;
      roomId: string;
      senderId: string;
      clientId: string | null;
      text: string;
      mediaId: string | null;
      giftId: string | null;
      /** The row stays, so that a late resend does not bring the message back. */
      isTakenBack: Generated<boolean>;
      visibility: Generated<Visibility>;
      createdAt: Date;
    };
  }
}
