import { MAX_VIDEO_BYTES } from '@lcs/contracts/api/media';
import type { FastifySchema } from 'fastify';
import { z } from 'zod';
import { REFUSALS_REPLY, SESSION_SECURITY } from '../../platform/http/reference';

// The tus library checks these requests itself, so they are only described here.

const version = z.object({ 'tus-resumable': z.literal('1.0.0') });

function described(
  summary: string,
  status: number,
  reply: string,
  request: FastifySchema = {},
): FastifySchema {
  return {
    summary: `tus 1.0: ${summary}`,
    description: 'A malformed tus header is refused in plain text.',
    tags: ['media'],
    security: SESSION_SECURITY,
    described: {
      headers: version,
      response: { [status]: z.null().describe(reply), ...REFUSALS_REPLY },
      ...request,
    },
  };
}

export const TUS_REFERENCE = {
  options: described('what the server supports', 204, 'See `Tus-Extension` and `Tus-Max-Size`.', {
    headers: undefined,
    security: [],
  }),
  post: described(
    'begin a video upload',
    201,
    '`Location` is its path, which ends in its media id.',
    {
      headers: version.extend({ 'upload-length': z.int().min(1).max(MAX_VIDEO_BYTES) }),
    },
  ),
  head: described('how much has arrived', 200, 'See `Upload-Offset` and `Upload-Length`.'),
  patch: described('send more bytes', 204, '`Upload-Offset` is how much has now arrived.', {
    headers: version.extend({ 'upload-offset': z.int().min(0) }),
    consumes: ['application/offset+octet-stream'],
    body: z.file(),
  }),
  delete: described('cancel an unfinished upload', 204, 'Cancelled.'),
};
