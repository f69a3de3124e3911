import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import {
  MAX_PHOTO_BYTES,
  MAX_VIDEO_BYTES,
  mediaPurpose,
  mediaRoutes,
  type MediaPurpose,
  type UploadedMedia,
} from '@lcs/contracts/api/media';
import { invalid, isRefusal, Refusal } from '@lcs/contracts/refusal';
import type { Context } from '../../context';
import { newId } from '../../platform/ids';
import { mediaFolder, PDF_FILE, PHOTO_FILE, signedUrl, SOURCE_FILE } from './files';
import { preparePhoto } from './photos';
import { chargeQuota, roomToday, UPLOADS_PER_MINUTE, type NewUpload } from './quota';

const PDF_MARK = '%PDF-';

async function prepare(folder: string, purpose: MediaPurpose): Promise<string> {
  if (purpose === 'video') return SOURCE_FILE;
  const source = join(folder, SOURCE_FILE);
  if (
    purpose === 'licence' &&
    (await text(createReadStream(source, { end: PDF_MARK.length - 1 }))) === PDF_MARK
  ) {
    await rename(source, join(folder, PDF_FILE));
    return PDF_FILE;
  }
  await preparePhoto(folder);
  await rm(source);
  return PHOTO_FILE;
}

/** Records an upload once `write` has put it at the path it is given. A failure leaves nothing. */
export async function storeUpload(
  context: Context,
  upload: NewUpload,
  write: (path: string) => Promise<void>,
): Promise<UploadedMedia> {
  const folder = mediaFolder(context.config, upload.id);
  const source = join(folder, SOURCE_FILE);
  await mkdir(folder, { recursive: true });
  try {
    await write(source);
    const checksum = createHash('sha256');
    await pipeline(createReadStream(source), checksum);
    const { size: bytes } = await stat(source);
    const name = await prepare(folder, upload.purpose);
    await context.db
      .insertInto('media')
      .values({
        ...upload,
        name,
        bytes,
        sha256: checksum.digest('hex'),
        createdAt: context.clock.now(),
      })
      .execute();
    return { id: upload.id, url: signedUrl(context, upload.id, name) };
  } catch (error) {
    await rm(folder, { recursive: true, force: true });
    throw error;
  }
}

/** The multipart parser throws plain errors at a body that is malformed or cut short. */
function blameSender(error: Error): never {
  const isKnown = isRefusal(error) || 'statusCode' in error || 'syscall' in error;
  throw isKnown ? error : invalid('file', 'file_unreadable');
}

export function addUpload(context: Context): void {
  context.http.handle(
    mediaRoutes.upload,
    async ({ viewer, request }) => {
      const part = await request
        .file({
          limits: { fileSize: MAX_VIDEO_BYTES, files: 1, fields: 4, fieldSize: 100 },
        })
        .catch(blameSender);
      if (!part) throw invalid('file', 'required');
      const field = part.fields.purpose;
      const purpose = mediaPurpose.safeParse(field && 'value' in field && field.value).data;
      if (!purpose) throw invalid('purpose', 'bad_value');
      const maxBytes = purpose === 'video' ? MAX_VIDEO_BYTES : MAX_PHOTO_BYTES;

      const upload = { id: newId(), ownerId: viewer.id, purpose };
      const room = await roomToday(context.clock, context.db, upload);

      return storeUpload(context, upload, async (path) => {
        let bytes = 0;
        await pipeline(
          part.file,
          async function* (chunks: AsyncIterable<Buffer>) {
            for await (const chunk of chunks) {
              if ((bytes += chunk.length) > maxBytes) throw new Refusal('too_large');
              if (bytes > room) throw new Refusal('upload_quota');
              yield chunk;
            }
            if (part.file.truncated) throw new Refusal('too_large');
          },
          createWriteStream(path),
        ).catch(blameSender);
        await chargeQuota(context, upload, bytes);
      });
    },
    { limit: { max: UPLOADS_PER_MINUTE, perSec: 60 } },
  );
}
