import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';

import {BottomSheet} from '../../../components/bottomSheet/BottomSheet';
import {ErrorState} from '../../../components/sync/ErrorState';
import {Button} from '../../../components/ui/Button';
import {Notice} from '../../../components/ui/feedback/Notice';
import {useCatalog} from '../../../hooks/products/useCatalog';
import {useOpenLink} from '../../../hooks/useOpenLink';
import {hasErrorCode} from '../../../services/api/apiError';
import type {Condition} from '../../../types/api';
import {EbayResults, EbayResultsPlaceholder} from './EbayResults';
import {describeSearch} from './ebayText';

const OUTAGE_TEXT = "eBay isn't answering. Try again in a moment.";

interface EbayBottomSheetProps {
  asin: string;
  condition: Condition;
}

export function EbayBottomSheet({asin, condition}: EbayBottomSheetProps) {
  const queries = useCatalog();
  const {
    data: summary,
    error,
    refetch,
  } = useQuery(queries.getEbayQuery(asin, condition));
  // The failure is shown in the bottom sheet, which would cover a toast.
  const [hasLinkFailed, setHasLinkFailed] = useState(false);
  const openLink = useOpenLink(() => setHasLinkFailed(true));
  const heading = {
    title: 'On eBay',
    subtitle: describeSearch(condition, summary),
  };

  function openEbayLink(url: string): void {
    setHasLinkFailed(false);
    openLink(url);
  }

  if (error && !summary) {
    const isOutage = hasErrorCode(error, 'upstream_unavailable');
    return (
      <BottomSheet {...heading}>
        <ErrorState
          title="Couldn't check eBay"
          error={error}
          text={isOutage ? OUTAGE_TEXT : undefined}
          onRetry={refetch}
        />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      {...heading}
      footer={
        <>
          {hasLinkFailed && (
            <Notice tone="danger" text="Couldn't open that link." />
          )}
          <Button
            label="See sold listings on eBay"
            variant="secondary"
            isDisabled={!summary}
            onPress={() => summary && openEbayLink(summary.soldListingsUrl)}
          />
        </>
      }>
      {summary ? (
        <EbayResults summary={summary} onOpenLink={openEbayLink} />
      ) : (
        <EbayResultsPlaceholder />
      )}
    </BottomSheet>
  );
}
