import { randomUUID } from 'node:crypto';
import { mediaRoutes, type MediaPurpose, type UploadedMedia } from '@lcs/contracts/api/media';
import type { RefusalCode } from '@lcs/contracts/messages/index';
import { Refusal, type RefusalDetails } from '@lcs/contracts/refusal';
import { fillPath, type InputOf, type ReplyOf, type Route } from '@lcs/contracts/route';
import type { FastifyInstance, InjectOptions } from 'fastify';

/** A payment with no key gets a fresh one. */
type LocalInput<R extends Route> = Omit<InputOf<R>, 'key'> & { key?: string };

/** Calls the real routes from inside the process, for demo content and tests. Refusals are thrown. */
export class LocalClient {
  constructor(
    private readonly app: FastifyInstance,
    readonly token?: string,
  ) {}

  call<R extends Route>(route: R, input?: LocalInput<R>): Promise<ReplyOf<R>> {
    const {
      params,
      query = {},
      body,
      key = randomUUID(),
    } = (input ?? {}) as Partial<{
      params: Record<string, unknown>;
      query: object;
      body: object;
      key: string;
    }>;
    return this.send({
      method: route.method,
      url: fillPath(route.path, params),
      query: Object.fromEntries(
        Object.entries(query).flatMap(([name, value]) =>
          value == null ? [] : [[name, String(value)]],
        ),
      ),
      headers: route.isPayment && { 'idempotency-key': key },
      payload: body,
    });
  }

  upload(purpose: MediaPurpose, bytes: Uint8Array<ArrayBufferLike>): Promise<UploadedMedia> {
    return this.sendFile(mediaRoutes.upload, { purpose }, bytes);
  }

  sendFile<R extends Route>(
    { method, path }: R,
    fields: Record<string, string>,
    bytes: Uint8Array<ArrayBufferLike>,
    name = 'upload',
  ): Promise<ReplyOf<R>> {
    const form = new FormData();
    for (const [field, value] of Object.entries(fields)) form.set(field, value);
    form.set('file', new Blob([Uint8Array.from(bytes)]), name);
    return this.send({ method, url: path, payload: form });
  }

  private async send<Reply>(request: InjectOptions): Promise<Reply> {
    const headers = {
      ...request.headers,
      ...(this.token && { authorization: `Bearer ${this.token}` }),
    };
    const response = await this.app.inject({ ...request, headers });
    const isJson = String(response.headers['content-type']).includes('json');
    if (response.statusCode < 400) return isJson ? response.json() : (response.rawPayload as Reply);
    const { code, ...details } = response.json<{ code: RefusalCode } & RefusalDetails>();
    throw new Refusal(code, details);
  }
}
