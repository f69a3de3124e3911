import { noticeArrived, type Notice } from '@lcs/contracts/api/notices';
import type { AppLink } from '@lcs/contracts/links';
import type { NoticeKind } from '@lcs/contracts/messages/index';
import { omit } from 'es-toolkit';
import type { Context } from '../../context';
import type { Db } from '../../platform/database/tables';
import { applyEffects, newRow, type Effect } from '../../platform/effects';
import { newId } from '../../platform/ids';
import { toUser } from '../../platform/realtime/frames';
import { alertEffects } from './alerts/queue';
import type { Merging } from './tables';

export interface NoticeDraft {
  userId: string;
  kind: NoticeKind;
  /** Fills the notice's text. With `name`, add that person's `personId` so deletion can find it. */
  params?: Notice['params'];
  link?: AppLink;
  merge?: Merging;
}

/** A stored notice, its live event and any SMS or mail that its kind calls for, for a posting's `effects`. */
export function noticeEffects(
  { userId, kind, params = {}, link, merge }: NoticeDraft,
  createdAt: Date,
): Effect[] {
  const notice = { id: newId(), kind, params, link: link ?? null, createdAt };
  return [
    newRow('notices', { ...notice, userId, merging: merge ?? null }),
    // The id would lead to a profile, behind a name that may be masked.
    toUser(userId, noticeArrived, { ...notice, params: omit(params, ['personId']), isRead: false }),
    ...alertEffects({ userId, kind, amount: params.amount }, createdAt),
  ];
}

export function notify({ bus, clock }: Context, db: Db, ...drafts: NoticeDraft[]): Promise<void> {
  return applyEffects(
    bus,
    db,
    drafts.flatMap((draft) => noticeEffects(draft, clock.now())),
  );
}
