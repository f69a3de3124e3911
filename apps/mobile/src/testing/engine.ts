// Takes away what Node has and the phones' engine may not, so that leaning on it fails a test.
const MISSING = [
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  ],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [Set.prototype, ['union', 'intersection', 'difference']],
  [globalThis, ['crypto']],
];

for (const [owner, names] of MISSING) for (const name of names) delete owner[name];

// axios recognises a form by the class that was global when it loaded.
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
