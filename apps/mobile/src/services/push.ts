import { i18n } from '@lcs/client/language';
import { onEvent } from '@lcs/client/socket';
import { noticeArrived, type Notice } from '@lcs/contracts/api/notices';
import type { AppLink } from '@lcs/contracts/links';
import { notifications, type Tap, type TimeOfDay } from './notifications';

export const NEWS_KINDS = ['notice', 'message', 'ride'] as const;
export type NewsKind = (typeof NEWS_KINDS)[number];

export interface PushService {
  /** Asks to show notifications, and says whether the user agreed. */
  register(): Promise<boolean>;
  /** Returns a function that stops listening. */
  onMessage(listener: (notice: Notice) => void): () => void;
  /** Repeats daily. Scheduling the same id again replaces the earlier reminder. */
  scheduleLocal(time: TimeOfDay, text: string, id?: string): Promise<void>;
  cancelLocal(id: string): Promise<void>;
  /** Says that there is news, and nothing of what it is. The latest of each kind stays. */
  raiseLocal(kind: NewsKind, link: AppLink): Promise<void>;
  dismissLocal(kind: NewsKind): Promise<void>;
  /** Tells of each notification that is tapped. Returns a function that stops listening. */
  onLocalTapped(listener: (tap: Tap) => void): () => void;
}

/** No vendor: news arrives over the app's own socket, and notifications are the phone's. */
export const push: PushService = {
  register: () => notifications.allow(),
  onMessage: (listener) => onEvent(noticeArrived, listener),
  scheduleLocal: (time, text, id = text) => notifications.schedule(id, time, text),
  cancelLocal: (id) => notifications.cancel(id),
  raiseLocal: (kind, link) => notifications.raise(kind, i18n.t(`device.news.${kind}`), link),
  dismissLocal: (kind) => notifications.dismiss(kind),
  onLocalTapped: (listener) => notifications.onTapped(listener),
};
