import { notFound, Refusal } from '@lcs/contracts/refusal';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import type { Config } from '../config';
import { openPlain, type OpenFile } from './sealed';
import { mediaTypeOf, type ByteRange, type FileStore } from './store';

/** What range-parser answers when no part of the range is in the file. */
const UNSATISFIABLE = -1;

/** A malformed range, or several apart, gets the whole file, as HTTP allows. */
function rangeAsked(reply: FastifyReply, size: number, etag: string): ByteRange | undefined {
  const { range = '', 'if-range': version = etag } = reply.request.headers;
  if (!/^bytes=\d*-\d*$/.test(range) || version !== etag) return undefined;
  // range-parser refuses a request for more last bytes than there are.
  if (Number(/=-(\d+)/.exec(range)?.[1]) > size) return undefined;
  const ranges = parseRange(size, range);
  if (ranges === UNSATISFIABLE) {
    reply.header('content-range', `bytes */${size}`);
    throw new Refusal('past_the_end');
  }
  return Array.isArray(ranges) ? ranges[0] : undefined;
}

/** Streams a file through this process, with ranges and revalidation. */
export async function sendOpenFile(
  reply: FastifyReply,
  file: OpenFile | undefined,
): Promise<FastifyReply> {
  if (!file) throw notFound();
  const { key, size, changedAt } = file;
  const etag = `"${size.toString(16)}-${changedAt.getTime().toString(16)}"`;
  if (reply.request.headers['if-none-match']?.includes(etag))
    return reply.code(304).header('etag', etag).send();
  const range = rangeAsked(reply, size, etag);
  const bytes = await file.read(range);
  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  return reply
    .type(mediaTypeOf(key))
    .headers({
      etag,
      'accept-ranges': 'bytes',
      'content-length': range ? range.end - range.start + 1 : size,
    })
    .send(bytes);
}

/** Call it once the caller is known to have a right to the file. Behind nginx, nginx sends it. */
export async function sendFile(
  keeper: { config: Config; files: FileStore },
  reply: FastifyReply,
  key: string,
): Promise<FastifyReply> {
  if (!keeper.config.isSentByNginx) return sendOpenFile(reply, await openPlain(keeper, key));
  const headers = await keeper.files.nginxHeaders(key);
  return reply.type(mediaTypeOf(key)).headers(headers).send('');
}
