import {isAxiosError} from 'axios';

import type {ErrorCode, ErrorResponse} from '../../types/api';

/**
 * The app adds two codes: `offline` when no answer came from the server itself,
 * and `marketplace_changed` when the answer is for another marketplace.
 */
export type ApiErrorCode = ErrorCode | 'offline' | 'marketplace_changed';

/** A failed request. Unlike an axios error, it holds no URL, body or token. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly status: number | null,
    /** The `message` of the server's error response. */
    readonly serverMessage: string | null = null,
  ) {
    super(`API request failed: code=${code} status=${status}`);
    this.name = 'ApiError';
  }
}

/** Converts an axios error to an `ApiError` and returns any other unchanged. */
export function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) {
    return error;
  }
  const {response} = error;
  // A response with no error code came from a proxy or a captive portal.
  return response?.data?.code
    ? new ApiError(response.data.code, response.status, response.data.message)
    : new ApiError('offline', response?.status ?? null);
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
