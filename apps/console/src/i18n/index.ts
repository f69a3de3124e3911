import type { Keys } from '@lcs/client/translations';
import { approvals } from './approvals';
import { commerce } from './commerce';
import { common } from './common';
import { copies } from './copies';
import { funding } from './funding';
import { identity } from './identity';
import { mobility } from './mobility';
import { moderation } from './moderation';
import { oversight } from './oversight';
import { risk } from './risk';
import { shell } from './shell';
import { wallet } from './wallet';

/** The Arabic and the English are both model-written. */
export const STRINGS = {
  approvals,
  commerce,
  common,
  copies,
  funding,
  identity,
  mobility,
  moderation,
  oversight,
  risk,
  shell,
  wallet,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Keys<typeof STRINGS> };
  }
}
