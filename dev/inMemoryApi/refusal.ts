import type { ApiError, ErrorCode } from '@/types/models';

/** Thrown by a handler to answer with an error response. */
export class Refusal extends Error {
  readonly body: ApiError;

  constructor(code: ErrorCode, details: Partial<Omit<ApiError, 'code'>> = {}) {
    super(`The request was refused with code=${code}.`);
    this.body = { code, message: this.message, ...details };
  }
}
