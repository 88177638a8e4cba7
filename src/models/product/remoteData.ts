const MAX_AGE_MS = 24 * 60 * 60 * 1000;

/** The state of a request that would replace a known value. */
export type RefreshStatus = 'idle' | 'loading' | 'failed';

/**
 * One part of Amazon's answer about a product, such as its offers or fees.
 * A request that is loading or has failed never replaces a known value: it is
 * reported in `refreshStatus`.
 */
export type RemoteData<Value> =
  | {status: 'notRequested'}
  | {status: 'loading'}
  | {status: 'failed'}
  | {
      status: 'known';
      value: Value;
      /** When Amazon returned `value`, as an ISO timestamp. */
      fetchedAt: string;
      refreshStatus: RefreshStatus;
    };

/** Returns the known value of `data`, or null if there is none. */
export function getKnownValue<Value>(data: RemoteData<Value>): Value | null {
  return data.status === 'known' ? data.value : null;
}

/** Returns whether Amazon answered that there is no value. */
export function isKnownAbsent(data: RemoteData<unknown>): boolean {
  return data.status === 'known' && data.value === null;
}

/** Returns whether `data` was over 24 hours old at `asOf`. */
export function isOutdated(data: RemoteData<unknown>, asOf: Date): boolean {
  return (
    data.status === 'known' &&
    asOf.getTime() - Date.parse(data.fetchedAt) > MAX_AGE_MS
  );
}

/** Returns whether a first request or a refresh of `data` is in flight. */
export function isLoading(data: RemoteData<unknown>): boolean {
  return getRequestStatus(data) === 'loading';
}

/** Returns whether the latest request for `data` failed. */
export function hasFailed(data: RemoteData<unknown>): boolean {
  return getRequestStatus(data) === 'failed';
}

function getRequestStatus(data: RemoteData<unknown>) {
  return data.status === 'known' ? data.refreshStatus : data.status;
}
