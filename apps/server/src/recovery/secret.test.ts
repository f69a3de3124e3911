import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { securityRoutes } from '@lcs/contracts/api/security';
import { expect, inject, it, onTestFinished } from 'vitest';
import { actAsCitizen, DEMO_CITIZENS } from '../demo/cast';
import { productionConfig } from '../platform/config';
import { LocalClient } from '../platform/http/localClient';
import { sealText, signature, unsealText } from '../platform/secrets';
import { createServer } from '../server';
import { createDatabase } from '../testing/cluster';
import { PIN } from '../testing/world';

it('keeps PINs, sessions and encrypted data through a new APP_SECRET, and voids what the old one signed', async () => {
  const DATABASE_URL = await createDatabase(inject('clusterFolder'), randomUUID());
  const [leaked, fresh] = [randomUUID(), randomUUID()];
  const open = (APP_SECRET) =>
    createServer(productionConfig({ DATABASE_URL, APP_SECRET }), { runsTasks: false });
  const prove = (client) => client.call(securityRoutes.pinProof, { body: { pin: PIN } });

  const before = await open(leaked);
  const salma = await actAsCitizen(before.context, DEMO_CITIZENS.salma);
  const [proof, sealed] = [await prove(salma), sealText(before.context.config, 'test', 'سرّ')];
  await before.close();
  await promisify(execFile)(process.execPath, [inject('command'), 'secret', 'replace'], {
    env: { DATABASE_URL, APP_SECRET: leaked, NEW_APP_SECRET: fresh },
  });

  await expect(open(leaked)).rejects.toThrow('APP_SECRET');
  const after = await open(fresh);
  onTestFinished(after.close);
  const { config, http } = after.context;
  expect(await prove(new LocalClient(http.app, salma.token))).not.toEqual(proof);
  expect(unsealText(config, 'test', sealed)).toBe('سرّ');
  expect(() => unsealText(config, 'another use', sealed)).toThrow();
  expect(signature(config, 'media', 'a')).not.toBe(signature(before.context.config, 'media', 'a'));
  expect(Object.values(config.keys)).not.toContain(leaked);
});
