/** Returns a getter that calls `create` on first use and then returns the same value. */
export function createLazyGetter<Value extends object>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}
