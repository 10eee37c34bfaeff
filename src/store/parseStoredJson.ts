import type { z } from 'zod';

/** Returns undefined when `json` is absent, malformed or fails `schema`. */
export function parseStoredJson<Value>(
  json: string | null | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  try {
    return schema.safeParse(JSON.parse(json ?? 'null')).data;
  } catch {
    return undefined;
  }
}
