/** Returns a function whose callers share one call of `task`. A rejection is not memoized. */
export function memoizeSuccess<Value>(task: () => Promise<Value>): () => Promise<Value> {
  let result: Promise<Value> | null = null;
  return () => {
    result ??= task().catch((error: unknown) => {
      result = null;
      throw error;
    });
    return result;
  };
}
