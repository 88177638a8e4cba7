import {focusManager} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

import {useCatalog} from '../../hooks/useCatalog';
import {useOpenLink} from '../../hooks/useOpenLink';
import {useShowError} from '../../hooks/useShowError';
import type {Condition, Restriction} from '../../types/api';

/**
 * Returns a function that opens Amazon's approval page, or null if there is
 * none. Opening it can grant approval, so each return checks the restriction again.
 */
export function useApprovalCheck(
  restriction: Restriction | undefined,
  condition: Condition,
): (() => void) | null {
  const {queries, queryClient} = useCatalog();
  const openLink = useOpenLink();
  const showError = useShowError();
  const [hasOpenedPage, setHasOpenedPage] = useState(false);
  const approvalUrl =
    restriction?.status === 'approval_available'
      ? restriction.approvalUrl
      : null;
  const awaitedAsin =
    hasOpenedPage && approvalUrl ? restriction?.asin : undefined;

  useEffect(() => {
    if (awaitedAsin === undefined) {
      return;
    }
    return focusManager.subscribe(isFocused => {
      if (isFocused) {
        queryClient
          .fetchQuery({
            ...queries.getRestrictionQuery(awaitedAsin, condition, true),
            staleTime: 0,
          })
          .catch(showError);
      }
    });
  }, [awaitedAsin, condition, queries, queryClient, showError]);

  if (approvalUrl === null) {
    return null;
  }
  return function openApprovalPage() {
    setHasOpenedPage(true);
    openLink(approvalUrl);
  };
}
