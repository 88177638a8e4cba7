/**
 * Groups `values` by a key that is the user's text. `groupBy` returns a plain
 * object, which drops the group of the key `__proto__`.
 */
export function groupByText<Value>(
  values: readonly Value[],
  getKey: (value: Value) => string,
): [key: string, group: Value[]][] {
  const groupsByKey = new Map<string, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groupsByKey.get(key) ?? [];
    group.push(value);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey];
}
