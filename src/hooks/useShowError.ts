import {useCallback} from 'react';

import {usePlatform} from '../context/platform.context';
import {useShowToast} from '../context/toast.context';
import {ApiError} from '../services/api/apiError';
import {getErrorMessage} from '../services/api/errorMessage';

/** Returns a rejection handler that shows the failure as a toast. */
export function useShowError(): (error: unknown) => void {
  const {crashReporter} = usePlatform();
  const showToast = useShowToast();

  return useCallback(
    error => {
      if (!(error instanceof ApiError)) {
        crashReporter.reportError(error);
      }
      showToast({text: getErrorMessage(error), isError: true});
    },
    [crashReporter, showToast],
  );
}
