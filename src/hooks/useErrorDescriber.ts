import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/contexts/DependenciesContext';
import { DomainError } from '@/domain/domainError';
import { describeErrorCode } from '@/i18n/describeErrorCode';
import { ApiRequestError, getErrorCode } from '@/services/apiProblem';

/** Returns a function that words an error for the user, and reports it if it is unexpected. */
export function useErrorDescriber(): (error: unknown) => string {
  const { t } = useTranslation();
  const { crashReporter } = useDependencies();
  return useCallback(
    (error) => {
      if (error instanceof DomainError) return describeErrorCode(error.code);
      if (error instanceof ApiRequestError) {
        const code = getErrorCode(error);
        return code ? describeErrorCode(code) : t('errors.unreachable');
      }
      crashReporter.reportError(error);
      return t('errors.unexpected');
    },
    [crashReporter, t],
  );
}
