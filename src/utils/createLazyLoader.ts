/** Returns a getter that calls `load` on first use and then returns the same value. */
export function createLazyLoader<Value extends object>(load: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= load());
}
