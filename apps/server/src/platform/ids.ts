import { randomInt } from 'node:crypto';
import { v7 } from 'uuid';

/** Ids rise with time, so `order by id` is oldest first and an id serves as a cursor. */
export function newId(): string {
  return v7();
}

export function randomDigits(length: number): string {
  return String(randomInt(10 ** length)).padStart(length, '0');
}

// No letter here can be misread as a digit when someone reads a reference aloud.
const REFERENCE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

export function randomReference(length: number): string {
  return Array.from(
    { length },
    () => REFERENCE_ALPHABET[randomInt(REFERENCE_ALPHABET.length)],
  ).join('');
}

export function isReference(text: string): boolean {
  return [...text].every((letter) => REFERENCE_ALPHABET.includes(letter));
}
