import type { ApiError, ErrorCode } from '@/types/models';

/** Why a request failed. `unreachable` and `temporary` can be retried unchanged. */
export type ApiProblem =
  | { kind: 'unreachable' }
  | { kind: 'temporary'; status: number; code?: ErrorCode }
  | { kind: 'unauthorized' }
  | {
      kind: 'refused';
      status: number;
      code: ErrorCode;
      recordId?: string;
      fields?: Record<string, string>;
    };

export const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  invalid_reset_code: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  invalid_apple_token: 401,
  not_found: 404,
  method_not_allowed: 405,
  email_taken: 409,
  event_closed: 409,
  item_retired: 409,
  item_on_loan: 409,
  attendee_holds_items: 409,
  label_code_taken: 409,
  payload_too_large: 413,
  validation_error: 422,
  limit_exceeded: 422,
  unreadable_file: 422,
  invalid_image: 422,
  account_locked: 423,
  rate_limited: 429,
  internal_error: 500,
  apple_unavailable: 503,
  service_unavailable: 503,
};

/** Replaces the axios error, which carries the request body and the bearer token. */
export class ApiRequestError extends Error {
  readonly problem: ApiProblem;
  /** The method and the path without ids, such as `POST /events/{id}/loans`. */
  readonly route: string;
  /** The HTTP status, or null when there was no response. */
  readonly status: number | null;

  constructor(problem: ApiProblem, route: string, status: number | null) {
    super(`${route} failed: kind=${problem.kind}, status=${status}`);
    this.name = 'ApiRequestError';
    this.problem = problem;
    this.route = route;
    this.status = status;
  }
}

function isApiError(body: unknown, status: number): body is ApiError {
  const code = (body as Partial<ApiError> | null | undefined)?.code;
  return code !== undefined && STATUS_BY_ERROR_CODE[code] === status;
}

export function classifyErrorResponse(status: number, body: unknown): ApiProblem {
  const error = isApiError(body, status) ? body : undefined;
  if (status === 408 || status === 429 || status >= 500) {
    return { kind: 'temporary', status, code: error?.code };
  }
  // A captive portal's 401 or 404 must neither end the session nor drop a write.
  if (!error) return { kind: 'unreachable' };
  if (error.code === 'unauthorized') return { kind: 'unauthorized' };
  const { code, recordId, fields } = error;
  return { kind: 'refused', status, code, recordId, fields };
}

/** The server's error code, if `error` is a failed request that has one. */
export function getErrorCode(error: unknown): ErrorCode | undefined {
  return error instanceof ApiRequestError && 'code' in error.problem
    ? error.problem.code
    : undefined;
}

/** Undefined unless `error` is a failed request. */
export function getProblemKind(error: unknown): ApiProblem['kind'] | undefined {
  return error instanceof ApiRequestError ? error.problem.kind : undefined;
}
