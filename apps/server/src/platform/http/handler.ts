import type { BodyOf, ParamsOf, QueryOf, ReplyOf, Route } from '@lcs/contracts/route';
import type { Desk } from '@lcs/contracts/rules/desks';
import type { FastifyReply, FastifyRequest } from 'fastify';

/** Who is calling. */
export interface Viewer {
  id: string;
  sessionId: string;
  /** The desks whose powers this session has now. A citizen has none. */
  desks: Desk[];
  /** An operator in production who has yet to give an authenticator code. */
  needsAuthenticator: boolean;
  isClosing: boolean;
  /** Signed in by a code, with the account's PIN yet to be entered. */
  isLocked: boolean;
}

export type Authenticate = (token: string) => Promise<Viewer | undefined>;

export interface SessionFinder {
  authenticate: Authenticate;
  /** Why a token that once worked no longer does. */
  whyEnded(token: string): Promise<string | undefined>;
}

type MomentField = `${string}At` | `${string}Until`;

/** A reply as a handler builds it: a field named `…At` or `…Until` may still be a `Date`. */
export type WithDates<Wire> = Wire extends object
  ? { [Key in keyof Wire]: Key extends MomentField ? Wire[Key] | Date : WithDates<Wire[Key]> }
  : Wire;

export interface Call<R extends Route> {
  params: ParamsOf<R>;
  query: QueryOf<R>;
  body: BodyOf<R>;
  viewer: R extends { isPublic: true } ? undefined : Viewer;
  /** The idempotency key of a payment. */
  key: R extends { isPayment: true } ? string : undefined;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** Fields that the route's reply schema does not name are left out of the response. */
export type Handler<R extends Route> = (call: Call<R>) => Promise<WithDates<ReplyOf<R>>>;

export interface RouteOptions {
  /** Calls allowed to one user, or to one address on a public route. */
  limit?: { max: number; perSec: number };
  /** For a call that reads a great deal. One user's such calls take turns, apart from requests. */
  isHeavy?: true;
}
