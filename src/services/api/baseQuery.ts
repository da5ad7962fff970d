import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import { isAxiosError, type AxiosError, type AxiosInstance, type AxiosProgressEvent } from 'axios';

import type { ApiError } from './errors';
import { sessionExpired } from './sessionExpired';

export const REQUEST_TIMEOUT_MS = 10_000;

/** A 401 from this path means a wrong code, not an expired session. */
const VERIFY_CODE_PATH = '/auth/verify';

export interface ApiRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: unknown;
  headers?: Record<string, string | null | undefined>;
  /** Receives the uploaded fraction, 0 to 1. Each report restarts the timeout. */
  onUploadProgress?: (fraction: number) => void;
}

export interface ResponseMeta {
  status: number;
  etag?: string;
}

type ErrorBody = { error?: Omit<ApiError, 'status'> } | undefined;
type StateWithSession = { session: { token: string | null } };

/**
 * Aborts after `REQUEST_TIMEOUT_MS`. The axios `timeout` option is a total limit on Android but an
 * idle limit on iOS, so it cannot give both platforms the same deadline.
 */
function startDeadline(callerSignal: AbortSignal) {
  const controller = new AbortController();
  const abortRequest = () => {
    clearTimeout(timer);
    controller.abort();
  };
  let timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  callerSignal.addEventListener('abort', abortRequest);
  return {
    signal: controller.signal,
    restart() {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    },
    clear() {
      clearTimeout(timer);
      callerSignal.removeEventListener('abort', abortRequest);
    },
  };
}

function toApiError({ response }: AxiosError<ErrorBody>, hasTimedOut: boolean): ApiError {
  if (response) return { ...response.data?.error, status: response.status };
  return { status: hasTimedOut ? 'TIMEOUT' : 'NETWORK_ERROR' };
}

export const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError, object, ResponseMeta> = async (
  { url, method, body, params, headers, onUploadProgress },
  { signal, extra, dispatch, getState },
) => {
  const { httpClient } = extra as { httpClient: AxiosInstance };
  const getToken = () => (getState() as StateWithSession).session.token;
  const token = getToken();
  const deadline = startDeadline(signal);
  const reportProgress = ({ progress }: AxiosProgressEvent) => {
    deadline.restart();
    onUploadProgress?.(progress ?? 0);
  };

  try {
    const response = await httpClient.request({
      url,
      method,
      params,
      data: body,
      headers: { ...(token && { Authorization: `Bearer ${token}` }), ...headers },
      signal: deadline.signal,
      onUploadProgress: onUploadProgress && reportProgress,
    });
    return { data: response.data, meta: { status: response.status, etag: response.headers.etag } };
  } catch (error) {
    if (!isAxiosError<ErrorBody>(error)) throw error;
    const isTokenRefused = error.response?.status === 401 && url !== VERIFY_CODE_PATH;
    // A late 401 for a previous token must not end the session that replaced it.
    if (isTokenRefused && token && token === getToken()) dispatch(sessionExpired());
    return { error: toApiError(error, deadline.signal.aborted) };
  } finally {
    deadline.clear();
  }
};
