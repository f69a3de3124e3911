import type { Context } from '../../context';
import { forgetOldCodes } from './codes';
import { addProfile } from './profile';
import { addSignIn } from './signIn';

export function accounts(context: Context): void {
  addSignIn(context);
  addProfile(context);
  context.jobs.sweep('old codes', 600, () => forgetOldCodes(context));
}
