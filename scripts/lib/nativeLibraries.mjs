import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './shell.mjs';

const APP = join(ROOT, 'apps/mobile');
/** React Native itself, a build tool, and what only a development build links. */
const NOT_LIBRARIES = ['react-native', 'expo-modules-autolinking', 'expo-dev-client'];
const NOT_SHIPPED = /(^|\/)(tests?|androidTest|mocks?|oldarch|paper|build|debug)\//i;

const manifestOf = (folder) => JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));

function sourcesIn(root, folders, ending) {
  return folders
    .map((folder) => join(root, folder))
    .filter((folder) => existsSync(folder))
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true })
        .filter((path) => ending.test(path) && !NOT_SHIPPED.test(path))
        .map((path) => readFileSync(join(folder, path), 'utf8')),
    )
    .join('\n');
}

/** Every package with native code that a release links, with the text of its sources. */
export function nativeLibraries() {
  const found = new Map();
  function visit(from) {
    for (const name of Object.keys(manifestOf(from).dependencies ?? {})) {
      const root = [from, APP, ROOT]
        .map((folder) => join(folder, 'node_modules', name))
        .find((folder) => existsSync(folder));
      const isNative = root && ['android', 'ios'].some((os) => existsSync(join(root, os)));
      if (!isNative || found.has(name) || NOT_LIBRARIES.includes(name)) continue;
      found.set(name, {
        name,
        isExpoModule: existsSync(join(root, 'expo-module.config.json')),
        hasCodegen: 'codegenConfig' in manifestOf(root),
        androidManifest: sourcesIn(root, ['android'], /AndroidManifest\w*\.xml$/),
        gradle: sourcesIn(root, ['android'], /^(build\.gradle(\.kts)?|gradle\.properties)$/),
        podspec: [root, join(root, 'ios')]
          .filter((folder) => existsSync(folder))
          .flatMap((folder) => readdirSync(folder).map((file) => join(folder, file)))
          .filter((path) => path.endsWith('.podspec'))
          .map((path) => readFileSync(path, 'utf8'))
          .join('\n'),
        appleCode: sourcesIn(root, ['ios', 'apple'], /\.(swift|mm?|cpp)$/),
      });
      visit(root);
    }
  }
  visit(APP);
  return [...found.values()];
}
