import { expect, it } from 'vitest';
import { bankRefKey } from './funding';
import { readNumo, writeNumo } from './numo';

const code = {
  iban: 'LY83002048000020100120361',
  accountName: 'Example',
  amount: 250_500,
  reference: 'K7M2Q9XD',
};
const PAYLOAD =
  '0002010102122707Example2804IBAN2925LY8300204800002010012036130030025204999953034345407250.5005802LY5907Example6007Tripoli62120108K7M2Q9XD630422CF';

it('writes and reads a code with an amount and a reference', () => {
  expect(writeNumo(code, 'Tripoli')).toBe(PAYLOAD);
  expect(readNumo(`${PAYLOAD}\n`)).toEqual({ ok: true, value: code });
});

it('keeps an Arabic name, and leaves out an amount that is not given', () => {
  const plain = { iban: code.iban, accountName: 'شركة خدمات المواطن الليبي للتقنية' };
  expect(writeNumo(plain, 'Tripoli')).toMatch(/^000201010211/);
  expect(readNumo(writeNumo(plain, 'Tripoli'))).toEqual({ ok: true, value: plain });
});

it('reads a nested bank field, and names an alias or damage', () => {
  expect(readNumo('2925LY830020480000201001203613007000300263045510')).toMatchObject({
    value: { iban: code.iban },
  });
  expect(readNumo('2805Alias2903abc63044DF3')).toEqual({ ok: false, cause: 'numo_alias' });
  for (const text of [PAYLOAD.replace('250.500', '950.500'), 'https://example.test', ''])
    expect(readNumo(text)).toEqual({ ok: false, cause: 'numo_unreadable' });
});

it('gives a bank reference one key, however it is punctuated', () => {
  expect(['FT-2002', 'ft 2002', 'FT/٢٠٠٢.'].map(bankRefKey)).toEqual(Array(3).fill('FT2002'));
  expect(['000123', '0A1', '---'].map(bankRefKey)).toEqual(['123', '0A1', '']);
});
