import type { z } from 'zod';

export type Schema = z.core.JSONSchema.JSONSchema;

/** A value that the schema accepts, with every optional field. `known` gives values by field name. */
export function sampleOf(schema: Schema, known: Record<string, unknown>, name = ''): unknown {
  const choice = (schema.anyOf ?? schema.oneOf)?.findLast(({ type }) => type !== 'null');
  if (choice) return sampleOf(choice, known, name);
  if (schema.enum) return schema.enum.find((value) => value === known[name]) ?? schema.enum[0];
  if (schema.const) return schema.const;
  if (name in known) return known[name];
  if (schema.type === 'object') {
    const fields = Object.entries(schema.properties ?? {}) as [string, Schema][];
    return Object.fromEntries(fields.map(([key, field]) => [key, sampleOf(field, known, key)]));
  }
  if (schema.type === 'array')
    return Array.from({ length: schema.minItems ?? 0 }, () =>
      sampleOf(schema.items as Schema, known),
    );
  if (schema.type === 'boolean') return true;
  if (schema.type !== 'string') return 1;
  return known[schema.format ?? ''] ?? 'نص للتجربة';
}

/** Copies of a value, each with one field, at any depth, set to `replacement`. */
export function withEachField(value: unknown, replacement: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, field]) =>
    [replacement, ...withEachField(field, replacement)].map((changed) =>
      Object.assign(structuredClone(value), { [key]: changed }),
    ),
  );
}
