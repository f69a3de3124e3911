import { buildLocalCommand } from './lib/command.mjs';
import { ensurePrograms } from './lib/programs.mjs';
import { buildWeb, installPackages, WEB_ROOT } from './lib/setup.mjs';
import { announce, exitCodeOf } from './lib/shell.mjs';

const isApiOnly = process.argv.includes('--api-only');
const flags = process.argv.slice(2).filter((flag) => flag !== '--api-only');

await installPackages();
await ensurePrograms('ffmpeg');
if (!isApiOnly) {
  await buildWeb();
  flags.push('--web', WEB_ROOT);
}
const command = await buildLocalCommand();
announce('Starting the local stand-in');
process.exitCode = await exitCodeOf(process.execPath, [command, 'demo', ...flags]);
