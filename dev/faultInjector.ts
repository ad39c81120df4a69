import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { createErrorReply, settleRequest } from './httpReplies';

/** With `lost_response` the API handles the request; with the others it never receives it. */
export const API_FAULTS = [
  'unreachable',
  'server_error',
  'lost_response',
  'unauthorized',
  'captive_portal',
] as const;

export type ApiFault = (typeof API_FAULTS)[number];

export interface FaultInjector {
  adapter: AxiosAdapter;
  getFault(): ApiFault | null;
  /** Applies `fault` to every request, until it is set to null. */
  setFault(fault: ApiFault | null): void;
  /** Applies `fault` to one request. Several calls apply to consecutive requests. */
  failNextRequest(fault: ApiFault): void;
  getDelayMs(): number;
  /** Delays every request. A delay of at least the request's timeout makes it time out. */
  setDelayMs(delayMs: number): void;
}

function createNetworkError(config: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

async function delayRequest(config: InternalAxiosRequestConfig, delayMs: number): Promise<void> {
  const timeoutMs = config.timeout || Infinity;
  await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, timeoutMs)));
  if (delayMs >= timeoutMs) {
    throw new AxiosError(`timeout of ${timeoutMs}ms exceeded`, AxiosError.ECONNABORTED, config);
  }
}

/** Wraps an axios adapter, in-memory or real, so that its requests can be delayed or failed. */
export function createFaultInjector(innerAdapter: AxiosAdapter): FaultInjector {
  const queuedFaults: ApiFault[] = [];
  let persistentFault: ApiFault | null = null;
  let requestDelayMs = 0;

  const adapter: AxiosAdapter = async (config) => {
    const fault = queuedFaults.shift() ?? persistentFault;
    if (requestDelayMs > 0) await delayRequest(config, requestDelayMs);
    switch (fault) {
      case null:
        return innerAdapter(config);
      case 'unreachable':
        throw createNetworkError(config);
      case 'lost_response':
        await Promise.allSettled([innerAdapter(config)]);
        throw createNetworkError(config);
      case 'server_error':
        return settleRequest(
          config,
          createErrorReply({ code: 'internal_error', message: 'Injected fault.' }),
        );
      case 'unauthorized':
        return settleRequest(
          config,
          createErrorReply({ code: 'unauthorized', message: 'Injected fault.' }),
        );
      case 'captive_portal':
        return settleRequest(config, { status: 200, body: '<html>Hotel Wi-Fi login</html>' });
    }
  };

  return {
    adapter,
    getFault: () => persistentFault,
    setFault(fault) {
      persistentFault = fault;
    },
    failNextRequest(fault) {
      queuedFaults.push(fault);
    },
    getDelayMs: () => requestDelayMs,
    setDelayMs(delayMs) {
      requestDelayMs = delayMs;
    },
  };
}
