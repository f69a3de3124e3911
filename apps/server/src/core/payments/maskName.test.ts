import { expect, it } from 'vitest';
import { maskName } from './maskName';

it.each([
  ['سلمى الورفلي', 'سلمى الو•••'],
  ['أبو بكر محمد الشريف', 'أبو بكر الش•••'],
  ['نور الدين بن علي', 'نور الدين ع•••'],
  ['عبد الرحمن محمد الزوي', 'عبد الرحمن الز•••'],
  ['سالم عبد الله', 'سالم ع•••'],
  ['هبة الله', 'هبة الله'],
  ['Abd Allah Salem', 'Abd Allah S•••'],
  ['Abd Al Rahman Salem', 'Abd Al Rahman S•••'],
  ['Nour Al Din Ali', 'Nour Al Din A•••'],
  ['Omar Al-Zawi', 'Omar Al-Z•••'],
  ['Omar El Zawi', 'Omar El Z•••'],
  ['Omar  Ben Ali', 'Omar A•••'],
  ['هدى', 'هدى'],
  ['', ''],
])('masks the name %s', (name, masked) => expect(maskName(name)).toBe(masked));
