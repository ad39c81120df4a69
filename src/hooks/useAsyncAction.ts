import { useRef, useState } from 'react';

import { useErrorDescriber } from './useErrorDescriber';

export interface AsyncAction<Args extends unknown[]> {
  /** Never rejects. A call made while the action is running is ignored. */
  runAction: (...args: Args) => Promise<void>;
  isRunning: boolean;
  /** The last failure, worded for the user. */
  errorMessage: string | null;
}

export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
): AsyncAction<Args> {
  const describeError = useErrorDescriber();
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // State alone would let a second call through before the next render.
  const isRunningRef = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await action(...args);
    } catch (error) {
      setErrorMessage(describeError(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning, errorMessage };
}
