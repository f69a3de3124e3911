import { REFUSALS, type RefusalCode } from '@lcs/contracts/messages/index';
import { Refusal, refusalBody, type RefusalDetails } from '@lcs/contracts/refusal';
import { fillPath, type InputOf, type ReplyOf, type Route } from '@lcs/contracts/route';
import { APP_VERSION_HEADER } from '@lcs/contracts/rules/appVersion';
import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import { connection } from './connection';
import { noteServerDate } from './serverClock';

const TIMEOUT_MS = 20_000;

/** A route that takes nothing can be called with nothing. */
export type InputArgs<R extends Route, Options> =
  object extends InputOf<R>
    ? [input?: InputOf<R>, options?: Options]
    : [input: InputOf<R>, options?: Options];

export const http = create({ timeout: TIMEOUT_MS });

function toRefusal(error: unknown): Refusal {
  const body = refusalBody.safeParse(isAxiosError(error) && error.response?.data).data;
  // No reply, or one from a proxy or a Wi-Fi sign-in page: the server may not have heard us.
  if (!body) return new Refusal('unreachable');
  const { code, message: _message, ...details } = body;
  return new Refusal(
    code in REFUSALS ? (code as RefusalCode) : 'server_error',
    details as RefusalDetails,
  );
}

/** Makes one call. Every failure is thrown as a `Refusal`. */
export function call<R extends Route>(
  route: R,
  ...args: InputArgs<R, AxiosRequestConfig>
): Promise<ReplyOf<R>> {
  return callAs(connection.token, route, ...args);
}

/** The same, for a session that may not be the present one. Its 401 signs no other out. */
export async function callAs<R extends Route>(
  token: string | undefined,
  route: R,
  ...[input, config]: InputArgs<R, AxiosRequestConfig>
): Promise<ReplyOf<R>> {
  const { params, query, body, key } = (input ?? {}) as {
    params?: Record<string, unknown>;
    query?: object;
    body?: object;
    key?: string;
  };
  const { origin } = connection;
  try {
    const { data, headers } = await http.request<ReplyOf<R>>({
      method: route.method,
      url: `${origin}${fillPath(route.path, params)}`,
      params: query,
      data: body ?? (route.method === 'GET' ? undefined : {}),
      ...config,
      headers: {
        Authorization: token && `Bearer ${token}`,
        'Idempotency-Key': key,
        [APP_VERSION_HEADER]: connection.appVersion,
        ...config?.headers,
      },
    });
    if (typeof data === 'object' || config?.responseType) {
      noteServerDate(headers.date);
      return data;
    }
  } catch (error) {
    const refusal = toRefusal(error);
    if (refusal.code === 'signed_out' && token && token === connection.token)
      connection.onSignedOut();
    if (refusal.code === 'update_required') connection.onOutdated?.();
    throw refusal;
  }
  throw new Refusal('unreachable');
}
