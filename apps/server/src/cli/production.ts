import { formatPhone, parsePhone } from '@lcs/contracts/rules/phone';
import type { Context } from '../context';
import { dismissOperator, enrol, makeOperator } from '../core/identity/public';
import { checkLedger } from '../ledger/check';
import { productionConfig, servingConfig } from '../platform/config';
import { createLog } from '../platform/log';
import { carrierCodeSender } from '../platform/senders/carriers';
import { createServer } from '../server';
import { requireFfmpeg } from './programs';
import { stopOnSignal } from './shutdown';

export async function serve({ web }: { web?: string }): Promise<void> {
  const config = { ...servingConfig(process.env), webRoot: web };
  await requireFfmpeg();
  const server = await createServer(config, {
    codeSender: carrierCodeSender(config, createLog(config)),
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

export function addOperator(typed: string): Promise<void> {
  const phone = phoneOf(typed);
  return withDatabase(async (context) => {
    const totp = await enrol(context, await makeOperator(context, phone), phone);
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

export function reportLedger(): Promise<void> {
  return withDatabase(async ({ db }) => {
    const check = await checkLedger(db);
    console.log(JSON.stringify(check));
    if (!check.balanced) process.exitCode = 1;
  });
}
