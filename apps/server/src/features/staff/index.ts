import type { Context } from '../../context';
import { addAuditLog } from './auditLog';
import { addFinance } from './finance';
import { addLookUp } from './lookUp';

export function staff(context: Context): void {
  addLookUp(context);
  addAuditLog(context);
  addFinance(context);
}
