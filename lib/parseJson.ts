import type { z } from 'zod';

/** Parses and validates JSON text; `null` if it is absent, malformed or fails `schema`. */
export function parseJson<Value>(text: string | null, schema: z.ZodType<Value>): Value | null {
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
