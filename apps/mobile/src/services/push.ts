import { onEvent } from '@lcs/client/socket';
import { noticeArrived, type Notice } from '@lcs/contracts/api/notices';
import { reminders, type TimeOfDay } from './reminders';

export interface PushService {
  /** Asks to show notifications, and says whether the user agreed. */
  register(): Promise<boolean>;
  /** Returns a function that stops listening. */
  onMessage(listener: (notice: Notice) => void): () => void;
  /** Repeats daily. Scheduling the same id again replaces the earlier reminder. */
  scheduleLocal(time: TimeOfDay, text: string, id?: string): Promise<void>;
  cancelLocal(id: string): Promise<void>;
  /** Gives the id of each reminder that is tapped. Returns a function that stops listening. */
  onLocalTapped(listener: (id: string) => void): () => void;
}

/** No vendor: notices arrive over the app's own socket, and reminders are the phone's. */
export const push: PushService = {
  register: () => reminders.allow(),
  onMessage: (listener) => onEvent(noticeArrived, listener),
  scheduleLocal: (time, text, id = text) => reminders.schedule(id, time, text),
  cancelLocal: (id) => reminders.cancel(id),
  onLocalTapped: (listener) => reminders.onTapped(listener),
};
