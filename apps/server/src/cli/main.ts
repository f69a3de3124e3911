import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { DESKS } from '@lcs/contracts/rules/desks';
import { Command, Option } from 'commander';
import { backUp, restore } from './backup';
import { runDemo } from './demo';
import { checkFiles } from './fileCheck';
import {
  addOperator,
  migrate,
  printOperators,
  removeOperator,
  reportLedger,
  rewrapKeys,
  serve,
} from './production';
import { work } from './worker';

// The packaged command carries the built app and console beside it.
const carriedWeb = [fileURLToPath(new URL('web', import.meta.url))].find(existsSync);
const webOption = new Option('--web <folder>', 'serve the built app and console from this folder')
  .default(carriedWeb, 'the ones in this package')
  .argParser((folder) => resolve(folder));

const program = new Command('lcs').description(
  'The Libyan Citizen Services server. Its settings come from the environment.',
);

program
  .command('demo')
  .description('run the local stand-in, where the code 000000 signs anyone in')
  .option('--lan', 'listen on every address, so that a phone can connect')
  .option('--memory', 'keep nothing after exit')
  .option('--empty', 'make no demo content')
  .addOption(webOption)
  .action(runDemo);
program
  .command('serve')
  .description('run for real; it names any setting that is missing')
  .option('--no-worker', 'leave videos, photos and exports to `lcs worker`')
  .addOption(webOption)
  .action(serve);
program
  .command('worker')
  .description('prepare videos, photos and exports for the servers')
  .action(work);
program
  .command('backup <folder>')
  .description('copy the database and its files to a new folder; the servers may keep running')
  .option('--link-to <earlier>', "share unchanged files with an earlier backup's folder")
  .action(backUp);
program
  .command('restore <folder>')
  .description('fill an empty database and the file store from a backup')
  .action(restore);
program
  .command('files')
  .description('inspect the file store')
  .command('check')
  .description('compare the files with their records; exits 1 if any is missing')
  .option('--remove-strays', 'delete files that belong to no record')
  .action(checkFiles);
program.command('migrate').description('bring the production database up to date').action(migrate);

const operator = program.command('operator').description('grant or end staff powers');
operator
  .command('add <phone>')
  .description('make an operator, change their desks or, with no desks, replace their key')
  .option('--desks <desks...>', `some of ${DESKS.join(', ')}, or all`)
  .action(addOperator);
operator.command('list').description('list the operators and their desks').action(printOperators);
operator
  .command('remove <phone>')
  .description("end an operator's powers at once")
  .action(removeOperator);

program
  .command('secret')
  .description('manage APP_SECRET')
  .command('replace')
  .description('put NEW_APP_SECRET in its place; PINs, sessions and stored data stay')
  .action(rewrapKeys);

program
  .command('ledger')
  .description('inspect the ledger')
  .command('check')
  .description('recompute every balance; exits 1 if any is wrong')
  .action(reportLedger);

await program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exit(1);
});
