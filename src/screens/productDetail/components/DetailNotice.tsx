import {ErrorNotice} from '../../../components/sync/ErrorNotice';
import {Notice} from '../../../components/ui/feedback/Notice';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {hasFailed} from '../../../models/product/remoteData';
import type {Verdict} from '../../../models/verdict/verdict';
import {formatTimestamp} from '../../../utils/calendarDate';

interface DetailNoticeProps {
  verdict: Verdict;
  /** The error of a failed part. */
  error: Error | null;
  onRetry: () => void;
}

/** Gives the age of saved figures that cannot be updated, or else the cause of a failure. */
export function DetailNotice({verdict, error, onRetry}: DetailNoticeProps) {
  const {price} = verdict.listing;
  const isOnline = useIsOnline();
  const hasRetryInHeader = verdict.reasons.some(({code}) => code === 'failed');
  const retryHandler = hasRetryInHeader ? undefined : onRetry;

  if (price.status === 'known' && !isOnline) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        text={`Shown offline, from ${formatTimestamp(price.fetchedAt)}`}
      />
    );
  }
  return (
    <>
      <ErrorNotice error={error} onRetry={retryHandler} />
      {price.status === 'known' && hasFailed(price) && (
        <Notice
          tone="warning"
          icon="time-outline"
          text={`These figures are from ${formatTimestamp(price.fetchedAt)}.`}
        />
      )}
    </>
  );
}
