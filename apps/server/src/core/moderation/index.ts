import type { Context } from '../../context';
import { addAppeals } from './appeals';
import { addBans } from './bans';
import { addDecisions } from './decisions';
import { addBatches } from './floods/batches';
import { addBatchWork } from './floods/batchWork';
import { forgetOldTexts } from './floods/repeats';
import { moderationData } from './personalData';
import { addQueue } from './queue';
import { addReports } from './reports';
import { addSanctions } from './sanctions';
import { addWordList } from './wordList';

export function moderation(context: Context): void {
  addReports(context);
  addDecisions(context);
  addAppeals(context);
  addQueue(context);
  addWordList(context);
  addBans(context);
  addSanctions(context);
  addBatches(context);
  addBatchWork(context);
  context.tasks.sweep('recent texts', 3600, () => forgetOldTexts(context));
  context.personalData.push(moderationData(context));
}
