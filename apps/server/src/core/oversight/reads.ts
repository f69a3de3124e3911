import type { Context } from '../../context';
import { auditRead, findUser } from '../identity/public';

/** Logs that an operator is about to read part of one user's file. It refuses an unknown user. */
export async function auditUserRead(
  context: Context,
  operatorId: string,
  action: string,
  userId: string,
): Promise<void> {
  await findUser(context.db, userId);
  await auditRead(context, { operatorId, action, targetId: userId, subjectIds: [userId] });
}
