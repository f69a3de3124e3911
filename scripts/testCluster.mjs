// Runs the service as several processes behind nginx, as docs/cluster.md sets it up.
import { ensurePrograms, ensureSeaweed } from './lib/programs.mjs';
import { installPackages } from './lib/setup.mjs';
import { run } from './lib/shell.mjs';

await installPackages();
await ensurePrograms('ffmpeg', 'postgresql', 'nginx', 'openssl');
await ensureSeaweed();
await run('vitest', ['run', '--config', 'apps/server/src/cluster/vitest.config.ts']);
