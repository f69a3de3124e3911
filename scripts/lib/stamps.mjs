import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './shell.mjs';

const SKIPPED = /^(node_modules|android|ios|\..*|.*\.tsbuildinfo|.*\.test\.tsx?)$/;

function addTo(hash, path) {
  if (!statSync(join(ROOT, path)).isDirectory())
    return hash.update(path).update(readFileSync(join(ROOT, path)));
  for (const name of readdirSync(join(ROOT, path)).sort()) {
    if (!SKIPPED.test(name)) addTo(hash, join(path, name));
  }
}

/** Runs `make` unless `output` was last made from inputs with the same contents. */
export async function whenChanged(inputs, output, make) {
  const hash = createHash('sha256');
  inputs.forEach((path) => addTo(hash, path));
  const digest = hash.digest('hex');
  const stamp = join(ROOT, output, '.stamp');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  // A build that is cut short must not pass for the one before it.
  rmSync(stamp, { force: true });
  await make();
  writeFileSync(stamp, digest);
}
