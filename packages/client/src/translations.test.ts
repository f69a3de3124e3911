import { describe, expect, it } from 'vitest';
import { STRINGS as CONSOLE } from '../../../apps/console/src/i18n/index';
import { STRINGS as APP } from '../../../apps/mobile/src/i18n/index';
import { CAUSES, NOTICES, REFUSALS } from '../../contracts/src/messages/index';
import { TRANSACTION_NAMES } from '../../contracts/src/messages/transactions';

const PLACEHOLDER = /\{\{(.+?)\}\}/g;
const FORMS = { ar: ['few', 'many', 'one', 'other', 'two', 'zero'], en: ['one', 'other'] };
/** Names a language in its own letters. */
const SWAPPED = 'shell.otherLanguage';

function phrasesIn(tree, path = []) {
  if (typeof tree !== 'object' || 'ar' in tree || 'en' in tree)
    return [{ key: path.join('.'), ar: tree.ar, en: tree.en }];
  return Object.entries(tree).flatMap(([name, node]) => phrasesIn(node, [...path, name]));
}

const textsOf = (text) => (typeof text === 'object' ? Object.values(text) : [text]);
const wordsOf = (text) => text.replace(PLACEHOLDER, '');
const count = (text, letters) => text.match(letters)?.length ?? 0;
// A value that comes in both languages, such as a gift's name, ends in `Ar` or `En`.
const placeholdersOf = (text) =>
  [
    ...new Set([...text.matchAll(PLACEHOLDER)].map(([, name]) => name.replace(/(Ar|En)$/, ''))),
  ].sort();

describe.each([
  ['the app', APP],
  ['the console', CONSOLE],
  ['the server', { REFUSALS, CAUSES, NOTICES, TRANSACTION_NAMES }],
])('every text of %s', (_name, tree) => {
  const phrases = phrasesIn(tree);
  const failing = (holds) => phrases.filter((phrase) => !holds(phrase));

  it('is there in both languages', () => {
    expect(phrases.length).toBeGreaterThan(100);
    expect(
      failing(
        ({ ar, en }) =>
          typeof ar === typeof en && [ar, en].flatMap(textsOf).every((text) => text?.trim()),
      ),
    ).toEqual([]);
  });

  it('has all six Arabic plural forms if it counts', () => {
    const hasForms = (phrase, language) =>
      String(Object.keys(phrase[language]).sort()) === String(FORMS[language]);
    expect(
      failing(
        (phrase) =>
          typeof phrase.en === 'string' || (hasForms(phrase, 'ar') && hasForms(phrase, 'en')),
      ),
    ).toEqual([]);
  });

  it('fills in the same values in both languages', () => {
    expect(
      failing(({ ar, en }) => {
        if (typeof en === 'string')
          return String(placeholdersOf(ar)) === String(placeholdersOf(en));
        // The forms for none, one and two may say their number in words.
        const all = placeholdersOf(en.other);
        return (
          [ar.few, ar.many, ar.other].every(
            (text) => String(placeholdersOf(text)) === String(all),
          ) &&
          [ar.zero, ar.one, ar.two, en.one]
            .flatMap(placeholdersOf)
            .every((name) => all.includes(name))
        );
      }),
    ).toEqual([]);
  });

  it('is Arabic in Arabic, with Latin digits, and English in English', () => {
    expect(
      failing(({ key, ar, en }) => {
        const [arabic, english] = [ar, en].map((text) => textsOf(text).map(wordsOf));
        const hasWords = /[a-z]{2}/.test(english.join(' '));
        // Latin letters are left for names, which mostly start with a capital.
        const isArabic = (text) =>
          count(text, /\p{Script=Arabic}+/gu) > count(text, /(?<![\w.@])[a-z]+/g);
        return (
          key === SWAPPED ||
          (arabic.every((text) => (!hasWords || isArabic(text)) && !/[٠-٩]/.test(text)) &&
            english.every((text) => !/\p{Script=Arabic}/u.test(text)))
        );
      }),
    ).toEqual([]);
  });
});
