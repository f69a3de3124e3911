import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './shell.mjs';
import { whenChanged } from './stamps.mjs';

const manifestOf = (folder) => JSON.parse(readFileSync(join(ROOT, folder, 'package.json'), 'utf8'));
const { bin, dependencies } = manifestOf('.');
const serverDependencies = manifestOf('apps/server').dependencies;

/** Bundles the server into the one file that is the `lcs` command. */
export async function buildCommand(outfile = join(ROOT, bin.lcs)) {
  const { build } = await import('esbuild');
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['apps/server/src/cli/main.ts'],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    charset: 'utf8',
    // These carry native code, wasm or static files, so npm installs them beside the command.
    // The package's other dependencies are sharp's, which it names only to fix their versions.
    external: Object.keys(dependencies).filter((name) => name in serverDependencies),
    banner: {
      // The CommonJS packages in the bundle still `require` Node's own modules.
      js: `#!/usr/bin/env node
import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);`,
    },
    logLevel: 'warning',
  });
}

// In a folder of its own, where it finds no web app unless it is given one.
const LOCAL_FOLDER = 'dist/server';
export const LOCAL_COMMAND = join(ROOT, LOCAL_FOLDER, 'lcs.mjs');

/** The command for `npm start` and the tests. It starts in half the time that the sources take. */
export async function buildLocalCommand() {
  await whenChanged(['package-lock.json', 'packages', 'apps/server'], LOCAL_FOLDER, () =>
    buildCommand(LOCAL_COMMAND),
  );
  return LOCAL_COMMAND;
}
