import { createHash } from 'node:crypto';
import { SHORTEST_COPIED_TEXT } from '@lcs/contracts/rules/moderation';
import { wordsOf } from '../wordMatching';

export function digestOf(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** The same for texts that differ only in spelling, spacing, punctuation or emoji. */
export function textKeyOf(text: string): string | null {
  const letters = wordsOf(text).join('');
  return letters.length < SHORTEST_COPIED_TEXT ? null : digestOf(letters);
}
