import type { TargetType } from '@lcs/contracts/api/content';
import type { Logger } from 'pino';
import type { Ledger } from './ledger/ledger';
import type { Clock } from './platform/clock';
import type { CodeSender } from './platform/codeSender';
import type { Config } from './platform/config';
import type { Db } from './platform/database/tables';
import type { Router } from './platform/http/router';
import type { Jobs } from './platform/jobs';
import type { Bus } from './platform/realtime/bus';
import type { Hub } from './platform/realtime/hub';
import type { GiftContext, PersonalData, Reportable } from './platform/registries';
import type { Sessions } from './platform/sessions';

/** Everything a feature may use. A feature is a function that adds itself to this. */
export interface Context {
  config: Config;
  clock: Clock;
  log: Logger;
  db: Db;
  http: Router;
  bus: Bus;
  hub: Hub;
  jobs: Jobs;
  sessions: Sessions;
  ledger: Ledger;
  codeSender: CodeSender;
  reportables: Map<TargetType, Reportable>;
  /** By the kind of place, such as `video`. */
  giftContexts: Map<string, GiftContext>;
  personalData: PersonalData[];
  /** Run in the transaction that opens a session. */
  signInHooks: ((trx: Db, user: { id: string; phone: string | null }) => Promise<void>)[];
}
