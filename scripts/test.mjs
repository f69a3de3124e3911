import { closeSync, existsSync, mkdirSync, openSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { buildLocalCommand } from './lib/command.mjs';
import { ensurePrograms } from './lib/programs.mjs';
import { prepareScripture } from './lib/scripture.mjs';
import { installPackages } from './lib/setup.mjs';
import { announce, exitCodeOf, fail, ROOT } from './lib/shell.mjs';
import { narrowSteps } from './lib/testFilter.mjs';

const SCRATCH = join(ROOT, '.cache', 'test');
const NO_TESTS = { passed: 0, failed: 0, skipped: 0 };

const reportOf = (runner) => join(SCRATCH, `${runner}.json`);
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

// Most steps keep only one core busy, so two run at once.
const LANES = 2;

// The longest come first, so that the lanes end together.
const STEPS = [
  { name: 'Web build', command: ['node', 'scripts/build.mjs'] },
  {
    name: 'Server and shared rules',
    command: [
      'vitest',
      'run',
      '--reporter=default',
      '--reporter=json',
      `--outputFile=${reportOf('vitest')}`,
    ],
    testsIn: ['apps/server/src', 'apps/console/src', 'packages', 'scripts'],
    count: jestCounts,
  },
  {
    name: 'Browser',
    after: 'Web build',
    command: ['playwright', 'test', '--reporter=list,json'],
    env: { PLAYWRIGHT_JSON_OUTPUT_NAME: reportOf('playwright') },
    testsIn: ['e2e'],
    count: playwrightCounts,
  },
  {
    name: 'Android and iOS bundles, and sizes',
    after: 'Web build',
    command: ['node', '--import', 'tsx', 'bench/sizes.ts'],
  },
  {
    name: 'Phone app',
    command: ['jest', '--json', `--outputFile=${reportOf('jest')}`],
    cwd: 'apps/mobile',
    testsIn: ['apps/mobile/src'],
    count: jestCounts,
  },
  { name: 'Lint', command: ['eslint', '--max-warnings', '0', '.'] },
  { name: 'Types', command: ['npm', 'run', '--silent', 'typecheck'] },
  { name: 'Formatting', command: ['prettier', '--check', '--cache', '.'] },
];

/** Runs one step, and prints its output whole once it ends. */
async function runStep({ name, command: [program, ...args], count, ...options }) {
  announce(`${name}: started`);
  const startedAt = Date.now();
  const log = join(SCRATCH, `${name}.log`);
  const output = openSync(log, 'w');
  const isOk =
    (await exitCodeOf(program, args, { ...options, stdio: ['ignore', output, output] })) === 0;
  closeSync(output);
  process.stdout.write(readFileSync(log));
  announce(
    `${name}: ${isOk ? 'fine' : 'FAILED'} in ${Math.round((Date.now() - startedAt) / 1000)} s`,
  );

  const report = reportOf(program);
  const counts =
    count && existsSync(report) ? count(JSON.parse(readFileSync(report, 'utf8'))) : NO_TESTS;
  // A step that fails with no failed test, such as lint, still counts as one failure.
  return { name, ...counts, failed: counts.failed || Number(!isOk) };
}

const words = process.argv.slice(2);
const steps = words.length > 0 ? narrowSteps(STEPS, words) : STEPS;
if (steps.length === 0)
  fail(`No test file has ${words.join(' or ')} in its path.\n\n0 passed, 1 failed`);

await installPackages();
await ensurePrograms('ffmpeg', 'postgresql', 'chromium');
await prepareScripture();
await buildLocalCommand();
rmSync(SCRATCH, { recursive: true, force: true });
mkdirSync(SCRATCH, { recursive: true });
// Without this, Ctrl-C would end one step and start the next.
for (const signal of ['SIGINT', 'SIGTERM'])
  process.once(signal, () => setImmediate(process.exit, 1));

const { default: pLimit } = await import('p-limit');
const inLane = pLimit(LANES);
const runs = new Map();
for (const { after, ...step } of steps)
  runs.set(
    step.name,
    inLane(async () => {
      await runs.get(after);
      return runStep(step);
    }),
  );
const results = await Promise.all(runs.values());

const [passed, failed, skipped] = Object.keys(NO_TESTS).map((kind) =>
  results.reduce((sum, result) => sum + result[kind], 0),
);
if (failed > 0)
  console.log(
    `\nFailed: ${results
      .filter((result) => result.failed)
      .map(({ name }) => name)
      .join(', ')}`,
  );
console.log(`\n${passed} passed, ${failed} failed${skipped ? `, ${skipped} skipped` : ''}`);
process.exitCode = failed > 0 ? 1 : 0;
