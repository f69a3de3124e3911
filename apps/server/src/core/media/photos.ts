import { MAX_PHOTO_EDGE } from '@lcs/contracts/api/media';
import { invalid, isRefusal, Refusal } from '@lcs/contracts/refusal';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { decodeHeic } from './heic';

const THUMBNAIL_EDGE = 320;
/** A phone's 200 megapixels, in a format that is shrunk a few lines at a time. */
const MAX_STREAMED_PIXELS = 210_000_000;
/** A phone's 64 megapixels, in a format that has to be held whole. */
const MAX_HELD_PIXELS = 65_000_000;

// Only photo decoders may see an upload: an SVG, for one, can name other files.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: [
    'VipsForeignLoadJpeg',
    'VipsForeignLoadPng',
    'VipsForeignLoadWebp',
    'VipsForeignLoadHeif',
  ],
});
sharp.cache(false);

function maxPixelsOf({ format, isProgressive }: Metadata): number {
  return format === 'jpeg' && !isProgressive ? MAX_STREAMED_PIXELS : MAX_HELD_PIXELS;
}

async function open(path: string): Promise<Sharp> {
  const picture = sharp(path, { limitInputPixels: false, autoOrient: true, failOn: 'error' });
  const header = await picture.metadata();
  const maxPixels = maxPixelsOf(header);
  if (header.width * header.height > maxPixels) throw new Refusal('too_large');
  // sharp reads a HEIC's header, but carries no decoder for its picture.
  if (header.compression !== 'hevc') return picture;
  const { data, ...size } = await decodeHeic(path, maxPixels);
  return sharp(data, { raw: { ...size, channels: 4 } });
}

function shrink(picture: Sharp, edge: number): Promise<Buffer> {
  return picture
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#fff' })
    .jpeg({ quality: 78 })
    .toBuffer();
}

/** An upright photo and its thumbnail. sharp drops all metadata unless told to keep it. */
export async function shrinkPhoto(path: string): Promise<{ photo: Buffer; thumbnail: Buffer }> {
  try {
    const photo = await shrink(await open(path), MAX_PHOTO_EDGE);
    return { photo, thumbnail: await shrink(sharp(photo), THUMBNAIL_EDGE) };
  } catch (error) {
    // The decoders' errors have no code. One that has is the server's own.
    if (isRefusal(error) || (error instanceof Error && 'code' in error)) throw error;
    throw invalid('file', 'file_unreadable');
  }
}
