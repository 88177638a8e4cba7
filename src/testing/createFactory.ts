/** Creates a function that builds a test value from `getDefaults` and its `overrides`. */
export function createFactory<Value>(getDefaults: () => Value) {
  return (overrides: Partial<Value> = {}): Value => ({
    ...getDefaults(),
    ...overrides,
  });
}
