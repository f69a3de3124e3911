import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';
import type { Config } from './config';

/** What outlives a change of `APP_SECRET`. The database holds it only wrapped by that secret. */
export interface Keys {
  /** Behind stored hashes, such as PINs'. */
  hashing: string;
  /** Behind everything that is stored encrypted. */
  data: string;
}

declare module './config' {
  interface Config {
    /** Set as the database is opened. */
    keys?: Keys;
  }
}

const CIPHER = 'aes-256-gcm';
/** Starts everything sealed, and is the format's version. */
const MARK = Buffer.from('LCS1');
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const KEY_BYTES = 32;

function hmac(key: string, purpose: string, value: string): Buffer {
  return createHmac('sha256', key).update(`${purpose}\n${value}`).digest();
}

function keysOf({ keys }: Config): Keys {
  if (!keys) throw new Error('The keys are not known until the database has been opened.');
  return keys;
}

function encrypt(key: Buffer, plain: Uint8Array): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, key, nonce);
  return Buffer.concat([MARK, nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
}

function decrypt(key: Buffer, sealed: Uint8Array): Buffer {
  const bodyAt = MARK.length + NONCE_BYTES;
  const nonce = sealed.subarray(MARK.length, bodyAt);
  const cipher = createDecipheriv(CIPHER, key, nonce, { authTagLength: TAG_BYTES });
  cipher.setAuthTag(sealed.subarray(-TAG_BYTES));
  return Buffer.concat([cipher.update(sealed.subarray(bodyAt, -TAG_BYTES)), cipher.final()]);
}

/** A hash to store, which only this service can make. `purpose` keeps it useless for another use. */
export function keyedHash(config: Config, purpose: string, value: string): string {
  return hmac(keysOf(config).hashing, purpose, value).toString('base64url');
}

/** A hash to hand out as proof. Replacing `APP_SECRET` voids it, so a leaked one forges nothing. */
export function signature(config: Config, purpose: string, value: string): string {
  return hmac(config.secret, purpose, value).toString('base64url');
}

/** Finds a sealed value by equality, without opening it. */
export function blindIndex(config: Config, purpose: string, value: string): string {
  return hmac(keysOf(config).data, `index of ${purpose}`, value).toString('base64url');
}

export function sameHash(expected: string, given: string): boolean {
  const [a, b] = [Buffer.from(expected), Buffer.from(given)];
  return a.length === b.length && timingSafeEqual(a, b);
}

/** Encrypts with the data key. Only the same `purpose` opens it again. */
export function seal(config: Config, purpose: string, plain: Uint8Array): Buffer {
  return encrypt(hmac(keysOf(config).data, 'seal', purpose), plain);
}

/** Throws if the bytes were changed. */
export function unseal(config: Config, purpose: string, sealed: Uint8Array): Buffer {
  return decrypt(hmac(keysOf(config).data, 'seal', purpose), sealed);
}

export function isSealed(bytes: Uint8Array): boolean {
  return MARK.equals(bytes.subarray(0, MARK.length));
}

export function sealText(config: Config, purpose: string, text: string): string {
  return seal(config, purpose, Buffer.from(text)).toString('base64url');
}

export function unsealText(config: Config, purpose: string, sealed: string): string {
  return unseal(config, purpose, Buffer.from(sealed, 'base64url')).toString();
}

export function randomKey(): string {
  return randomBytes(KEY_BYTES).toString('base64url');
}

export function wrapKeys(config: Config, secret = config.secret): string {
  const plain = Buffer.from(JSON.stringify(keysOf(config)));
  return encrypt(hmac(secret, 'keys', ''), plain).toString('base64url');
}

export function unwrapKeys({ secret }: Config, wrapped: string): Keys {
  const plain = decrypt(hmac(secret, 'keys', ''), Buffer.from(wrapped, 'base64url'));
  return JSON.parse(plain.toString()) as Keys;
}
