import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import type { MultipartFile } from '@fastify/multipart';
import {
  MAX_PHOTO_BYTES,
  MAX_VIDEO_BYTES,
  mediaPurpose,
  mediaRoutes,
  MEGABYTE,
  type UploadedMedia,
} from '@lcs/contracts/api/media';
import { invalid, isRefusal, Refusal } from '@lcs/contracts/refusal';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { newId } from '../../platform/ids';
import { isOutage } from '../../platform/outage';
import { mediaKey, PDF_FILE, PHOTO_FILE, signedUrl, SOURCE_FILE } from './files';
import { PhotoQueue } from './photoQueue';
import { chargeQuota, finishUpload, UPLOADS_PER_MINUTE, type NewUpload } from './quota';
import { abandonUpload } from './removal';
import { keepMedia } from './stored';

const PDF_MARK = '%PDF-';
/** The quota is charged this far ahead of the bytes, which arrive with no stated length. */
const CHARGE_STEP = 2 * MEGABYTE;

/** The multipart parser throws plain errors at a body that is malformed or cut short. */
function blameSender(error: Error): never {
  const isOurs = isOutage(error) && error.message !== 'aborted';
  const isKnown = isOurs || isRefusal(error) || 'statusCode' in error || 'syscall' in error;
  throw isKnown ? error : invalid('file', 'file_unreadable');
}

async function receive(
  context: Context,
  upload: NewUpload,
  { file }: MultipartFile,
  path: string,
): Promise<{ bytes: number; sha256: string }> {
  const maxBytes = upload.purpose === 'video' ? MAX_VIDEO_BYTES : MAX_PHOTO_BYTES;
  const charge = (least: number): Promise<number> =>
    chargeQuota(context, upload, { least, wanted: least + CHARGE_STEP, isResumable: false });
  const checksum = createHash('sha256');
  let [bytes, charged] = [0, 0];
  await pipeline(
    file,
    async function* (chunks: AsyncIterable<Buffer>) {
      charged = await charge(0);
      for await (const chunk of chunks) {
        if ((bytes += chunk.length) > maxBytes) throw new Refusal('too_large');
        if (bytes > charged) charged = await charge(bytes);
        checksum.update(chunk);
        yield chunk;
      }
      if (file.truncated) throw new Refusal('too_large');
    },
    createWriteStream(path),
  ).catch(blameSender);
  return { bytes, sha256: checksum.digest('hex') };
}

export function addUpload(context: Context): void {
  const { http, files, scratch, log } = context;
  const photos = new PhotoQueue(context);

  /** Resolves to the name of the upload's main file. */
  async function store(upload: NewUpload, path: string): Promise<string> {
    if (upload.purpose === 'video') {
      await files.adopt(mediaKey(upload.id, SOURCE_FILE), path);
      return SOURCE_FILE;
    }
    const start = await text(createReadStream(path, { end: PDF_MARK.length - 1 }));
    if (upload.purpose === 'licence' && start === PDF_MARK) {
      await keepMedia(context, upload, PDF_FILE, createReadStream(path));
      return PDF_FILE;
    }
    await photos.prepare(upload, path);
    return PHOTO_FILE;
  }

  async function accept(request: FastifyRequest, ownerId: string): Promise<UploadedMedia> {
    const part = await request
      .file({ limits: { fileSize: MAX_VIDEO_BYTES, files: 1, fields: 4, fieldSize: 100 } })
      .catch(blameSender);
    if (!part) throw invalid('file', 'required');
    const field = part.fields.purpose;
    const purpose = mediaPurpose.safeParse(field && 'value' in field && field.value).data;
    if (!purpose) throw invalid('purpose', 'bad_value');

    const upload = { id: newId(), ownerId, purpose };
    try {
      return await scratch.use(async (folder) => {
        const path = join(folder, SOURCE_FILE);
        const received = await receive(context, upload, part, path);
        const name = await store(upload, path);
        await finishUpload(context, upload, { ...received, name });
        return { id: upload.id, url: signedUrl(context, upload.id, name) };
      });
    } catch (error) {
      await abandonUpload(context, upload.id).catch((err: unknown) =>
        log.warn({ err }, 'A failed upload is left for the sweep'),
      );
      throw error;
    }
  }

  http.handle(
    mediaRoutes.upload,
    ({ viewer, request }) =>
      // What is left of a refused body would block the connection's next request.
      accept(request, viewer.id).finally(() => request.raw.unpipe().resume()),
    { limit: { max: UPLOADS_PER_MINUTE, perSec: 60 } },
  );
}
