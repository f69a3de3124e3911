import { DESKS, type Desk } from '@lcs/contracts/rules/desks';
import { formatPhone, parsePhone } from '@lcs/contracts/rules/phone';
import type { Context } from '../context';
import { dismissOperator, enrol, listOperators, makeOperator } from '../core/identity/public';
import { assertFfmpegIsWhole } from '../features/videos/transcoding/abilities';
import { checkLedger } from '../ledger/check';
import { newSecret, productionConfig, servingConfig } from '../platform/config';
import { assertOurs, replaceSecret } from '../platform/database/installation';
import { openDatabase } from '../platform/database/open';
import { createLog } from '../platform/log';
import { carrierSender } from '../platform/senders/carriers';
import { createServer } from '../server';
import { stopOnSignal } from './shutdown';

export async function serve({ web, worker }: { web?: string; worker: boolean }): Promise<void> {
  const config = {
    ...servingConfig(process.env),
    webRoot: web,
    role: worker ? undefined : ('api' as const),
  };
  if (worker) await assertFfmpegIsWhole();
  const server = await createServer(config, {
    sender: carrierSender(config, createLog(config)),
  });
  stopOnSignal(server.close);
  console.log(`Ready at ${await server.listen()}`);
}

/** Opens the production database, migrated, with no listener and no background work. */
async function withDatabase(work: (context: Context) => Promise<void> | void): Promise<void> {
  const server = await createServer(
    { ...productionConfig(process.env), metricsPort: undefined },
    { runsTasks: false },
  );
  try {
    await work(server.context);
  } finally {
    await server.close();
  }
}

function phoneOf(typed: string): string {
  const parsed = parsePhone(typed);
  if (!parsed.ok) throw new Error(`${typed} is not a Libyan mobile number.`);
  return parsed.value;
}

export function migrate(): Promise<void> {
  return withDatabase(() => console.log('The database is up to date.'));
}

export function rewrapKeys(): Promise<void> {
  const secret = newSecret(process.env);
  return withDatabase(async ({ db, config }) => {
    await replaceSecret(db, config, secret);
    console.log('Now set APP_SECRET to the new secret, and restart every process.');
  });
}

function desksOf(typed: string[]): Desk[] {
  const names = typed.flatMap((each) => each.toLowerCase().split(',')).filter(Boolean);
  const unknown = names.find((name) => ![...DESKS, 'all'].includes(name));
  if (unknown || names.length === 0)
    throw new Error(
      `${unknown ?? 'That'} is not a desk. Name some of ${DESKS.join(', ')}, or all.`,
    );
  return DESKS.filter((desk) => names.includes(desk) || names.includes('all'));
}

export function printOperators(): Promise<void> {
  return withDatabase(async ({ db }) => {
    for (const { phone, name, desks } of await listOperators(db))
      console.log([formatPhone(phone ?? ''), desks.join(','), name].join('  ').trim());
  });
}

/** With desks, an existing operator keeps their key. With none, they keep their desks. */
export function addOperator(typed: string, options: { desks?: string[] }): Promise<void> {
  const phone = phoneOf(typed);
  const named = options.desks && desksOf(options.desks);
  return withDatabase(async (context) => {
    const existing = (await listOperators(context.db)).find((each) => each.phone === phone);
    const desks = named ?? existing?.desks;
    if (!desks)
      throw new Error(`A new operator needs --desks: some of ${DESKS.join(', ')}, or all.`);
    const userId = await makeOperator(context, phone, desks);
    if (existing && named)
      return console.log(`${formatPhone(phone)} now has: ${desks.join(', ')}.`);
    const totp = await enrol(context, userId, phone);
    console.log(
      `${formatPhone(phone)} is an operator. Enter this key in their authenticator now; it is not shown again.`,
    );
    console.log(`\n  ${totp.secret.base32}\n  ${totp.toString()}`);
  });
}

export function removeOperator(typed: string): Promise<void> {
  const phone = phoneOf(typed);
  return withDatabase(async (context) => {
    if (!(await dismissOperator(context, phone)))
      throw new Error(`${formatPhone(phone)} is not an operator.`);
    console.log(`${formatPhone(phone)} is no longer an operator.`);
  });
}

/** It only reads, so it can check a standby, and leaves a database empty for a restore. */
export async function reportLedger(): Promise<void> {
  const config = productionConfig(process.env);
  const { db, engine } = await openDatabase(config, createLog(config));
  try {
    await assertOurs(db, config);
    const hasLedger = (await db.introspection.getTables()).some(({ name }) => name === 'entries');
    if (!hasLedger)
      throw new Error('This database holds no ledger. Is DATABASE_URL the right one?');
    const check = await checkLedger(db);
    console.log(JSON.stringify(check));
    if (!check.balanced) process.exitCode = 1;
  } finally {
    await engine.close();
  }
}
