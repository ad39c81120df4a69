import axios, {
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';

import { type ApiProblem, ApiRequestError, classifyErrorResponse } from './apiProblem';

const REQUEST_TIMEOUT_MS = 15_000;
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;

/** A browser obeys `Clear-Site-Data` from another origin only if the request has credentials. */
export const CACHE_CLEARING_CONFIG: AxiosRequestConfig = { withCredentials: true };

export type ApiClient = AxiosInstance;

/** Whether a successful response has the shape that the API gives it. */
export type ResponseValidator = (response: AxiosResponse<unknown>) => boolean;

interface ApiClientOptions {
  baseUrl: string;
  token?: string;
  adapter?: AxiosAdapter;
  onUnauthorized?: () => void;
}

/** The server applies one edit or deletion for each key. axios omits an undefined header. */
export function buildIdempotencyHeaders(idempotencyKey?: string): AxiosRequestConfig['headers'] {
  return { 'Idempotency-Key': idempotencyKey };
}

function formatRoute({ method = 'get', url = '' }: AxiosRequestConfig = {}): string {
  return `${method.toUpperCase()} ${url.replace(UUID_PATTERN, '{id}')}`;
}

/** Creates a client whose failed requests reject with an `ApiRequestError`. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const { baseUrl, token, adapter, onUnauthorized } = options;
  const api = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    // The API uses no cookie, and axios's search for one delays each request in a browser.
    withXSRFToken: false,
    adapter,
  });
  api.interceptors.response.use(undefined, (error: unknown) => {
    if (!axios.isAxiosError(error)) throw error;
    const { response, config } = error;
    const problem: ApiProblem = response
      ? classifyErrorResponse(response.status, response.data)
      : { kind: 'unreachable' };
    if (problem.kind === 'unauthorized') onUnauthorized?.();
    throw new ApiRequestError(problem, formatRoute(config), response?.status ?? null);
  });
  return api;
}

/**
 * Sends a request and returns the response body. A 2xx response that fails `isValid` came from
 * something other than the API, such as a captive portal, and counts as unreachable.
 */
export async function sendRequest<T>(
  api: ApiClient,
  config: AxiosRequestConfig,
  isValid: ResponseValidator,
): Promise<T> {
  const response = await api.request<T>(config);
  if (!isValid(response)) {
    throw new ApiRequestError({ kind: 'unreachable' }, formatRoute(config), response.status);
  }
  return response.data;
}
