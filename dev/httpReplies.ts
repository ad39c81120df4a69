import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { STATUS_BY_ERROR_CODE } from '@/services/apiProblem';
import type { ApiError } from '@/types/models';

export interface HttpReply {
  status: number;
  body: string;
}

export function createJsonReply(value: unknown): HttpReply {
  return { status: 200, body: JSON.stringify(value) };
}

export function createErrorReply(error: ApiError): HttpReply {
  return { status: STATUS_BY_ERROR_CODE[error.code], body: JSON.stringify(error) };
}

/** Ends a request as an axios adapter must: returns a 2xx response, and throws any other. */
export function settleRequest(config: InternalAxiosRequestConfig, reply: HttpReply): AxiosResponse {
  const response = { status: reply.status, statusText: '', headers: {}, data: reply.body, config };
  if (reply.status < 300) return response;
  const message = `Request failed with status code ${reply.status}`;
  throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
}
