import type { Context } from '../../context';
import { forgetOldCodes } from './codes';
import { addContact } from './contact';
import { accountData, sessionData } from './personalData';
import { addProfile } from './profile';
import { addSessions } from './sessions';
import { addSignIn } from './signIn';

const SWEEP_EVERY_SEC = 600;

export function accounts(context: Context): void {
  addSignIn(context);
  addProfile(context);
  addSessions(context);
  addContact(context);
  context.personalData.push(accountData, sessionData);
  context.jobs.sweep('old codes', SWEEP_EVERY_SEC, () => forgetOldCodes(context));
}
