import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { savedStore } from '../../storage/savedStore';

export type Words = Partial<Record<'address' | 'note', string>>;

interface Draft {
  typed: Words;
  typedAt: number;
  /** What the request `requestId` has been given. It never goes with another. */
  sent: Words;
  requestId?: string;
}

const FIELDS = ['address', 'note'] as const;
const BLANK: Draft = { typed: {}, typedAt: 0, sent: {} };
/** Unsent words older than this were about another emergency. */
const KEPT_MS = 30 * MINUTE_MS;

/** The address and note live outside the screen, so whatever sends the call takes them along. */
export const useWords = savedStore<Draft>('user', 'sosWords', BLANK);

export function typeWords(words: Words): void {
  useWords.setState(({ typed }) => ({ typed: { ...typed, ...words }, typedAt: Date.now() }));
}

export function unsentWords({ typed, sent }: Draft = useWords.getState()): Words {
  const fresh = FIELDS.filter((name) => typed[name]?.trim() && typed[name] !== sent[name]);
  return Object.fromEntries(fresh.map((name) => [name, typed[name]]));
}

/** Drops the words of any request but this one, which is the one now awaited. */
export function keepWordsOf(requestId: string | undefined): void {
  if (useWords.getState().requestId !== requestId)
    useWords.setState({ typed: unsentWords(), sent: {}, requestId });
}

export function markSent(requestId: string, words: Words): void {
  keepWordsOf(requestId);
  useWords.setState(({ sent }) => ({ sent: { ...sent, ...words } }));
}

export function forgetWords(): void {
  useWords.setState(BLANK, true);
}

export function forgetOldWords(): void {
  if (Date.now() - useWords.getState().typedAt > KEPT_MS) forgetWords();
}
