import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_PHOTO_EDGE } from '@lcs/contracts/api/media';
import { invalid } from '@lcs/contracts/refusal';
import sharp from 'sharp';
import { PHOTO_FILE, SOURCE_FILE, THUMBNAIL_FILE } from './files';

const THUMBNAIL_EDGE = 320;
const MAX_PIXELS = 64_000_000;

// Only photo decoders may see an upload: an SVG, for one, can name other files.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });
sharp.cache(false);

/** Writes an upright photo and its thumbnail. sharp drops all metadata unless told to keep it. */
export async function preparePhoto(folder: string): Promise<void> {
  const resized = (edge: number): Promise<Buffer> =>
    sharp(join(folder, SOURCE_FILE), {
      limitInputPixels: MAX_PIXELS,
      autoOrient: true,
      failOn: 'error',
    })
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: '#fff' })
      .jpeg({ quality: 78 })
      .toBuffer()
      .catch(() => Promise.reject(invalid('file', 'file_unreadable')));
  const [photo, thumbnail] = await Promise.all([resized(MAX_PHOTO_EDGE), resized(THUMBNAIL_EDGE)]);
  await writeFile(join(folder, PHOTO_FILE), photo);
  await writeFile(join(folder, THUMBNAIL_FILE), thumbnail);
}
