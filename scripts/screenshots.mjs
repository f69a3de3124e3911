import { ensurePrograms } from './lib/programs.mjs';
import { buildWeb, installPackages } from './lib/setup.mjs';
import { run } from './lib/shell.mjs';

await installPackages();
await ensurePrograms('ffmpeg', 'chromium');
await buildWeb();
await run('playwright', ['test', '--config', 'e2e/screenshots']);
