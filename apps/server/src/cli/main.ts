import { resolve } from 'node:path';
import { Command } from 'commander';
import { runDemo } from './demo';

const program = new Command('lcs').description('The Libyan Citizen Services server');

program
  .command('demo')
  .description('run the local stand-in, where the code 000000 signs anyone in')
  .option('--lan', 'listen on every address, so that a phone can connect')
  .option('--memory', 'keep nothing after exit')
  .option('--empty', 'make no demo content')
  .option('--web <folder>', 'serve the built app and console from this folder', (folder) =>
    resolve(folder),
  )
  .action(runDemo);

await program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
