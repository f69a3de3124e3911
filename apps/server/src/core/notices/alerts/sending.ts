import { ALERT_SUBJECT, MONEY_ALERTS, SECURITY_ALERTS } from '@lcs/contracts/messages/alerts';
import type { Language } from '@lcs/contracts/messages/phrase';
import { DAY_MS, MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { formatAmount } from '@lcs/contracts/rules/money';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { addressAlerts, dropHeardAlerts, type AlertRow } from './addressing';
import { SWEEP_EVERY_SEC } from './queue';
import { DEFAULT_SETTINGS } from './settings';

/** Few enough that the link takes them all long before any is due again. */
const SENT_PER_SWEEP = 40;
/** Longer than the link keeps a message, so no other process takes one that is on its way. */
const RETRY_MS = 3 * MINUTE_MS;
const ALERT_LIFE_MS = DAY_MS;

type Claimed = AlertRow & { address: string; language: Language | null };

export function alertText(
  { kind, amount }: Pick<AlertRow, 'kind' | 'amount'>,
  language: Language,
): string {
  const text = (SECURITY_ALERTS[kind] ?? MONEY_ALERTS[kind])?.[language] ?? '';
  // Spaces between thousands would reverse the groups in an Arabic text.
  return text.replace('{{amount}}', formatAmount(amount ?? 0).replace(/\s/g, ''));
}

/** Security alerts first. Each is put off as it is taken, so a failure or a crash only delays it. */
async function claim({ db, clock }: Context): Promise<Claimed[]> {
  const { rows } = await sql<Claimed>`
    with claimed as (
      update alerts set tries = tries + 1,
        due_at = ${clock.now()}::timestamptz + (tries + 1) * ${RETRY_MS}::int * interval '1 ms'
      where id in (select id from alerts where address is not null and due_at <= ${clock.now()}
        order by is_optional, tries, id limit ${SENT_PER_SWEEP} for update skip locked)
      returning *)
    select claimed.*, language from claimed left join inboxes using (user_id)
    order by is_optional, id`.execute(db);
  return rows;
}

/** One that has waited a day is dropped unsent. */
async function send({ db, clock, sender, log }: Context, alert: Claimed): Promise<void> {
  const language = alert.language ?? DEFAULT_SETTINGS.language;
  const validForMs = alert.createdAt.getTime() + ALERT_LIFE_MS - clock.now().getTime();
  try {
    if (validForMs > MINUTE_MS)
      await sender.send({
        to: alert.address,
        subject: ALERT_SUBJECT[language],
        text: alertText(alert, language),
        kind: 'alert',
        validForMs,
      });
  } catch (err) {
    log.warn({ err }, 'An alert could not be sent');
    return;
  }
  await db.deleteFrom('alerts').where('id', '=', alert.id).execute();
}

export function addAlertSending(context: Context): void {
  const { db, tasks } = context;
  const hasAny = async (): Promise<boolean> =>
    (await db.selectFrom('alerts').select('id').limit(1).execute()).length > 0;

  // Two sweeps, so that a slow carrier never keeps this process from dropping what was heard.
  tasks.sweep('alerts to address', SWEEP_EVERY_SEC, async () => {
    if (!(await hasAny())) return;
    await dropHeardAlerts(context);
    await addressAlerts(context);
  });
  tasks.sweep('alerts to send', SWEEP_EVERY_SEC, async () => {
    await Promise.all((await claim(context)).map((alert) => send(context, alert)));
  });
}
