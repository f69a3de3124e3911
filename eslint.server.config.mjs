import boundaries from 'eslint-plugin-boundaries';

const SOURCE = 'apps/server/src';
/** Lowest first. Each may enter those before it. */
const CORE = ['notices', 'identity', 'media', 'moderation', 'payments', 'oversight', 'rooms'];

const layer = (type) => ({ element: { type } });
const core = (name) => ({ element: { type: 'core', captured: { name } } });
const doorOf = (names) => ({
  element: { type: 'core', captured: { name: names }, fileInternalPath: 'public.ts' },
});

/** The server's layers, as docs/architecture.md draws them. */
export const serverBoundaries = [
  {
    files: [`${SOURCE}/{platform,ledger,core/*,features/*}/**/*.ts`],
    ignores: ['**/*.test.ts'],
    plugins: { boundaries },
    settings: {
      'boundaries/elements': [
        { type: 'platform', pattern: `${SOURCE}/platform` },
        { type: 'ledger', pattern: `${SOURCE}/ledger` },
        { type: 'core', pattern: `${SOURCE}/core/*`, capture: ['name'] },
        { type: 'feature', pattern: `${SOURCE}/features/*` },
        { type: 'migrations', pattern: `${SOURCE}/migrations` },
        { type: 'assembly', pattern: SOURCE },
      ].map((element) => ({ ...element, partialMatch: false })),
    },
    rules: {
      'boundaries/dependencies': [
        'error',
        {
          default: 'disallow',
          message: 'Imports run down the layers, and enter a core module by its public.ts.',
          policies: [
            { from: layer('platform'), allow: { to: layer('migrations') } },
            { from: layer(['ledger', 'core', 'feature']), allow: { to: layer('platform') } },
            { from: layer(['core', 'feature']), allow: { to: layer('ledger') } },
            {
              from: layer(['core', 'feature']),
              allow: { to: { element: { type: 'assembly', fileInternalPath: 'context.ts' } } },
            },
            ...CORE.slice(1).map((name, below) => ({
              from: core(name),
              allow: { to: doorOf(CORE.slice(0, below + 1)) },
            })),
            { from: layer('feature'), allow: { to: doorOf(CORE) } },
          ],
        },
      ],
    },
  },
];
