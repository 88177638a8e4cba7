import type {UseQueryResult} from '@tanstack/react-query';

import {ErrorNotice} from '../../../components/sync/ErrorNotice';
import {Notice} from '../../../components/ui/feedback/Notice';
import {useIsOnline} from '../../../hooks/useIsOnline';
import type {ProductDetail} from '../../../types/api';
import {formatTimestamp} from '../../../utils/calendarDate';

/** Says when the price and fees are missing, or are an older copy. */
export function DetailNotice({
  detailQuery,
}: {
  detailQuery: UseQueryResult<ProductDetail>;
}) {
  const {data: detail, error, isFetching, refetch} = detailQuery;
  const isOnline = useIsOnline();

  if (!detail) {
    return <ErrorNotice error={error} onRetry={refetch} />;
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
  if (error && !isFetching) {
    return (
      <Notice
        tone="warning"
        text={`Couldn't update. These figures are from ${fetchTime}.`}
        action={{label: 'Retry', onPress: refetch}}
      />
    );
  }
  return null;
}
