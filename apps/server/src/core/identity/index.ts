import type { Context } from '../../context';
import { addBlocks } from './blocks';
import { addContact } from './contact';
import { sessionData, userData } from './personalData';
import { addPinSecurity } from './pin/index';
import { addProfile } from './profile';
import { forgetOldCodes } from './signIn/codes';
import { addSessions } from './signIn/sessionRoutes';
import { addSignIn } from './signIn/signIn';
import { addApprovalQueue } from './staff/approvalQueue';
import { addAuthenticator } from './staff/authenticator';
import { addUserActions } from './staff/userActions';

const SWEEP_EVERY_SEC = 600;

export function identity(context: Context): void {
  addSignIn(context);
  addProfile(context);
  addSessions(context);
  addContact(context);
  addPinSecurity(context);
  addBlocks(context);
  addAuthenticator(context);
  addUserActions(context);
  addApprovalQueue(context);
  context.personalData.push(userData, sessionData);
  context.tasks.sweep('old codes', SWEEP_EVERY_SEC, () => forgetOldCodes(context));
}
