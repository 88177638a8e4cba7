export function splitIntoChunks<Value>(
  values: readonly Value[],
  chunkSize: number,
): Value[][] {
  const chunks = [];
  for (let start = 0; start < values.length; start += chunkSize) {
    chunks.push(values.slice(start, start + chunkSize));
  }
  return chunks;
}

export function groupBy<Value, Key>(
  values: Iterable<Value>,
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key) ?? [];
    group.push(value);
    groups.set(key, group);
  }
  return groups;
}

export function indexById<Value extends {id: string}>(
  values: readonly Value[],
): Record<string, Value> {
  return Object.fromEntries(values.map(value => [value.id, value]));
}

/** Returns the fields of `next` whose values differ from those of `previous`. */
export function pickChangedFields<Fields extends object>(
  previous: NoInfer<Fields>,
  next: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const field in next) {
    if (next[field] !== previous[field]) {
      changes[field] = next[field];
    }
  }
  return changes;
}

/** Orders ISO timestamps or calendar dates, the latest first. */
export function compareNewestFirst(first: string, second: string): number {
  return Number(first < second) - Number(first > second);
}
