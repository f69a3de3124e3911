import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './shell.mjs';

const TEST_FILE = /\.(test|spec)\.tsx?$/;

function matchingFiles(folders, words) {
  return folders
    .flatMap((folder) =>
      readdirSync(join(ROOT, folder), { recursive: true }).map((name) => join(folder, name)),
    )
    .filter((path) => TEST_FILE.test(path) && !path.includes('node_modules'))
    .filter((path) => words.some((word) => path.toLowerCase().includes(word.toLowerCase())));
}

/** The steps that have a test file with one of the words in its path, and the steps they wait for. */
export function narrowSteps(steps, words) {
  const matching = steps.flatMap((step) => {
    const files = matchingFiles(step.testsIn ?? [], words);
    return files.length > 0 ? [{ ...step, command: [...step.command, ...files] }] : [];
  });
  const awaited = steps.filter(({ name }) => matching.some(({ after }) => after === name));
  return [...awaited, ...matching];
}
