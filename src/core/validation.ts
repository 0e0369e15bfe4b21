import type { Schema } from 'yup';

export interface Rule<ErrorCode> {
  schema: Schema;
  /** The result for a value that `schema` rejects. */
  error: ErrorCode;
}

/**
 * Returns the error code of the first rule that rejects `value`. It never exposes yup's
 * `ValidationError`, which contains the rejected value and therefore possibly a secret.
 */
export function findRuleError<ErrorCode>(
  rules: readonly Rule<ErrorCode>[],
  value: unknown,
): ErrorCode | undefined {
  return rules.find(({ schema }) => !schema.isValidSync(value))?.error;
}
