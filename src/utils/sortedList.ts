type Compare<Value> = (left: Value, right: Value) => number;

export function compareCodeUnits(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

function findInsertionIndex<Value>(list: Value[], value: Value, compare: Compare<Value>): number {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compare(list[middle] as Value, value) <= 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns a copy of `sortedList` with `values` inserted in order. */
export function insertSorted<Value>(
  sortedList: Value[],
  values: Value[],
  compare: Compare<Value>,
): Value[] {
  if (values.length > sortedList.length) return sortedList.concat(values).sort(compare);
  const list = sortedList.slice();
  for (const value of values) list.splice(findInsertionIndex(list, value, compare), 0, value);
  return list;
}
