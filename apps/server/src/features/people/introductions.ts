import {
  peopleRoutes,
  type Introduction,
  type IntroductionChange,
} from '@lcs/contracts/api/people';
import { links } from '@lcs/contracts/links';
import { Refusal } from '@lcs/contracts/refusal';
import { DAY_MS } from '@lcs/contracts/rules/calendar';
import { isBan } from '@lcs/contracts/rules/moderation';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import { assertMayPost, findUser, setPhotoUrl } from '../../core/identity/public';
import {
  attachMedia,
  deleteMedia,
  publicUrl,
  setMediaPublic,
  signedUrl,
  THUMBNAIL_FILE,
} from '../../core/media/public';
import { needsNoJudging, registerContent, screenText } from '../../core/moderation/public';
import { fromNow } from '../../platform/clock';
import { lockName } from '../../platform/database/queries';
import type { Db, Tables } from '../../platform/database/tables';
import { newId } from '../../platform/ids';

type PartRow = Selectable<Tables['introductions']>;

const CHANGES = { max: 30, perSec: 3600 };
/** Time enough for an operator to see what was reported and then replaced. */
const REPLACED_LIFE_MS = 30 * DAY_MS;

async function currentParts(
  db: Db,
  userId: string,
): Promise<Partial<Record<PartRow['part'], PartRow>>> {
  const rows = await db
    .selectFrom('introductions')
    .selectAll()
    .where((eb) => eb.and({ userId, replacedAt: null }))
    .execute();
  return Object.fromEntries(rows.map((row) => [row.part, row]));
}

export async function readIntroduction(
  context: Context,
  db: Db,
  userId: string,
  isOwner: boolean,
): Promise<Introduction> {
  const { photo, bio } = await currentParts(db, userId);
  const isShown = (row: PartRow): boolean => isOwner || row.visibility === 'live';
  const isBanned = isOwner && isBan((await findUser(db, userId)).suspendedUntil);
  const urlOf = (mediaId: string): string =>
    photo?.visibility === 'live' && !isBanned
      ? publicUrl(mediaId, THUMBNAIL_FILE)
      : signedUrl(context, mediaId, THUMBNAIL_FILE);
  return {
    photo: photo?.mediaId && isShown(photo) ? { ...photo, url: urlOf(photo.mediaId) } : null,
    bio: bio && isShown(bio) ? bio : null,
  };
}

/** Makes the photo beside a person's name, and its files, follow moderation and bans. */
async function settlePhoto(trx: Db, userId: string): Promise<void> {
  const { photo } = await currentParts(trx, userId);
  const isShown =
    photo?.visibility === 'live' && !isBan((await findUser(trx, userId)).suspendedUntil);
  if (photo?.mediaId) await setMediaPublic(trx, [photo.mediaId], isShown);
  await setPhotoUrl(
    trx,
    userId,
    photo?.mediaId && isShown ? publicUrl(photo.mediaId, THUMBNAIL_FILE) : null,
  );
}

async function retire({ clock }: Context, trx: Db, old: PartRow | undefined): Promise<void> {
  if (!old) return;
  // Else posting it again would lift the hiding.
  if (old.visibility === 'hidden') throw new Refusal('introduction_in_review');
  await trx
    .updateTable('introductions')
    .set({ replacedAt: clock.now() })
    .where('id', '=', old.id)
    .execute();
  if (old.mediaId) await setMediaPublic(trx, [old.mediaId], false);
}

/** What is already so is left alone, so sending a change again after a lost reply is safe. */
async function introduce(
  context: Context,
  trx: Db,
  userId: string,
  { bio, photoId }: IntroductionChange,
): Promise<void> {
  await lockName(trx, `introduction:${userId}`);
  const old = await currentParts(trx, userId);
  const add = async (
    part: Pick<PartRow, 'part'> & Partial<Pick<PartRow, 'text' | 'mediaId'>>,
  ): Promise<string> => {
    await assertMayPost(context.clock, trx, userId);
    const id = newId();
    await trx
      .insertInto('introductions')
      .values({ id, userId, ...part, createdAt: context.clock.now() })
      .execute();
    return id;
  };

  if (photoId !== undefined && photoId !== (old.photo?.mediaId ?? null)) {
    await retire(context, trx, old.photo);
    if (photoId) {
      await attachMedia(trx, {
        ownerId: userId,
        purpose: 'avatar',
        ids: [photoId],
        field: 'photoId',
      });
      await add({ part: 'photo', mediaId: photoId });
    }
    await settlePhoto(trx, userId);
  }
  if (bio !== undefined && bio !== (old.bio?.text ?? '')) {
    await retire(context, trx, old.bio);
    if (!bio) return;
    const targetId = await add({ part: 'bio', text: bio });
    await screenText(context, trx, {
      targetType: 'introduction',
      targetId,
      authorId: userId,
      text: bio,
    });
  }
}

function purgeReplaced({ db, clock }: Context): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const rows = await trx
      .deleteFrom('introductions')
      .where('replacedAt', '<', fromNow(clock, -REPLACED_LIFE_MS))
      .where(needsNoJudging(clock, 'introduction', 'introductions.id'))
      .returning('mediaId')
      .execute();
    await deleteMedia(
      clock,
      trx,
      rows.flatMap(({ mediaId }) => mediaId ?? []),
    );
  });
}

export function addIntroductions(context: Context): void {
  const { http, db, tasks, personalData, banHooks } = context;
  const data = registerContent(context, {
    targetType: 'introduction',
    table: 'introductions',
    author: 'userId',
    text: (row) => row.text,
    link: (row) => links.person(row.userId),
    mediaIds: (row) => (row.mediaId ? [row.mediaId] : []),
    isWithdrawn: (row) => row.replacedAt !== null,
    announce: (trx, row) => settlePhoto(trx, row.userId),
  });
  banHooks.push((trx, userId) => settlePhoto(trx, userId));
  tasks.sweep('replaced photos and bios', 3600, () => purgeReplaced(context));
  personalData.push({
    section: 'introduction',
    tables: { introductions: 'erased' },
    ...data,
    async hide(trx, userId) {
      await data.hide(trx, userId);
      await settlePhoto(trx, userId);
    },
  });

  http.handle(
    peopleRoutes.introduce,
    ({ viewer, body }) =>
      db.transaction().execute(async (trx) => {
        await introduce(context, trx, viewer.id, body);
        return readIntroduction(context, trx, viewer.id, true);
      }),
    { limit: CHANGES },
  );
}
