import {useEffect} from 'react';

import {usePlatform} from '../context/platform.context';
import {ApiError} from '../services/api/apiError';
import type {SessionState, SessionStore} from '../services/auth/sessionStore';
import {useIsOnline} from './useIsOnline';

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
    if (isOnline && sessionStatus !== 'restoring') {
      sessionStore.checkForDeletedAccounts().catch((error: unknown) => {
        if (!(error instanceof ApiError)) {
          crashReporter.reportError(error);
        }
      });
    }
  }, [sessionStore, sessionStatus, isOnline, crashReporter]);
}
