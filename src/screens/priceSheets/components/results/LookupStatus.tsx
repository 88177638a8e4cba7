import {ErrorNotice} from '../../../../components/sync/ErrorNotice';
import {OfflineNotice} from '../../../../components/sync/OfflineNotice';
import {Notice} from '../../../../components/ui/feedback/Notice';
import type {PriceSheet} from '../../../../types/api';
import {formatNumber} from '../../../../utils/number';
import type {RowResults} from '../../hooks/useRowResults';
import {ForeignCurrencyNotice} from '../ForeignCurrencyNotice';
import {LinkRequiredNotice} from '../LinkRequiredNotice';
import {ProgressCard} from './ProgressCard';

// Fewer rows download in one quick request, so a notice would only flash.
const MIN_REPORTED_BACKLOG_ROW_COUNT = 500;

interface LookupStatusProps {
  priceSheet: PriceSheet;
  results: RowResults;
}

/** The lookup's progress or date, and anything that limits its results. */
export function LookupStatus({priceSheet, results}: LookupStatusProps) {
  const {rows, error, retryFetch} = results;
  const {processedRowCount, foreignCurrency, currency} = priceSheet;
  const backlogRowCount = processedRowCount - rows.length;
  return (
    <>
      <OfflineNotice detail="Results won't update." />
      <LinkRequiredNotice />
      <ForeignCurrencyNotice
        foreignCurrency={foreignCurrency}
        currency={currency}
      />
      <ProgressCard priceSheet={priceSheet} />
      {rows.length > 0 && <ErrorNotice error={error} onRetry={retryFetch} />}
      {!error && backlogRowCount > MIN_REPORTED_BACKLOG_ROW_COUNT && (
        <Notice
          tone="accent"
          icon="cloud-download-outline"
          text={`Loading results: ${formatNumber(rows.length)} of ${formatNumber(processedRowCount)}`}
        />
      )}
    </>
  );
}
