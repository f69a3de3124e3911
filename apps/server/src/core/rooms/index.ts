import type { Context } from '../../context';
import { showGiftsInChats } from './gifts';
import { registerChatRecords } from './records';

export function rooms(context: Context): void {
  registerChatRecords(context);
  showGiftsInChats(context);
}
