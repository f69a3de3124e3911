import { notFound } from '@lcs/contracts/refusal';
import { pickBy } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import type { ZodType } from 'zod';

/** Checks each part of a request against its contract. An empty body or filter counts as none. */
export function checkInput(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body) void parseJson(request, body, done);
      else done(null, undefined);
    },
  );
  app.setValidatorCompiler<ZodType>(({ schema, httpPart }) => (input) => {
    const given = httpPart === 'querystring' ? pickBy(input, (value) => value !== '') : input;
    const parsed = schema.safeParse(given ?? {}, { reportInput: true });
    if (parsed.success) return { value: parsed.data };
    return { error: httpPart === 'params' ? notFound() : parsed.error };
  });
}
