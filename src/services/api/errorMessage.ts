import {StorageWriteError} from '../storage/userStorage';
import {ApiError, type ApiErrorCode} from './apiError';

const API_ERROR_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  offline: "Can't reach Aisleworth. Check your connection and try again.",
  marketplace_changed: 'Your marketplace has changed. Try again in a moment.',
  rate_limited: 'Busy, try again',
  upstream_unavailable: "Amazon isn't answering. Try again in a moment.",
  not_found: "That isn't available any more.",
  payload_too_large: "That's too large to send.",
  seller_link_required: 'Link your Amazon seller account first.',
  mail_unavailable: "Couldn't send the email. Use Share instead.",
};

/** Describes `error` in the user's words. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof StorageWriteError) {
    return "Couldn't save on this phone. Free up some space and try again.";
  }
  const message = error instanceof ApiError && API_ERROR_MESSAGES[error.code];
  return message || 'Something went wrong. Try again.';
}
