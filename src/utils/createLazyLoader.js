/** Returns a function that calls `load` once and shares its promise. A rejection is retried. */
export function createLazyLoader(load) {
  let promise = null;

  return () => {
    promise ??= load().catch(error => {
      promise = null;
      throw error;
    });
    return promise;
  };
}
