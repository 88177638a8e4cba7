import type {PropsWithChildren} from 'react';

import {hasErrorCode} from '../../services/api/apiError';
import {getErrorMessage} from '../../services/api/errorMessage';
import {EmptyState} from '../ui/feedback/EmptyState';

interface ErrorStateProps extends PropsWithChildren {
  /** What failed, for example "Couldn't load this product". */
  title: string;
  error: unknown;
  /** Replaces the standard message for `error`. */
  text?: string;
  onRetry: () => void;
}

export function ErrorState({
  title,
  error,
  text = getErrorMessage(error),
  onRetry,
  children,
}: ErrorStateProps) {
  const isOffline = hasErrorCode(error, 'offline');
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'danger'}
      title={isOffline ? "You're offline" : title}
      text={text}
      action={{label: 'Retry', onPress: onRetry}}>
      {children}
    </EmptyState>
  );
}
