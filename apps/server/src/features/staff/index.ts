import type { Context } from '../../context';
import { addAccountActions } from './accountActions';
import { addAuditLog } from './auditLog';
import { addFinance } from './finance';
import { addLookUp } from './lookUp';

export function staff(context: Context): void {
  addLookUp(context);
  addAccountActions(context);
  addAuditLog(context);
  addFinance(context);
}
