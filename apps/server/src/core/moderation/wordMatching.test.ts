import { expect, it } from 'vitest';
import { holdsPhrase, stemsOf, wordsOf } from './wordMatching';

it.each([
  ['رشوة', 'طلب رِشْوه', true],
  ['رشوة', 'والرشوة', true],
  ['الرشوة', 'لا للرشوة', true],
  ['رشوة', 'رشــــوة', true],
  ['رشوة', 'رششششوة', true],
  ['رشوة', 'رش\u200Cوة', true],
  ['رشوة', 'ر\u00ADش\u2060وة', true],
  ['مرضى', 'مرضي', true],
  ['ربح مضمون', 'الربح، المضمون!', true],
  ['free money', 'FREE   Money', true],
  ['ربح مضمون', 'ربح غير مضمون', false],
  ['نصب', 'منصب', false],
  ['قر', 'بقر', false],
  ['scam', 'scampi', false],
])('finds %s in %s: %s', (listed, text, isFound) => {
  expect(holdsPhrase(wordsOf(text).map(stemsOf), wordsOf(listed))).toBe(isFound);
});
