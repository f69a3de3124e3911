import type { TargetType } from '@lcs/contracts/api/content';
import type { TransactionType } from '@lcs/contracts/api/wallet';
import type { Logger } from 'pino';
import type { Registry } from 'prom-client';
import type { ApprovalKind, PersonalData, Sessions } from './core/identity/public';
import type { Reportable } from './core/moderation/public';
import type { RecordFinder, RiskSign, TimelineSource } from './core/oversight/public';
import { PaymentPause, type GiftContext, type ReceiptDescriber } from './core/payments/public';
import type { Ledger } from './ledger/ledger';
import type { Clock } from './platform/clock';
import type { Sender } from './platform/senders/sender';
import type { Config } from './platform/config';
import type { Db } from './platform/database/tables';
import type { Scratch } from './platform/files/scratch';
import type { FileStore } from './platform/files/store';
import type { Router } from './platform/http/router';
import type { Bus } from './platform/realtime/bus';
import type { Hub } from './platform/realtime/hub';
import type { Tasks } from './platform/tasks';

/** Everything a module may use. Each core module and feature is a function that adds itself to this. */
export interface Context {
  config: Config;
  clock: Clock;
  log: Logger;
  metrics: Registry;
  db: Db;
  files: FileStore;
  scratch: Scratch;
  http: Router;
  bus: Bus;
  hub: Hub;
  tasks: Tasks;
  sessions: Sessions;
  ledger: Ledger;
  paymentPause: PaymentPause;
  sender: Sender;
  approvalKinds: ApprovalKind[];
  recordFinders: RecordFinder[];
  timelines: TimelineSource[];
  riskSigns: RiskSign[];
  reportables: Map<TargetType, Reportable>;
  /** By the kind of place, such as `video`. */
  giftContexts: Map<string, GiftContext>;
  receiptDescribers: Map<TransactionType, ReceiptDescriber>;
  personalData: PersonalData[];
  /** Run in the transaction that makes or lifts a block between two people. */
  blockHooks: ((trx: Db, oneId: string, otherId: string) => Promise<void>)[];
  /** Run in the transaction that bans a person or lifts their ban, once `users` shows it. */
  banHooks: ((trx: Db, userId: string, isBanned: boolean) => Promise<void>)[];
  /** Run in the transaction that opens a session. */
  signInHooks: ((trx: Db, user: { id: string; phone: string | null }) => Promise<void>)[];
}
