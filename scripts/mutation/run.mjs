import { startCluster } from '../../apps/server/src/testing/cluster.ts';
import { ensurePrograms } from '../lib/programs.mjs';
import { announce, exitCodeOf, fail } from '../lib/shell.mjs';
import { PARTS } from './parts.mjs';

const [only, ...flags] = process.argv.slice(2);
const names = Object.keys(PARTS).filter((name) => !only || name === only);
if (names.length === 0) fail(`Usage: npm run test:mutation -- [${Object.keys(PARTS).join('|')}]`);

await ensurePrograms('postgresql');
// Stryker kills a worker that hangs, which would leave a PostgreSQL of the worker's own running.
const cluster = await startCluster({ fsync: false });
try {
  for (const name of names) {
    announce(`Mutating ${name}`);
    process.exitCode = await exitCodeOf(
      'stryker',
      ['run', 'scripts/mutation/stryker.config.mjs', ...flags],
      { env: { CLUSTER_FOLDER: cluster.folder, MUTATED_PART: name } },
    );
    if (process.exitCode !== 0) break;
  }
} finally {
  await cluster.remove();
}
