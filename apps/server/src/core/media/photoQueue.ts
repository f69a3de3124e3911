import { createReadStream, createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { invalid, isRefusal, Refusal } from '@lcs/contracts/refusal';
import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import { openSealed, putSealed } from '../../platform/files/sealed';
import type { Queue } from '../../platform/tasks';
import { inTurn } from '../../platform/turns';
import { mediaFolder, mediaKey, PHOTO_FILE, SOURCE_FILE, THUMBNAIL_FILE } from './files';
import { shrinkPhoto } from './photos';
import type { NewUpload } from './quota';
import { keepMedia } from './stored';

type Photo = Pick<NewUpload, 'id' | 'purpose'>;

const PHOTOS: Queue<Photo> = { name: 'photos', timeLimitSec: 120, workers: 2, isHeavy: true };
const MAX_WAITING = 200;
const WORKER_WAIT_MS = 50 * SECOND_MS;
const BUSY = { retryAfterSec: 5 };
const READY = 'ready';

function refusalFor(says: string): Refusal {
  if (says === 'invalid') return invalid('file', 'file_unreadable');
  return says === 'too_large' ? new Refusal(says) : new Refusal('unavailable', BUSY);
}

/** Shrinks uploaded photos while their senders wait, here or in a worker. Senders take turns. */
export class PhotoQueue {
  /** sharp shares Node's four threads with file reads and PIN checks, so it gets only one. */
  private readonly oneAtATime = pLimit(1);
  private readonly answers = new Map<string, (says: string) => void>();
  private waiting = 0;

  constructor(private readonly context: Context) {
    context.tasks.work(PHOTOS, (photo) => this.answer(photo));
    context.bus.on('upload', ({ id, says }) => this.answers.get(id)?.(says));
  }

  /** Stores the photo and the thumbnail that are made from the file at this path. */
  async prepare({ ownerId, ...photo }: NewUpload, path: string): Promise<void> {
    if (this.waiting >= MAX_WAITING) throw new Refusal('unavailable', BUSY);
    this.waiting++;
    try {
      await inTurn(this, ownerId, () =>
        this.context.config.role === 'api'
          ? this.askWorker(photo, path)
          : this.oneAtATime(() => this.store(photo, path)),
      );
    } finally {
      this.waiting--;
    }
  }

  private async store(media: Photo, path: string): Promise<void> {
    const { photo, thumbnail } = await shrinkPhoto(path);
    await keepMedia(this.context, media, PHOTO_FILE, photo);
    await keepMedia(this.context, media, THUMBNAIL_FILE, thumbnail);
  }

  private async askWorker(photo: Photo, path: string): Promise<void> {
    const { db, files, tasks, log } = this.context;
    const source = mediaKey(photo.id, SOURCE_FILE);
    await putSealed(this.context, source, createReadStream(path));
    let timer: NodeJS.Timeout | undefined;
    const answer = new Promise<string | undefined>((resolve) => {
      this.answers.set(photo.id, resolve);
      timer = setTimeout(() => resolve(undefined), WORKER_WAIT_MS);
    });
    try {
      await tasks.add(db, PHOTOS, photo);
      const says = await answer;
      if (!says) log.error('No worker took a photo in time. Is `lcs worker` running?');
      if (says !== READY) throw refusalFor(says ?? '');
      await files.remove(source);
    } finally {
      clearTimeout(timer);
      this.answers.delete(photo.id);
    }
  }

  private async answer(photo: Photo): Promise<void> {
    const { db, bus, files, scratch, log } = this.context;
    const source = await openSealed(this.context, mediaKey(photo.id, SOURCE_FILE));
    if (!source) return;
    const says = await scratch
      .use(async (folder) => {
        const path = join(folder, SOURCE_FILE);
        await pipeline(await source.read(), createWriteStream(path));
        await this.store(photo, path);
        return READY;
      })
      .catch((err: unknown) => {
        if (isRefusal(err)) return err.code;
        log.error({ err }, 'A photo could not be stored');
        return 'unavailable';
      });
    // Its sender may have been told to try again meanwhile.
    const upload = db.selectFrom('uploads').select('id').where('id', '=', photo.id).forShare();
    if (await upload.executeTakeFirst())
      await bus.send(db, [{ kind: 'upload', id: photo.id, says }]);
    else await files.removeFolder(mediaFolder(photo.id));
  }
}
