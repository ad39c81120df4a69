import { type RefObject, useEffect, useRef } from 'react';

/** Lets a callback read the current `value` and still keep its identity. */
export function useLatestRef<Value>(value: Value): RefObject<Value> {
  const valueRef = useRef(value);
  useEffect(() => {
    valueRef.current = value;
  }, [value]);
  return valueRef;
}
