import type { Context } from '../../context';
import { addAppeals } from './appeals';
import { addBans } from './bans';
import { addDecisions } from './decisions';
import { moderationData } from './personalData';
import { addQueue } from './queue';
import { addReports } from './reports';
import { addWordList } from './wordList';

export function moderation(context: Context): void {
  addReports(context);
  addDecisions(context);
  addAppeals(context);
  addQueue(context);
  addWordList(context);
  addBans(context);
  context.personalData.push(moderationData(context));
}
