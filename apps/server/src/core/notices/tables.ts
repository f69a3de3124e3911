import type { Notice } from '@lcs/contracts/api/notices';
import type { AppLink } from '@lcs/contracts/links';
import type { NoticeKind } from '@lcs/contracts/messages/index';
import type { Language } from '@lcs/contracts/messages/phrase';
import type { Generated } from 'kysely';

/**
 * A notice replaces the user's unread one with the same key. The result has this kind and link,
 * the newest `params`, their `count`, and the sum of their `amount`s.
 */
export interface Merging {
  key: string;
  kind: NoticeKind;
  link?: AppLink;
}

declare module '../../platform/database/tables' {
  interface Tables {
    notices: Omit<Notice, 'createdAt' | 'isRead'> & {
      userId: string;
      merging: Merging | null;
      createdAt: Date;
    };
    /** A notice on its way out by SMS or mail. The row goes once it is sent or dropped. */
    alerts: {
      id: string;
      userId: string;
      kind: NoticeKind;
      amount: number | null;
      isOptional: boolean;
      /** Null until it is due, when it becomes a row for each of the user's addresses. */
      address: string | null;
      tries: Generated<number>;
      dueAt: Date;
      createdAt: Date;
    };
    /** A user has none until they first read or choose something. */
    inboxes: {
      userId: string;
      /** Every notice up to this id is read, so marking any number of them is one write. */
      readUpTo: string | null;
      language: Generated<Language>;
      wantsMoneyAlerts: Generated<boolean>;
      moneyAlertsDay: string | null;
      moneyAlertsSent: Generated<number>;
    };
  }
}
