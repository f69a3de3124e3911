import { hash, verify } from '@node-rs/argon2';
import type { Config } from '../../platform/config';
import { keyedHash } from '../../platform/secrets';

/** OWASP's settings for argon2id, the library's default algorithm. */
export const ARGON2 = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

function pepper(config: Config): Buffer {
  return Buffer.from(keyedHash(config, 'pin', ''));
}

export function hashPin(config: Config, pin: string): Promise<string> {
  return hash(pin, { ...ARGON2, secret: pepper(config) });
}

export function matchesPin(config: Config, pinHash: string, pin: string): Promise<boolean> {
  return verify(pinHash, pin, { secret: pepper(config) });
}

/** Every PIN's hash has a new salt, so any change of PIN voids this with nothing to delete. */
export function pinProofFor(config: Config, sessionId: string, pinHash: string): string {
  return keyedHash(config, 'pin proof', `${sessionId}\n${pinHash}`);
}
