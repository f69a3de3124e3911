import type { Context } from '../../../context';
import { addOwnFreeze } from './ownFreeze';
import { walletData } from './personalData';
import { addPin } from './pinRoutes';
import { addReset } from './reset';

export function addPinSecurity(context: Context): void {
  addPin(context);
  addReset(context);
  addOwnFreeze(context);
  context.personalData.push(walletData);
}
