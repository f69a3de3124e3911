import fastJson, { type AnySchema } from 'fast-json-stringify';
import { z } from 'zod';

type Serialize = (reply: unknown) => string;

const serializers = new WeakMap<z.ZodType, Serialize>();

/** To choose among `anyOf` the serialiser validates the value, which is slow and fails a `Date`. */
function flattenChoice({ jsonSchema: node }: { jsonSchema: z.core.JSONSchema.BaseSchema }): void {
  const choices = node.anyOf ?? node.oneOf ?? [];
  const values = choices.filter((choice) => choice.type !== 'null');
  const [first] = values;
  const areObjects = values.every((value) => value.type === 'object');
  if (!first?.type || (values.length > 1 && !areObjects)) return;
  delete node.anyOf;
  delete node.oneOf;
  Object.assign(node, first, { nullable: values.length < choices.length });
  if (values.length === 1) return;
  node.required = [];
  node.properties = Object.fromEntries(
    values.flatMap((value) => Object.entries(value.properties ?? {})),
  );
}

function compile(schema: z.ZodType): Serialize {
  const json = z.toJSONSchema(schema, { target: 'draft-7', override: flattenChoice });
  // Written as a constant, a discriminator would name the wrong choice once choices are merged.
  return fastJson(
    JSON.parse(
      JSON.stringify(json, (key, value: unknown) => (key === 'const' ? undefined : value)),
    ) as AnySchema,
  );
}

/** Writes only the fields that the schema names, so a row's other columns cannot leak. */
export function replySerializer(schema: z.ZodType): Serialize {
  return (reply) => {
    // Compiled on first use: doing every route at once would slow each start by seconds.
    const serialize = serializers.get(schema) ?? compile(schema);
    serializers.set(schema, serialize);
    return serialize(reply);
  };
}
