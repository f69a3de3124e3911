import { z } from 'zod';
import type { Desks } from './rules/desks';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** One REST call: the server validates with it, clients type with it, and /docs describes it. */
export interface Route {
  method: Method;
  /** It needs a session unless `isPublic`. */
  path: string;
  summary: string;
  isPublic?: true;
  /** The staff desks that may call it. Every path under `/staff/` must name some. */
  desks?: Desks;
  /** Moves the caller's money, so it needs an `Idempotency-Key` header. */
  isPayment?: true;
  /** Guards a life or money. It is served ahead of other work, and to an app that must update. */
  isUrgent?: true;
  /** Stays open to an account that is closing but still holds money. */
  allowClosing?: true;
  /** Stays open to a session whose PIN has yet to be entered. It must show nothing of the account. */
  allowLocked?: true;
  /** Without it, every `:name` in the path is an id. */
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** A multipart body, which the handler streams and checks itself. */
  form?: z.ZodType;
  reply: z.ZodType;
  /** For a reply that is a file, its possible media types. */
  fileTypes?: readonly string[];
}

type DesksFor<Path> = Path extends `/staff/${string}` ? { desks: Desks } : unknown;

export function route<const R extends Route>(definition: R & DesksFor<R['path']>): R {
  return definition;
}

type PathNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | PathNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<R extends Route> = R extends { params: z.ZodType }
  ? z.output<R['params']>
  : Record<PathNames<R['path']>, string>;
export type QueryOf<R extends Route> = z.output<R['query']>;
export type BodyOf<R extends Route> = z.output<R['body']>;
export type ReplyOf<R extends Route> = z.output<R['reply']>;

/** What a client passes to make the call. */
export type InputOf<R extends Route> = ([PathNames<R['path']>] extends [never]
  ? { params?: undefined }
  : { params: ParamsOf<R> }) &
  (R extends { body: z.ZodType } ? { body: z.input<R['body']> } : { body?: undefined }) &
  (R extends { isPayment: true } ? { key: string } : { key?: undefined }) & {
    query?: Partial<QueryOf<R>>;
  };

export function fillPath(path: string, params: Record<string, unknown> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}

/** One kind of WebSocket frame, `{event, data}`. */
export interface ServerEvent<Data extends z.ZodType = z.ZodType> {
  name: string;
  summary: string;
  data: Data;
}

export function serverEvent<Data extends z.ZodType>(event: ServerEvent<Data>): ServerEvent<Data> {
  return event;
}

/** Browsers cannot set headers on a WebSocket, so they offer `[SOCKET_PROTOCOL, token]`. */
export const SOCKET_PROTOCOL = 'bearer';
/** The close code that means the session is over. Any other close is worth a reconnect. */
export const SOCKET_SIGNED_OUT = 4401;

export const socketReady = serverEvent({
  name: 'ready',
  summary: 'The first frame: my events arrive from now on',
  data: z.object({}),
});
export const socketPong = serverEvent({
  name: 'pong',
  summary: 'The answer to `ping`',
  data: z.object({}),
});
export const topicHeard = serverEvent({
  name: 'subscribed',
  summary: "A topic's events will arrive from now on",
  data: z.object({ topic: z.string() }),
});

export const clientFrame = z.discriminatedUnion('event', [
  z.object({ event: z.literal('ping') }),
  z.object({
    event: z.enum(['subscribe', 'unsubscribe']),
    data: z.object({ topic: z.string().regex(/^[a-z]+(:[\w-]{1,64})?$/) }),
  }),
]);
export type ClientFrame = z.infer<typeof clientFrame>;
