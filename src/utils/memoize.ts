/** Returns a function that shares one call of `start` among all callers, until that call rejects. */
export function memoizeUntilRejected<Result>(start: () => Promise<Result>): () => Promise<Result> {
  let sharedResult: Promise<Result> | null = null;
  return () => {
    if (sharedResult === null) {
      sharedResult = start();
      sharedResult.catch(() => (sharedResult = null));
    }
    return sharedResult;
  };
}
