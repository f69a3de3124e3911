import { z } from 'zod';
import { id } from '../fields';
import { route } from '../route';

export const MEDIA_PURPOSES = [
  'video',
  'listing',
  'avatar',
  'chat',
  'licence',
  'document',
  'selfie',
  'avatar',
] as const;
export const mediaPurpose = z.enum(MEDIA_PURPOSES);
export type MediaPurpose = z.infer<typeof mediaPurpose>;

export const MEGABYTE = 1024 * 1024;
export const MAX_VIDEO_BYTES = 200 * MEGABYTE;
/** A phone's 200-megapixel photo, which a browser may send as it is. */
export const MAX_PHOTO_BYTES = 60 * MEGABYTE;
export const MAX_PHOTO_EDGE = 1600;
/** What one person may upload in a day. Videos have their own share, so they never block a document. */
export const DAILY_UPLOAD_BYTES = { video: 5 * MAX_VIDEO_BYTES, other: 5 * MAX_PHOTO_BYTES };

export const uploadedMedia = z.object({ id, url: z.string() });
export type UploadedMedia = z.infer<typeof uploadedMedia>;

export const mediaRoutes = {
  upload: route({
    method: 'POST',
    path: '/media',
    summary: 'Upload a file as multipart: `purpose`, then `file`',
    form: z.object({ purpose: mediaPurpose, file: z.file() }),
    reply: uploadedMedia,
  }),
  file: route({
    method: 'GET',
    path: '/media/:id/:name',
    summary: "A file's bytes, with range requests. Private and hidden files need a signed URL",
    isPublic: true,
    params: z.object({ id, name: z.string().regex(/^\w[\w.-]{0,40}$/) }),
    query: z.object({ expires: z.coerce.number().optional(), signature: z.string().optional() }),
    reply: z.unknown(),
    fileTypes: ['video/mp4', 'image/jpeg', 'application/pdf'],
  }),
};
