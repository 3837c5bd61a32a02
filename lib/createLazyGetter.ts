/** Defers `createValue` until the first call, and returns its result from then on. */
export function createLazyGetter<Value extends object>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}
