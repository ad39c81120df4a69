export function getIds(values: readonly { id: string }[]): string[] {
  return values.map(({ id }) => id);
}

export function indexById<Value extends { id: string }>(
  values: readonly Value[],
): Map<string, Value> {
  return new Map(values.map((value) => [value.id, value]));
}

/** Groups `values` in order, omitting those whose key is null. Hermes has no `Map.groupBy`. */
export function groupBy<Value>(
  values: readonly Value[],
  getKey: (value: Value) => string | null,
): Map<string, Value[]> {
  const groups = new Map<string, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    if (key === null) continue;
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

export function isShallowEqual<Value extends object>(left: Value, right: Value): boolean {
  if (left === right) return true;
  if (Array.isArray(left) && Array.isArray(right)) {
    return left.length === right.length && left.every((value, index) => value === right[index]);
  }
  const keys = Object.keys(left) as (keyof Value)[];
  return keys.length === Object.keys(right).length && keys.every((key) => left[key] === right[key]);
}

/** Returns `previous` if it is shallowly equal to `next`, so that memoised consumers skip work. */
export function reuseIfEqual<Value extends object>(
  previous: Value | undefined,
  next: Value,
): Value {
  return previous && isShallowEqual(previous, next) ? previous : next;
}

/** Returns the values that `next` adds to the end of `previous`, or null if it differs otherwise. */
export function getAppendedValues<Value>(
  previous: readonly Value[],
  next: readonly Value[],
): Value[] | null {
  const isPrefix = previous.every((value, index) => value === next[index]);
  return isPrefix ? next.slice(previous.length) : null;
}
