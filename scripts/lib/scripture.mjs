import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { toAdhkar } from './adhkar.mjs';
import { toMushaf } from './quran.mjs';
import { ROOT } from './shell.mjs';

const DOWNLOAD_TIMEOUT_MS = 60_000;

const PINNED = {
  address:
    'https://raw.githubusercontent.com/thetruetruth/quran-data-kfgqpc/281dbbe8eed1370daa5a023b6cd81655cbfd6473/qaloon',
  text: {
    path: 'data/QaloonData_v10.json',
    sha256: '18465c40ebeec40a92eb98745c9b89796ac6e31f6e93988883dfb6602faaea95',
  },
  font: {
    path: 'font/qaloon.10.ttf',
    sha256: '95e7f9268fd4ab9f8b79d2ed3827e0c8a78f80195c02c6cbadb97c90d837b1e3',
  },
};

/** The folder that holds the source files, if there is one. Naming one means "never download". */
export function scriptureFolder() {
  return process.env.SCRIPTURE_DIR || [join(ROOT, '..', 'shared', 'scripture')].find(existsSync);
}

async function download(url) {
  const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

async function obtain({ path, sha256 }, { folder, downloads, address }) {
  const local = join(folder ?? downloads, basename(path));
  const isLocal = folder !== undefined || existsSync(local);
  const bytes = isLocal ? readFileSync(local) : await download(`${address}/${path}`);
  if (createHash('sha256').update(bytes).digest('hex') !== sha256) {
    throw new Error(`${isLocal ? local : basename(path)} does not have the pinned checksum`);
  }
  if (!isLocal) {
    mkdirSync(downloads, { recursive: true });
    writeFileSync(local, bytes);
  }
  return bytes;
}

/** Leaves an unchanged file alone, since a test or another build may be reading it. */
function update(path, content) {
  if (!existsSync(path) || !readFileSync(path).equals(Buffer.from(content)))
    writeFileSync(path, content);
}

/**
 * Writes the Qur'an, its font and the adhkar as assets for the app to bundle. Without the source
 * files it writes assets that say so, except for a release, which must not be built without them.
 */
export async function prepareScripture({
  folder = scriptureFolder(),
  pinned = PINNED,
  downloads = join(ROOT, '.cache', 'scripture'),
  output = join(ROOT, 'apps', 'mobile', 'assets', 'scripture'),
  isRelease = process.env.APP_ENV === 'production',
} = {}) {
  const places = { folder: folder || undefined, downloads, address: pinned.address };
  const [text, font] = await Promise.all([
    obtain(pinned.text, places),
    obtain(pinned.font, places),
  ]).catch((error) => {
    const problem = `The Qur'an could not be had (${error.message}). See docs/worship.md.`;
    if (isRelease) throw new Error(problem);
    console.warn(problem);
    return [];
  });
  const mushaf = text && toMushaf(JSON.parse(new TextDecoder().decode(text)));

  mkdirSync(output, { recursive: true });
  // pages.txt is for phones: Metro would compile a .json, and Android names assets without
  // their extension, so it cannot share the font's name.
  for (const name of ['mushaf.json', 'pages.txt'])
    update(join(output, name), JSON.stringify(mushaf ?? null));
  update(join(output, 'adhkar.json'), JSON.stringify(toAdhkar(mushaf)));
  update(
    join(output, 'font.js'),
    `module.exports = ${font ? "require('./mushaf.ttf')" : 'null'};\n`,
  );
  if (font) update(join(output, 'mushaf.ttf'), font);
}
