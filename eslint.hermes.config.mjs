const ITERATOR_HELPERS = 'map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray';

/** What Node and browsers have, and Hermes on the phones does not. */
const MISSING_STATICS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  globalThis: ['crypto'],
};
const MISSING_METHODS = {
  toSorted: 'Use [...list].sort().',
  throwIfAborted: 'Check signal.aborted.',
  isSubsetOf: 'Use every().',
  isSupersetOf: 'Use every().',
  isDisjointFrom: 'Use some().',
  symmetricDifference: 'Use filter().',
};

const lacking = (advice = '') => `The phones' engine lacks this. ${advice}`.trim();

/** Refuses those built-ins in all code that a phone runs. */
export const hermesLimits = [
  {
    files: ['apps/mobile/{index.ts,src/**/*.{ts,tsx}}', 'packages/*/src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', '**/*.web.*', 'apps/mobile/src/testing/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: lacking('Use expo-crypto.') },
        { name: 'Iterator', message: lacking() },
      ],
      'no-restricted-properties': [
        'error',
        ...Object.entries(MISSING_STATICS).flatMap(([object, names]) =>
          names.map((property) => ({ object, property, message: lacking() })),
        ),
        ...Object.entries(MISSING_METHODS).map(([property, advice]) => ({
          property,
          message: lacking(advice),
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `CallExpression[callee.property.name=/^(${ITERATOR_HELPERS})$/][callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([callee.object.callee.object.name='Object'])`,
          message: lacking('Spread the iterator into an array first.'),
        },
        {
          selector: `Literal[regex.flags=/v/], :matches(NewExpression, CallExpression)[callee.name='RegExp'][arguments.1.value=/v/]`,
          message: lacking('Use the u flag.'),
        },
      ],
    },
  },
];
