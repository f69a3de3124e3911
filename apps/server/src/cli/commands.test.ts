import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { expect, inject, it } from 'vitest';
import { createDatabase } from '../testing/cluster';

async function installation() {
  const env = {
    DATABASE_URL: await createDatabase(inject('clusterFolder'), randomUUID()),
    APP_SECRET: randomUUID(),
    // Nobody can make a folder inside a file, not even root.
    DATA_DIR: import.meta.filename,
  };
  return (words) =>
    promisify(execFile)(process.execPath, [inject('command'), ...words.split(' ')], { env }).then(
      ({ stdout }) => ({ code: 0, said: stdout }),
      ({ code, stderr }) => ({ code, said: stderr }),
    );
}

it('does not call an empty database balanced', async () => {
  const lcs = await installation();
  expect(await lcs('ledger check')).toEqual({
    code: 1,
    said: expect.stringContaining('no ledger'),
  });
});

it('removes an operator with no folder to write in', async () => {
  const lcs = await installation();
  await lcs('operator add 0913000003 --desks finance');
  expect(await lcs('operator remove 0913000003')).toEqual({
    code: 0,
    said: expect.stringContaining('no longer an operator'),
  });
});
