import type { SerializedError } from '@reduxjs/toolkit';

import { t } from '@/i18n';

/** A failed request. `code` and `details` come from the API's error body, when it sent one. */
export interface ApiError {
  status: number | 'NETWORK_ERROR' | 'TIMEOUT';
  code?: string;
  message?: string;
  details?: Record<string, unknown>;
}

/** What RTK Query reports: a failed request, or an exception thrown while handling it. */
export type RequestError = ApiError | SerializedError;

function toApiError(error: unknown): ApiError | undefined {
  const isApiError = typeof error === 'object' && error !== null && 'status' in error;
  return isApiError ? (error as ApiError) : undefined;
}

export function getErrorStatus(error: unknown): ApiError['status'] | undefined {
  return toApiError(error)?.status;
}

export function getErrorCode(error: unknown): string | undefined {
  return toApiError(error)?.code;
}

export function getErrorDetails(error: unknown): Record<string, unknown> {
  return toApiError(error)?.details ?? {};
}

export function isServerError(error: unknown): boolean {
  const status = getErrorStatus(error);
  return typeof status === 'number' && status >= 500;
}

/** True for the failures that Retry can fix: a network error, a timeout or a 5xx. */
export function isConnectionError(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status === 'NETWORK_ERROR' || status === 'TIMEOUT' || isServerError(error);
}

/** False when another screen explains the failure: Retry a connection error, and sign-in a 401. */
export function isRefusal(error: RequestError): boolean {
  return !isConnectionError(error) && getErrorStatus(error) !== 401;
}

/** Returns a sentence to show to the shopper. */
export function getErrorMessage(error: unknown): string {
  if (isServerError(error)) return t('common.errors.serverMessage');
  if (isConnectionError(error)) return t('common.errors.connectionMessage');
  return toApiError(error)?.message ?? t('common.errors.unexpectedMessage');
}

/** Returns the API's messages by field name, in the shape that Formik's `setErrors` takes. */
export function getFieldErrors(error: unknown): Record<string, string> {
  return (getErrorDetails(error).fields ?? {}) as Record<string, string>;
}
