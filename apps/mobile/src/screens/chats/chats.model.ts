import { cityName, labelled, personName } from '@lcs/client/format';
import type { Message, Room } from '@lcs/contracts/api/chats';
import type { Person } from '@lcs/contracts/fields';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import type { TFunction } from 'i18next';
import type { QueuedMessage } from '../../api/chats/outbox';

/** One bubble: a stored message, or one still in the outbox. */
export interface Line extends Pick<Message, 'id' | 'sender' | 'text' | 'image' | 'giftId'> {
  /** Stays the same when a queued message is stored. */
  key: string;
  createdAt: string;
  isMine: boolean;
  isQueued: boolean;
  failure?: string;
  startsDay: boolean;
  /** The first of one person's messages in a row. */
  startsRun: boolean;
}

/** Newest first. A queued message gives way to its stored copy, whichever reply came first. */
export function toLines(history: Message[], queue: QueuedMessage[], me: Person): Line[] {
  const delivered = new Set(history.map(({ clientId }) => clientId));
  const waiting = queue
    .filter(({ clientId }) => !delivered.has(clientId))
    .map(({ clientId, text, photoUri, createdAt, failure }) => ({
      id: clientId,
      clientId,
      sender: me,
      text,
      image: photoUri ? { url: photoUri, thumbnailUrl: photoUri } : null,
      giftId: null,
      createdAt,
      failure,
      isQueued: true,
    }))
    .reverse();
  const all = [...waiting, ...history.map((message) => ({ ...message, isQueued: false }))];
  const days = all.map(({ createdAt }) => libyanDay(new Date(createdAt)));
  return all.map((line, index) => {
    const startsDay = days[index] !== days[index + 1];
    const startsRun = startsDay || all[index + 1]?.sender.id !== line.sender.id;
    const isMine = line.sender.id === me.id;
    return { ...line, key: (isMine && line.clientId) || line.id, isMine, startsDay, startsRun };
  });
}

export function roomTitle(t: TFunction, { other, city, topic, name }: Room): string {
  if (other) return personName(other);
  if (city) return t('chats.cityRoom', { city: cityName(city) });
  return topic ? t(`auth.interests.${topic}`) : (name ?? '');
}

/** Two words, since many first names are compounds such as عبد الرحمن. */
function shortName(person: Person): string {
  return person.name ? person.name.split(/\s+/, 2).join(' ') : personName(person);
}

/** A room's last message or, before that, whatever waits for it in the outbox. */
export function roomPreview(
  t: TFunction,
  { id, type, lastMessage }: Room,
  queue: QueuedMessage[],
  myId: string,
): { text: string; isRefused?: boolean } {
  const inOneLine = (text: string, giftId?: string | null): string =>
    text.replace(/\s+/g, ' ') || t(giftId ? 'chats.gift' : 'chats.photo');

  const unsent = queue.filter(({ roomId }) => roomId === id);
  const waiting = unsent.find(({ failure }) => failure) ?? unsent.at(-1);
  if (waiting) {
    const isRefused = waiting.failure !== undefined;
    const lead = t(isRefused ? 'chats.refused' : 'chats.pending');
    return { text: labelled(lead, inOneLine(waiting.text)), isRefused };
  }
  if (!lastMessage) return { text: t('chats.noMessages') };
  const { sender, text, giftId } = lastMessage;
  const content = inOneLine(text, giftId);
  if (sender.id === myId) return { text: labelled(t('chats.you'), content) };
  return { text: type === 'private' ? content : labelled(shortName(sender), content) };
}
