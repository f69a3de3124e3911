import type { IncomingMessage } from 'node:http';
import { MAX_VIDEO_BYTES } from '@lcs/contracts/api/media';
import { UPLOADS_PATH } from '@lcs/contracts/api/uploads';
import { id as idField } from '@lcs/contracts/fields';
import type { RefusalCode } from '@lcs/contracts/messages/index';
import { invalid, isRefusal, notFound, Refusal } from '@lcs/contracts/refusal';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { Server, type ServerOptions } from '@tus/server';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../context';
import { newId } from '../../platform/ids';
import { isOutage } from '../../platform/outage';
import { assertMayPost } from '../identity/public';
import { chargeQuota, UPLOADS_PER_MINUTE } from './quota';
import { ResumableStore } from './resumableStore';
import { TUS_REFERENCE } from './tusReference';
import { uploadLocker } from './uploadLocker';

/** How long a request that was asked for its lock may go on writing. */
const LOCK_DRAIN_MS = 200;
const IDLE_LIMIT_MS = 2 * MINUTE_MS;

type TusRequest = Parameters<NonNullable<ServerOptions['onUploadCreate']>>[0];

/** Who is calling, and about which upload of theirs. */
interface TusCall {
  ownerId: string;
  uploadId: string | undefined;
}

const uploadParams = z.object({ id: idField });

const CODE_BY_TUS_STATUS: Record<number, RefusalCode> = {
  400: 'invalid',
  403: 'invalid',
  404: 'not_found',
  409: 'conflict',
  410: 'not_found',
  413: 'too_large',
  501: 'invalid',
};

function toRefusal(error: Error | { status_code: number }): Refusal {
  if (isRefusal(error)) return error;
  if (isOutage(error)) return new Refusal('unavailable');
  const code = 'status_code' in error ? CODE_BY_TUS_STATUS[error.status_code] : undefined;
  return code === 'invalid' ? invalid('file', 'bad_value') : new Refusal(code ?? 'server_error');
}

/** The tus protocol, for videos. An upload exists only for the person who began it. */
export function addResumableUploads(context: Context): void {
  const { http, db, clock, log } = context;
  const calls = new Map<IncomingMessage, TusCall>();
  const callOf = (request: TusRequest): TusCall => {
    const call = calls.get(request.runtime?.node?.req as IncomingMessage);
    if (!call) throw notFound();
    return call;
  };

  const tus = new Server({
    path: UPLOADS_PATH,
    datastore: new ResumableStore(context),
    locker: uploadLocker(context),
    lockDrainTimeout: LOCK_DRAIN_MS,
    maxSize: MAX_VIDEO_BYTES,
    relativeLocation: true,
    disableTerminationForFinishedUploads: true,
    allowedOrigins: [],
    namingFunction: () => newId(),
    // tus would read the id from the URL's end, where a query could name someone else's upload.
    getFileIdFromRequest: (request) => callOf(request).uploadId,
    async onUploadCreate(request, { id, size }) {
      const { ownerId } = callOf(request);
      if (!size) throw invalid('file', 'required');
      await assertMayPost(clock, db, ownerId);
      await chargeQuota(
        context,
        { id, ownerId, purpose: 'video' },
        { least: size, isResumable: true },
      );
      return {};
    },
    onResponseError(_request, error) {
      const { status, code, message, details } = toRefusal(error);
      if (status >= 500) log.error({ err: error }, 'An upload failed');
      return { status_code: status, body: JSON.stringify({ code, message, ...details }) };
    },
  });

  async function relay(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    const ownerId = request.viewer?.id ?? '';
    const uploadId = uploadParams.safeParse(request.params).data?.id;
    if (uploadId)
      await db
        .selectFrom('uploads')
        .select('id')
        .where((eb) => eb.and({ id: uploadId, ownerId, isResumable: true }))
        .executeTakeFirstOrThrow(notFound);
    calls.set(request.raw, { ownerId, uploadId });
    request.raw.setTimeout(IDLE_LIMIT_MS);
    reply.hijack();
    await tus.handle(request.raw, reply.raw).finally(() => calls.delete(request.raw));
  }

  void http.app.register(async (scope) => {
    // tus streams the body itself.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _body, done) => done(null));
    scope.addHook('onRequest', async (request) => {
      if (request.method !== 'OPTIONS')
        request.viewer = await http.admit(request, { path: UPLOADS_PATH });
    });
    // Senders resume by themselves, so a stopping server need not wait for them.
    scope.addHook('preClose', async () => calls.forEach((_call, request) => request.destroy()));

    const one = `${UPLOADS_PATH}/:id`;
    const params = uploadParams;
    scope.options(UPLOADS_PATH, { schema: TUS_REFERENCE.options }, relay);
    scope.post(
      UPLOADS_PATH,
      {
        schema: TUS_REFERENCE.post,
        config: { rateLimit: { max: UPLOADS_PER_MINUTE, timeWindow: MINUTE_MS } },
      },
      relay,
    );
    scope.head(
      one,
      { schema: { ...TUS_REFERENCE.head, params }, config: { swagger: { exposeHeadRoute: true } } },
      relay,
    );
    scope.patch(one, { schema: { ...TUS_REFERENCE.patch, params } }, relay);
    scope.delete(one, { schema: { ...TUS_REFERENCE.delete, params } }, relay);
  });
}
