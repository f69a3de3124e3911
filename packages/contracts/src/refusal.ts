import { z } from 'zod';
import { CAUSES, REFUSALS, type Cause, type RefusalCode } from './messages/index';

export const refusalBody = z.looseObject({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
  cause: z.string().optional(),
  triesLeft: z.int().optional(),
  retryAfterSec: z.int().optional(),
});

export type RefusalDetails = Record<string, string | number | null | undefined>;

/** A typed "no": thrown by the server, sent as `{code, message, …details}`, rethrown by clients. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly details: RefusalDetails = {},
  ) {
    super(REFUSALS[code].en);
  }

  get status(): number {
    return REFUSALS[this.code].status;
  }
}

export function isRefusal(error: unknown, code?: RefusalCode): error is Refusal {
  return error instanceof Refusal && (code === undefined || error.code === code);
}

export function invalid(field: string, cause: Cause): Refusal {
  return new Refusal('invalid', { field, cause });
}

/** For `executeTakeFirstOrThrow`. */
export function notFound(): Refusal {
  return new Refusal('not_found');
}

export type FieldFault = { field: string; cause: Cause; limit?: number };

/** Names the field and a translatable cause, for the server's replies and the app's forms. */
export function describeIssue(issue: z.core.$ZodIssue): FieldFault {
  const field = issue.path.join('.');
  if (issue.message in CAUSES) return { field, cause: issue.message as Cause };
  const isMissing = issue.input === undefined || issue.input === '';
  switch (issue.code) {
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin === 'array') return { field, cause: 'too_few', limit };
      if (issue.origin !== 'string') return { field, cause: 'too_small', limit };
      return isMissing ? { field, cause: 'required' } : { field, cause: 'too_short', limit };
    }
    case 'too_big': {
      const limit = Number(issue.maximum);
      if (issue.origin === 'array') return { field, cause: 'too_many', limit };
      return { field, cause: issue.origin === 'string' ? 'too_long' : 'too_big', limit };
    }
    default:
      return { field, cause: isMissing ? 'required' : 'bad_value' };
  }
}
