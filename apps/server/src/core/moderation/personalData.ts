import type { Context } from '../../context';
import type { Db } from '../../platform/database/tables';
import type { PersonalData } from '../identity/public';
import { keepNumberOf } from './bans';
import { findCase } from './cases';

/** Banned, or reported and not yet decided: deleting the account first must not dodge a ban. */
async function facesBan(db: Db, userId: string): Promise<boolean> {
  const profile = await findCase(db, { targetType: 'profile', targetId: userId });
  return profile !== undefined && (profile.openedAt !== null || profile.visibility === 'removed');
}

/** Cases and decisions stay as the record of what staff did, without the person's own words. */
export function moderationData(context: Context): PersonalData {
  return {
    section: 'moderation',
    tables: {
      reports: 'kept',
      moderationCases: 'kept',
      moderationDecisions: 'kept',
      bannedNumbers: 'kept',
      recentTexts: 'erased',
    },
    export: (db, userId) => ({
      reports: db
        .selectFrom('reports as r')
        .innerJoin('moderationCases as c', 'c.id', 'r.caseId')
        .select(['targetType', 'targetId', 'reason', 'note', 'outcome', 'createdAt'])
        .where('reporterId', '=', userId),
      decisions: db
        .selectFrom('moderationDecisions as d')
        .innerJoin('moderationCases as c', 'c.id', 'd.caseId')
        .select(['targetType', 'targetId', 'text', 'decision', 'reason', 'createdAt', 'reversedAt'])
        .select(['appealStatus', 'appealText', 'appealAnswer'])
        .where('d.authorId', '=', userId)
        .where('isTold', '=', true),
    }),
    async hide(trx, userId) {
      if (await facesBan(trx, userId)) await keepNumberOf(context, trx, userId);
    },
    async erase(trx, userId) {
      if (!(await facesBan(trx, userId)))
        await trx.deleteFrom('bannedNumbers').where('userId', '=', userId).execute();
      await trx.deleteFrom('recentTexts').where('authorId', '=', userId).execute();
      await trx.updateTable('reports').set({ note: '' }).where('reporterId', '=', userId).execute();
      await trx
        .updateTable('moderationCases')
        .set({ text: '', textKey: null, link: null })
        .where('authorId', '=', userId)
        .execute();
      await trx
        .updateTable('moderationDecisions')
        .set({ appealText: null })
        .where('authorId', '=', userId)
        .execute();
    },
  };
}
