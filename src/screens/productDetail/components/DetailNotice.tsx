import type {PriceDetail} from '../../../components/product/ProductMetrics';
import {ErrorNotice} from '../../../components/sync/ErrorNotice';
import {Notice} from '../../../components/ui/feedback/Notice';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {formatTimestamp} from '../../../utils/calendarDate';

/** Says when the price and fees are missing, or are an older copy. */
export function DetailNotice({
  detail,
  error,
  onRetry,
}: {
  detail: PriceDetail | undefined;
  error: Error | null;
  onRetry: () => void;
}) {
  const isOnline = useIsOnline();

  if (!detail) {
    return <ErrorNotice error={error} onRetry={onRetry} />;
  }
  const fetchTime = formatTimestamp(detail.fetchedAt);
  if (!isOnline) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        text={`Shown offline, from ${fetchTime}`}
      />
    );
  }
  if (error) {
    return (
      <Notice
        tone="warning"
        text={`Couldn't update. These figures are from ${fetchTime}.`}
        action={{label: 'Retry', onPress: onRetry}}
      />
    );
  }
  return null;
}
