import type { MediaPurpose } from '@lcs/contracts/api/media';
import { verificationRoutes } from '@lcs/contracts/api/verification';
import { hasDesk, type Desks } from '@lcs/contracts/rules/desks';
import type { Context } from '../../context';
import type { Viewer } from '../../platform/http/handler';
import { auditRead } from '../identity/public';

/** The desks that may have each kind of private file. */
const PRIVATE_FILES: Partial<Record<MediaPurpose, Desks>> = {
  document: verificationRoutes.queue.desks,
  selfie: verificationRoutes.queue.desks,
  licence: ['dispatch', 'support'],
  chat: ['moderation'],
};

/** Those of the files that this operator may be given links to. Each private one is logged. */
export async function filesForStaff<File extends { id: string }>(
  context: Context,
  viewer: Viewer,
  files: File[],
): Promise<File[]> {
  const allowed: File[] = [];
  for (const file of files) {
    const { purpose, ownerId } = await context.db
      .selectFrom('media')
      .select(['purpose', 'ownerId'])
      .where('id', '=', file.id)
      .executeTakeFirstOrThrow();
    const desks = PRIVATE_FILES[purpose];
    if (desks && !hasDesk(viewer.desks, desks)) continue;
    const read = { action: 'lookup.private_file', targetId: file.id, subjectIds: [ownerId] };
    if (desks) await auditRead(context, { ...read, operatorId: viewer.id });
    allowed.push(file);
  }
  return allowed;
}
