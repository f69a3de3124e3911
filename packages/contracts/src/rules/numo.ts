import { parseIban } from './iban';
import { DIRHAMS_PER_DINAR, splitAmount } from './money';
import type { Parsed } from './typedInput';

// NUMO is the Central Bank of Libya's QR format: EMVCo fields of a tag, a length and a value.

export interface NumoCode {
  iban: string;
  accountName: string;
  amount?: number;
  reference?: string;
}

const TAG = {
  version: '00',
  use: '01',
  holder: '27',
  addressKind: '28',
  address: '29',
  bank: '30',
  category: '52',
  currency: '53',
  amount: '54',
  country: '58',
  name: '59',
  city: '60',
  extras: '62',
  checksum: '63',
} as const;
const BILL_NUMBER = '01';
const LIBYAN_DINAR = '434';
const NO_CATEGORY = '9999';
const MAX_NAME = 25;
const MAX_CITY = 15;
const CHECKSUM_LENGTH = 4;

// Node, browsers and Hermes all have it, but the contracts take no platform's types.
declare const TextEncoder: new () => { encode: (text: string) => Uint8Array };

/** CRC-16/CCITT-FALSE. */
function checksumOf(text: string): string {
  let crc = 0xffff;
  for (const byte of new TextEncoder().encode(text)) {
    crc ^= byte << 8;
    for (let bit = 0; bit < 8; bit++) crc = ((crc << 1) ^ (crc & 0x8000 ? 0x1021 : 0)) & 0xffff;
  }
  return crc.toString(16).toUpperCase().padStart(CHECKSUM_LENGTH, '0');
}

function field(tag: string, value: string | undefined, maxLength = 99): string {
  const letters = [...(value ?? '')].slice(0, maxLength);
  return letters.length
    ? `${tag}${String(letters.length).padStart(2, '0')}${letters.join('')}`
    : '';
}

function fieldsOf(payload: string): Map<string, string> {
  const letters = [...payload];
  const fields = new Map<string, string>();
  for (let at = 0; at < letters.length;) {
    const [, tag, length] = /^(\d\d)(\d\d)$/.exec(letters.slice(at, at + 4).join('')) ?? [];
    if (!tag) break;
    const end = at + 4 + Number(length);
    fields.set(tag, letters.slice(at + 4, end).join(''));
    at = end;
  }
  return fields;
}

export function writeNumo(
  { iban, accountName, amount, reference }: NumoCode,
  city: string,
): string {
  const { dinars, dirhams } = splitAmount(amount ?? 0);
  const payload = [
    field(TAG.version, '01'),
    field(TAG.use, amount ? '12' : '11'),
    field(TAG.holder, accountName),
    field(TAG.addressKind, 'IBAN'),
    field(TAG.address, iban),
    field(TAG.bank, iban.slice(4, 7)),
    field(TAG.category, NO_CATEGORY),
    field(TAG.currency, LIBYAN_DINAR),
    field(TAG.amount, amount ? `${dinars}.${String(dirhams).padStart(3, '0')}` : undefined),
    field(TAG.country, 'LY'),
    field(TAG.name, accountName, MAX_NAME),
    field(TAG.city, city, MAX_CITY),
    field(TAG.extras, field(BILL_NUMBER, reference)),
    `${TAG.checksum}0${CHECKSUM_LENGTH}`,
  ].join('');
  return payload + checksumOf(payload);
}

function amountOf(text = ''): number | undefined {
  const [, whole, fraction = ''] = /^(\d{1,9})(?:\.(\d{0,3}))?$/.exec(text) ?? [];
  return Number(whole) * DIRHAMS_PER_DINAR + Number(fraction.padEnd(3, '0')) || undefined;
}

/** The IBAN names the bank, so the bank's own field is passed over, whether nested or plain. */
export function readNumo(scanned: string): Parsed<NumoCode, 'numo_unreadable' | 'numo_alias'> {
  const payload = scanned.trim();
  const fields = fieldsOf(payload);
  const checksum = checksumOf(payload.slice(0, -CHECKSUM_LENGTH));
  if (fields.get(TAG.checksum)?.toUpperCase() !== checksum)
    return { ok: false, cause: 'numo_unreadable' };
  if (fields.get(TAG.addressKind)?.toLowerCase() === 'alias')
    return { ok: false, cause: 'numo_alias' };
  const iban = parseIban(fields.get(TAG.address) ?? '');
  if (!iban.ok) return { ok: false, cause: 'numo_unreadable' };
  const isInDinars = fields.get(TAG.currency) === LIBYAN_DINAR;
  const value = {
    iban: iban.value,
    accountName: fields.get(TAG.holder) ?? fields.get(TAG.name) ?? '',
    amount: isInDinars ? amountOf(fields.get(TAG.amount)) : undefined,
    reference: fieldsOf(fields.get(TAG.extras) ?? '').get(BILL_NUMBER),
  };
  return { ok: true, value };
}
