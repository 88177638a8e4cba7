import {ErrorNotice} from '../../../components/sync/ErrorNotice';
import {OfflineNotice} from '../../../components/sync/OfflineNotice';
import {Notice} from '../../../components/ui/feedback/Notice';
import type {PriceSheet} from '../../../types/api';
import {formatNumber} from '../../../utils/number';
import type {RowResults} from '../hooks/useRowResults';
import {LinkRequiredNotice} from './LinkRequiredNotice';
import {ProgressCard} from './ProgressCard';

// A smaller backlog is one quick request, for which a notice would only flash.
const MIN_REPORTED_BACKLOG_ROW_COUNT = 500;

interface SheetStatusProps {
  sheet: PriceSheet;
  results: RowResults;
}

/** Says why the results are incomplete, if they are. */
export function SheetStatus({sheet, results}: SheetStatusProps) {
  const {loadedRowCount, error, retryFetch} = results;
  const backlogRowCount = sheet.processedRowCount - loadedRowCount;
  return (
    <>
      <OfflineNotice detail="Results won't update." />
      {sheet.status !== 'completed' && (
        <>
          <LinkRequiredNotice />
          <ProgressCard sheet={sheet} />
        </>
      )}
      {loadedRowCount > 0 && <ErrorNotice error={error} onRetry={retryFetch} />}
      {!error && backlogRowCount > MIN_REPORTED_BACKLOG_ROW_COUNT && (
        <Notice
          tone="accent"
          icon="cloud-download-outline"
          text={`Loading results: ${formatNumber(loadedRowCount)} of ${formatNumber(sheet.processedRowCount)}`}
        />
      )}
    </>
  );
}
