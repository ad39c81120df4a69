type Compare<Value> = (left: Value, right: Value) => number;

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

/**
 * Sorts the values of `valuesById`, given that `previousList` is sorted and was built from
 * `previousById`. Only the values that changed are compared.
 */
export function updateSortedList<Value extends { id: string }>(
  valuesById: ReadonlyMap<string, Value>,
  compare: Compare<Value>,
  previousById?: ReadonlyMap<string, Value>,
  previousList: Value[] = [],
): Value[] {
  if (valuesById === previousById) return previousList;
  const list = previousList.filter((value) => valuesById.get(value.id) === value);
  const changed = [...valuesById.values()].filter((value) => previousById?.get(value.id) !== value);
  if (changed.length === 0 && list.length === previousList.length) return previousList;
  if (changed.length > list.length) return list.concat(changed).sort(compare);
  for (const value of changed) list.splice(findInsertionIndex(list, value, compare), 0, value);
  return list;
}
