import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { ensurePrograms } from './lib/programs.mjs';
import { prepareScripture } from './lib/scripture.mjs';
import { buildWeb, installPackages } from './lib/setup.mjs';
import { announce, exitCodeOf, ROOT } from './lib/shell.mjs';

const SCRATCH = join(ROOT, '.cache', 'test');
const REPORT = join(SCRATCH, 'report.json');

const jestCounts = (report) => ({
  passed: report.numPassedTests,
  failed: report.numFailedTests,
  skipped: report.numPendingTests,
});
const playwrightCounts = ({ stats }) => ({
  passed: stats.expected,
  failed: stats.unexpected,
  skipped: stats.skipped,
});

const STEPS = [
  { name: 'Formatting', command: ['prettier', '--check', '--cache', '.'] },
  { name: 'Lint', command: ['eslint', '--max-warnings', '0', '.'] },
  { name: 'Types', command: ['npm', 'run', '--silent', 'typecheck'] },
  {
    name: 'Server and shared rules',
    command: ['vitest', 'run', '--reporter=default', '--reporter=json', `--outputFile=${REPORT}`],
    count: jestCounts,
  },
  {
    name: 'Phone app',
    command: ['jest', '--json', `--outputFile=${REPORT}`],
    cwd: 'apps/mobile',
    count: jestCounts,
  },
  {
    name: 'Browser',
    before: buildWeb,
    command: ['playwright', 'test', '--reporter=list,json'],
    env: { PLAYWRIGHT_JSON_OUTPUT_NAME: REPORT },
    count: playwrightCounts,
  },
  {
    name: 'Sizes of the web app and the Android and iOS bundles',
    command: [process.execPath, '--import', 'tsx', 'bench/sizes.ts'],
  },
];

await installPackages();
await ensurePrograms('ffmpeg', 'postgresql', 'chromium');
await prepareScripture();
mkdirSync(SCRATCH, { recursive: true });

const total = { passed: 0, failed: 0, skipped: 0 };
const failedSteps = [];
for (const {
  name,
  before,
  command: [program, ...args],
  count,
  ...options
} of STEPS) {
  await before?.();
  announce(name);
  rmSync(REPORT, { force: true });
  const startedAt = Date.now();
  const isOk = (await exitCodeOf(program, args, options)) === 0;
  const counts =
    count && existsSync(REPORT)
      ? count(JSON.parse(readFileSync(REPORT, 'utf8')))
      : { passed: 0, failed: 0, skipped: 0 };
  // A step that fails with no failed test, such as lint, still counts as one failure.
  if (!isOk) counts.failed ||= 1;
  if (!isOk) failedSteps.push(name);
  for (const kind of Object.keys(total)) total[kind] += counts[kind];
  console.log(
    `${name}: ${isOk ? 'fine' : 'FAILED'} in ${Math.round((Date.now() - startedAt) / 1000)} s`,
  );
}

if (failedSteps.length > 0) console.log(`\nFailed: ${failedSteps.join(', ')}`);
console.log(
  `\n${total.passed} passed, ${total.failed} failed${total.skipped ? `, ${total.skipped} skipped` : ''}`,
);
process.exitCode = total.failed > 0 ? 1 : 0;
