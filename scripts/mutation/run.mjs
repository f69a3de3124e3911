import { ensurePrograms } from '../lib/programs.mjs';
import { exitCodeOf } from '../lib/shell.mjs';
import { startCluster } from '../../apps/server/src/testing/cluster.ts';

await ensurePrograms('postgresql');
// Stryker kills a worker that hangs, which would leave a PostgreSQL of the worker's own running.
const cluster = await startCluster({ fsync: false });
process.exitCode = await exitCodeOf(
  'stryker',
  ['run', 'scripts/mutation/stryker.config.mjs', ...process.argv.slice(2)],
  { env: { CLUSTER_FOLDER: cluster.folder } },
).finally(cluster.remove);
