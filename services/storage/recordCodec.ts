import {z} from 'zod';
import {AppError} from '../../models';

/** Returns undefined when `json` is malformed or violates `schema`. */
export function decodeRecord<Value>(
  schema: z.ZodType<Value>,
  json: string,
): Value | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

/** Throws `input/invalid`, so that nothing is written that could not be read back. */
export function validateRecord<Value>(
  schema: z.ZodType<Value>,
  record: Value,
): Value {
  const result = schema.safeParse(record);
  if (!result.success) {
    throw new AppError('input/invalid', z.prettifyError(result.error));
  }
  return result.data;
}
