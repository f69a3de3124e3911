import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Config } from './config';

/** A hash that only this server can make. `purpose` keeps one use's hashes useless for another. */
export function keyedHash(config: Config, purpose: string, value: string): string {
  return createHmac('sha256', config.secret).update(`${purpose}\n${value}`).digest('base64url');
}

export function sameHash(expected: string, given: string): boolean {
  const [a, b] = [Buffer.from(expected), Buffer.from(given)];
  return a.length === b.length && timingSafeEqual(a, b);
}
