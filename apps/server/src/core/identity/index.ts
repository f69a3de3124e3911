import { supportRoutes } from '@lcs/contracts/api/support';
import type { Context } from '../../context';
import { forgetOldAttempts } from './attempts';
import { addBlocks } from './blocks';
import { addContact } from './contact';
import { sessionData, userData } from './personalData';
import { addReservedNames } from './reservedNames';
import { addPinSecurity } from './pin/index';
import { addProfile } from './profile';
import { forgetOldCodes } from './signIn/codes';
import { expireSessions } from './signIn/ending';
import { addSessions } from './signIn/sessionRoutes';
import { addSignIn } from './signIn/signIn';
import { addUnlock } from './signIn/unlock';
import { addAccountChanges } from './staff/accountChanges';
import { addApprovalQueue } from './staff/approvalQueue';
import { addAuthenticator } from './staff/authenticator';
import { addUserActions } from './staff/userActions';

const SWEEP_EVERY_SEC = 600;

export function identity(context: Context): void {
  addSignIn(context);
  addUnlock(context);
  addProfile(context);
  addReservedNames(context);
  addSessions(context);
  addContact(context);
  addPinSecurity(context);
  addBlocks(context);
  addAuthenticator(context);
  addUserActions(context);
  addAccountChanges(context);
  addApprovalQueue(context);
  context.http.handle(supportRoutes.contact, () =>
    Promise.resolve({ phone: context.config.supportPhone ?? null }),
  );
  context.personalData.push(userData, sessionData);
  context.tasks.sweep('old codes', SWEEP_EVERY_SEC, () => forgetOldCodes(context));
  context.tasks.sweep('old attempts', SWEEP_EVERY_SEC, () => forgetOldAttempts(context));
  context.tasks.sweep('idle sessions', SWEEP_EVERY_SEC, () => expireSessions(context));
}
