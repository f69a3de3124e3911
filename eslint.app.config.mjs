import boundaries from 'eslint-plugin-boundaries';

const SOURCE = 'apps/mobile/src';
const SHARED_FOLDERS = 'api,components,config,context,hooks,i18n,services,storage,theme,utils';

/** The phone app's import rules: `navigation` over `screens` over every shared folder. */
export const appBoundaries = [
  {
    files: [`${SOURCE}/**/*.{ts,tsx}`],
    ignores: ['**/*.test.*', `${SOURCE}/testing/**`],
    plugins: { boundaries },
    settings: {
      'boundaries/root-path': import.meta.dirname,
      'boundaries/elements': [
        { type: 'navigation', pattern: `${SOURCE}/navigation` },
        { type: 'section', pattern: `${SOURCE}/screens/*`, capture: ['name'] },
        { type: 'shared', pattern: `${SOURCE}/{${SHARED_FOLDERS}}` },
      ],
    },
    rules: {
      'boundaries/dependencies': [
        'error',
        {
          default: 'disallow',
          message:
            'Imports run from navigation to screens to the shared folders, and no section imports another. Move a shared piece to components, hooks or utils.',
          policies: [
            { allow: { to: { element: { type: 'shared' } } } },
            {
              from: { element: { type: 'navigation' } },
              allow: { to: { element: { type: 'section' } } },
            },
            {
              from: { element: { type: 'section', captured: { name: '{home,settings}' } } },
              allow: { to: { element: { type: 'section', fileInternalPath: 'public.ts' } } },
            },
          ],
        },
      ],
    },
  },
];
