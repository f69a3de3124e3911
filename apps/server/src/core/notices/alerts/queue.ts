import { MONEY_ALERTS, SECURITY_ALERTS } from '@lcs/contracts/messages/alerts';
import type { NoticeKind } from '@lcs/contracts/messages/index';
import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import type { Context } from '../../../context';
import type { Db } from '../../../platform/database/tables';
import { applyEffects, newRow, type Effect } from '../../../platform/effects';
import { newId } from '../../../platform/ids';

export const SWEEP_EVERY_SEC = 2;
/** Long enough for every server process to drop the alerts of users whom its sockets reach. */
const MONEY_ALERT_WAIT_MS = 3 * SWEEP_EVERY_SEC * SECOND_MS;

interface AlertDraft {
  userId: string;
  kind: NoticeKind;
  amount?: unknown;
  address?: string;
}

/** One plain row, so that an alert commits with its cause and costs it next to nothing. */
export function alertEffects({ userId, kind, amount, address }: AlertDraft, now: Date): Effect[] {
  const isOptional = kind in MONEY_ALERTS;
  if (!isOptional && !(kind in SECURITY_ALERTS)) return [];
  return [
    newRow('alerts', {
      id: newId(),
      userId,
      kind,
      amount: typeof amount === 'number' ? amount : null,
      isOptional,
      address: address ?? null,
      dueAt: new Date(now.getTime() + (isOptional ? MONEY_ALERT_WAIT_MS : 0)),
      createdAt: now,
    }),
  ];
}

/** Tells a number or an e-mail address that has just left the account. */
export function alertFormerAddress(
  { bus, clock }: Context,
  trx: Db,
  userId: string,
  kind: NoticeKind,
  address: string,
): Promise<void> {
  return applyEffects(bus, trx, alertEffects({ userId, kind, address }, clock.now()));
}
