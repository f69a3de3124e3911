import { describeIssue, isRefusal, Refusal } from '@lcs/contracts/refusal';
import { formatAmount } from '@lcs/contracts/rules/money';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import { isOutage } from '../outage';

function toRefusal(error: FastifyError): Refusal {
  if (isRefusal(error)) return error;
  if (error instanceof ZodError && error.issues[0])
    return new Refusal('invalid', describeIssue(error.issues[0]));
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.statusCode === 404) return new Refusal('not_found');
  if (error.statusCode && error.statusCode < 500)
    return new Refusal('invalid', { field: '', cause: 'bad_value' });
  return new Refusal(isOutage(error) ? 'unavailable' : 'server_error');
}

/** The English text with its details filled in, for callers that do not translate `code`. */
function messageOf({ message, details }: Refusal): string {
  return message.replace(/\{\{(\w+)(?:, (\w+))?}}/g, (_, name: string, format?: string) => {
    const value = details[name];
    if (format === 'money') return `${formatAmount(Number(value))} LYD`;
    return format === 'wait' ? `${value} s` : String(value);
  });
}

export function sendRefusal(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const refusal = toRefusal(error);
  if (refusal.status >= 500 && refusal !== error)
    request.log.error({ err: error, req: request }, 'A request failed');
  const { retryAfterSec } = refusal.details;
  if (retryAfterSec) reply.header('retry-after', retryAfterSec);
  return reply
    .code(refusal.status)
    .type('application/json')
    .send(JSON.stringify({ code: refusal.code, message: messageOf(refusal), ...refusal.details }));
}
