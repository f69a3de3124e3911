import { id } from '@lcs/contracts/fields';
import { Refusal } from '@lcs/contracts/refusal';
import { SOCKET_PROTOCOL, SOCKET_SIGNED_OUT, type Route } from '@lcs/contracts/route';
import { hasDesk } from '@lcs/contracts/rules/desks';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import { inLane, type Lane } from '../lanes';
import type { Hub } from '../realtime/hub';
import { Admission, laneOf } from './admission';
import type { Call, Handler, RouteOptions, SessionFinder, Viewer } from './handler';
import { fileReply, REFUSALS_REPLY, SESSION_SECURITY } from './reference';

declare module 'fastify' {
  interface FastifyRequest {
    viewer: Viewer | undefined;
  }
  interface FastifyContextConfig {
    lane?: Lane;
    isPayment?: true;
  }
}

const KEY_HEADER = 'idempotency-key';
const paymentHeaders = z.looseObject({
  [KEY_HEADER]: id.describe(
    'A new UUID for each payment. Sent again, it returns the first result.',
  ),
});

const SOCKET_SCHEMA: FastifySchema = {
  summary: 'The WebSocket',
  description:
    'Frames are `{event, data}`. Schemas lists the `data` of each event under its name, and what a ' +
    `client may send as \`clientFrame\`. A browser offers the subprotocols \`${SOCKET_PROTOCOL}\` and ` +
    `its token, in place of the header. The close code ${SOCKET_SIGNED_OUT} means that the session has ended.`,
  tags: ['ws'],
  security: SESSION_SECURITY,
  // The WebSocket plug-in hides its routes.
  described: { hide: false, response: { 101: z.null().describe('Connected.'), ...REFUSALS_REPLY } },
};

function tokenOf({ headers }: FastifyRequest): string {
  const [offer, offered] = headers['sec-websocket-protocol']?.split(/,\s*/) ?? [];
  return (
    /^Bearer (.+)$/i.exec(headers.authorization ?? '')?.[1] ??
    (offer === SOCKET_PROTOCOL ? (offered ?? '') : '')
  );
}

function schemaOf(route: Route): FastifySchema {
  const names = route.path.match(/(?<=:)\w+/g);
  const params =
    route.params ?? (names && z.object(Object.fromEntries(names.map((name) => [name, id]))));
  return {
    summary: route.summary,
    ...(route.desks && { description: `For these desks: ${route.desks.join(', ')}.` }),
    tags: [route.path.split('/')[1] ?? ''],
    security: route.isPublic ? [] : SESSION_SECURITY,
    response: { 200: route.reply, ...REFUSALS_REPLY },
    ...(params && { params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...(route.isPayment && { headers: paymentHeaders }),
    described: {
      ...(route.form && { body: route.form, consumes: ['multipart/form-data'] }),
      ...(route.fileTypes && { response: { 200: fileReply(route.fileTypes), ...REFUSALS_REPLY } }),
    },
  };
}

/** Mounts the contracts' routes, deciding in one place who may call each. */
export class Router {
  constructor(
    readonly app: FastifyInstance,
    private readonly sessions: SessionFinder,
    private readonly admission: Admission,
  ) {
    app.decorateRequest('viewer');
  }

  handle<R extends Route>(route: R, handler: Handler<R>, options: RouteOptions = {}): void {
    const { limit, isHeavy } = options;
    const lane = laneOf(route, isHeavy);
    this.app.route({
      method: route.method,
      url: route.path,
      schema: schemaOf(route),
      config: {
        lane,
        isPayment: route.isPayment,
        ...(limit && { rateLimit: { max: limit.max, timeWindow: limit.perSec * 1000 } }),
      },
      onRequest: async (request) => {
        if (route.isPublic) await this.admission.enter(request, route);
        else request.viewer = await this.admit(request, route);
      },
      handler: async (request, reply) => {
        const { params, query, body } = request;
        // A body can be held back until after its session has ended.
        const viewer =
          request.viewer && route.body ? await this.viewerOf(request, route) : request.viewer;
        const key = request.headers[KEY_HEADER];
        if (isHeavy) await this.admission.takeHeavyTurn(viewer?.id ?? request.ip, reply);
        return inLane(lane, () =>
          handler({ params, query, body, viewer, key, request, reply } as Call<R>),
        );
      },
    });
  }

  /** The caller, if they may use this path. Also guards routes that a library mounts. */
  async admit(request: FastifyRequest, route: Partial<Route>): Promise<Viewer> {
    await this.admission.enter(request, route);
    return this.viewerOf(request, route);
  }

  private async viewerOf(request: FastifyRequest, route: Partial<Route>): Promise<Viewer> {
    const token = tokenOf(request);
    const viewer = await inLane(laneOf(route), () => this.sessions.authenticate(token));
    if (!viewer) throw new Refusal('signed_out', { reason: await this.sessions.whyEnded(token) });
    if (viewer.isLocked && !route.allowLocked) throw new Refusal('session_locked');
    if (route.desks && !hasDesk(viewer.desks, route.desks)) {
      throw new Refusal(viewer.needsAuthenticator ? 'authenticator_required' : 'forbidden');
    }
    if (viewer.isClosing && !route.allowClosing) throw new Refusal('account_closing');
    return viewer;
  }

  serveSocket(hub: Hub): void {
    const path = '/ws';
    const onRequest = async (request: FastifyRequest): Promise<void> => {
      request.viewer = await this.admit(request, { path, allowClosing: true });
    };
    this.app.get(
      path,
      { websocket: true, schema: { ...SOCKET_SCHEMA }, onRequest },
      (socket, request) => {
        const token = tokenOf(request);
        if (request.viewer)
          hub.accept({ socket, wire: request.raw.socket }, request.viewer, () =>
            this.sessions.authenticate(token),
          );
      },
    );
  }
}
