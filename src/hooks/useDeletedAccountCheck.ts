import {useEffect} from 'react';

import {usePlatform} from '../context/platform.context';
import {ApiError} from '../services/api/apiError';
import type {SessionState, SessionStore} from '../services/auth/sessionStore';
import {useIsOnline} from './useIsOnline';

/** The check lists every stored key, which would delay the launch. */
const SIGNED_IN_DELAY_MS = 5000;

/**
 * Asks the server whether an account stored on this phone was deleted, whenever
 * `sessionStatus` changes or the connection returns.
 */
export function useDeletedAccountCheck(
  sessionStore: SessionStore,
  sessionStatus: SessionState['status'],
): void {
  const {crashReporter} = usePlatform();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline || sessionStatus === 'restoring') {
      return;
    }
    const timer = setTimeout(
      () =>
        sessionStore.checkForDeletedAccounts().catch((error: unknown) => {
          if (!(error instanceof ApiError)) {
            crashReporter.reportError(error);
          }
        }),
      sessionStatus === 'signedIn' ? SIGNED_IN_DELAY_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [sessionStore, sessionStatus, isOnline, crashReporter]);
}
