import { useState } from 'react';

import { useSession } from '@/contexts/SessionContext';
import type { ApiClient } from '@/services/apiClient';
import { getErrorCode } from '@/services/apiProblem';
import type { AuthSession, ErrorCode } from '@/types/models';

import { useAsyncAction } from './useAsyncAction';

interface SignInAction<Input> {
  signIn: (input: Input) => Promise<void>;
  isRunning: boolean;
  errorMessage: string | null;
  errorCode: ErrorCode | undefined;
}

/** Starts the session that `authenticate` returns. Null means that the user cancelled. */
export function useSignIn<Input = void>(
  authenticate: (api: ApiClient, input: Input) => Promise<AuthSession | null>,
): SignInAction<Input> {
  const { api, startSession } = useSession();
  const [errorCode, setErrorCode] = useState<ErrorCode>();
  const { runAction, isRunning, errorMessage } = useAsyncAction(async (input: Input) => {
    try {
      const session = await authenticate(api, input);
      if (session) await startSession(session);
    } catch (error) {
      setErrorCode(getErrorCode(error));
      throw error;
    }
  });
  return { signIn: runAction, isRunning, errorMessage, errorCode };
}
