import { isShallowEqual } from './collections';

type Memo<Result> = (inputs: unknown[], compute: (previous?: Result) => Result) => Result;

/** `useMemo` outside React: `compute` runs only when an input's identity has changed. */
export function createMemo<Result>(): Memo<Result> {
  let last: { inputs: unknown[]; result: Result } | undefined;
  return (inputs, compute) => {
    if (!last || !isShallowEqual(last.inputs, inputs)) {
      last = { inputs, result: compute(last?.result) };
    }
    return last.result;
  };
}
