import { expect, it } from 'vitest';
import { isFoundBy, searchText } from './search';

it.each([
  ['المحاسب', 'مطلوب محاسب في شركة'],
  ['شرکة', 'مطلوب محاسب في شركة'],
  ['محاسب،', 'مطلوب محاسب في شركة'],
  ['محاسبين الشركات', 'مطلوب محاسب في شركة'],
  ['مهندسون', 'فرص للمهندسين'],
  ['سيارة', 'معرض السيارات'],
  ['الحج', 'رحلة حج'],
  ['ابوبكر', 'أبو بكر محمد'],
  ['أبو بكر', 'ابوبكر محمد'],
  ['عبدالله', 'عبد الله سالم'],
  ['نورالدين', 'نور الدين بن علي'],
  ['wifi', 'Wi-Fi router'],
  ['Al-Zawi', 'Omar Al Zawi'],
  ['phones', 'Used phone'],
  ['boxes', 'One box'],
  ['battery', 'Car batteries'],
  ['batteries', 'Car battery'],
  ['"sofa"', 'Sofa, three seats'],
])('%s finds %s', (typed, text) => {
  expect(isFoundBy(typed, text)).toBe(true);
});

it.each([
  ['حسين', 'حسن'],
  ['مدرسة', 'مدرس رياضيات'],
  ['الله', 'لها'],
  ['glass', 'Glasgow'],
  ['bus', 'Butter'],
])('%s does not find %s', (typed, text) => {
  expect(isFoundBy(typed, text)).toBe(false);
});

it('stores a plain name as it is, so that an exact name still compares equal', () => {
  expect(searchText('  أحمد   الشريف ')).toBe('احمد الشريف');
});
