import type {PropsWithChildren, ReactNode} from 'react';

import {useSession} from '../../context/session.context';
import {useIsOnline} from '../../hooks/useIsOnline';
import {ApiError} from '../../services/api/apiError';
import {useAppSelector} from '../../store/hooks';
import {selectHasPulledLists} from '../../store/records.selectors';
import {ScreenScrollView} from '../ui/screen/ScreenContent';
import {ErrorState} from './ErrorState';

interface RecordsGateProps extends PropsWithChildren {
  placeholder: ReactNode;
  /** Shows `children` before the first pull has finished. */
  isPartialCopyAllowed?: boolean;
}

/**
 * Shows `children` once the user's lists are known, so that lists which are
 * still loading, or failed to load, never look like an empty account.
 */
export function RecordsGate({
  placeholder,
  isPartialCopyAllowed,
  children,
}: RecordsGateProps) {
  const {syncNow} = useSession();
  const isOnline = useIsOnline();
  const itemLoadStatus = useAppSelector(state => state.records.itemLoadStatus);
  const hasPullFailed = useAppSelector(state => state.records.hasPullFailed);
  const isAwaitingFirstPull =
    !useAppSelector(selectHasPulledLists) && !isPartialCopyAllowed;

  if (itemLoadStatus === 'failed' || (isAwaitingFirstPull && hasPullFailed)) {
    const isOffline = itemLoadStatus !== 'failed' && !isOnline;
    return (
      <ErrorState
        title="Couldn't load your lists"
        error={isOffline ? new ApiError('offline', null) : null}
        onRetry={syncNow}
      />
    );
  }
  if (itemLoadStatus === 'loading' || isAwaitingFirstPull) {
    return <ScreenScrollView>{placeholder}</ScreenScrollView>;
  }
  return children;
}
