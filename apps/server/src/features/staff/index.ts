import type { Context } from '../../context';
import { addAccountEvents } from './accountEvents';
import { addAlerts } from './alerts';
import { addAuditLog } from './auditLog';
import { addFinance } from './finance';
import { addFraudRules } from './fraudRules';
import { addLookUp } from './lookUp';
import { addCaseNotes } from './caseNotes';
import { addNotes } from './notes';
import { addRecordSearch } from './records';
import { addTimeline } from './timeline';

export function staff(context: Context): void {
  addLookUp(context);
  addRecordSearch(context);
  addTimeline(context);
  addAccountEvents(context);
  addNotes(context);
  addCaseNotes(context);
  addFraudRules(context);
  addAlerts(context);
  addAuditLog(context);
  addFinance(context);
}
