import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, inject, it, onTestFinished } from 'vitest';
import { createDatabase } from '../testing/cluster';

it('gives a new operator only named desks, narrows them without a new key, and lists them', async () => {
  const env = {
    DATABASE_URL: await createDatabase(inject('clusterFolder'), randomUUID()),
    APP_SECRET: randomUUID(),
    DATA_DIR: mkdtempSync(join(tmpdir(), 'lcs-operators-')),
  };
  onTestFinished(() => rmSync(env.DATA_DIR, { recursive: true }));
  const operator = (...args) =>
    promisify(execFile)(process.execPath, [inject('command'), 'operator', ...args], { env });

  await expect(operator('add', '0913000001')).rejects.toThrow('needs --desks');
  await expect(operator('add', '0913000001', '--desks', 'finanse')).rejects.toThrow('finanse');
  expect((await operator('add', '0913000002', '--desks', 'all')).stdout).toContain('secret=');
  const narrowed = await operator('add', '091 300 0002', '--desks', 'finance,audit');
  expect(narrowed.stdout).not.toContain('secret=');
  expect((await operator('list')).stdout).toMatch(/^[^\n]*0002\W+finance,audit\n$/);
}, 60_000);
