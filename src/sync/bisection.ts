import {HttpStatusCode} from 'axios';
import {chunk} from 'es-toolkit';

import {ApiError} from '../services/api/apiError';
import type {ErrorCode} from '../types/api';

/** The statuses with which the server or a proxy may answer one bad value. */
const CONTENT_ERROR_STATUSES: (number | null)[] = [
  HttpStatusCode.BadRequest,
  HttpStatusCode.Forbidden,
  HttpStatusCode.NotFound,
  HttpStatusCode.NotAcceptable,
  HttpStatusCode.Conflict,
  HttpStatusCode.PayloadTooLarge,
  HttpStatusCode.UnprocessableEntity,
  HttpStatusCode.InternalServerError,
];

const REJECTION_CODES: ErrorCode[] = [
  'not_found',
  'payload_too_large',
  'record_limit_reached',
  'validation_error',
];

/**
 * Sends `values` in one request. If their content is refused, it sends each half
 * in order, and passes a value that is refused on its own to `onValueError`.
 * Rejects on any other error, such as a timeout.
 */
export async function sendWithBisection<Value>(
  values: Value[],
  sendValues: (values: Value[]) => Promise<unknown>,
  onValueError: (value: Value, error: ApiError) => Promise<void> | void,
): Promise<void> {
  const [firstValue] = values;
  if (firstValue === undefined) {
    return;
  }
  try {
    await sendValues(values);
  } catch (error) {
    if (!(error instanceof ApiError) || !isContentError(error)) {
      throw error;
    }
    if (values.length === 1) {
      await onValueError(firstValue, error);
      return;
    }
    for (const half of chunk(values, Math.ceil(values.length / 2))) {
      await sendWithBisection(half, sendValues, onValueError);
    }
  }
}

/**
 * Returns the code of a value's `error` if repeating the request cannot succeed.
 * Returns null for a proxy's answer and for a fault in the server.
 */
export function getRejectionCode({code}: ApiError): ErrorCode | null {
  return REJECTION_CODES.find(rejectionCode => rejectionCode === code) ?? null;
}

function isContentError({code, status}: ApiError): boolean {
  return (
    code !== 'database_restored' && CONTENT_ERROR_STATUSES.includes(status)
  );
}
