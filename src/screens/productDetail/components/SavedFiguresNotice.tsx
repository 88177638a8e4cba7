import {Notice} from '../../../components/ui/feedback/Notice';
import {useIsOnline} from '../../../hooks/useIsOnline';
import type {ListingData} from '../../../models/product/listingData';
import {hasFailed} from '../../../models/product/remoteData';
import {formatTimestamp} from '../../../utils/calendarDate';

/** Gives the age of saved figures that cannot be updated. */
export function SavedFiguresNotice({price}: Pick<ListingData, 'price'>) {
  const isOnline = useIsOnline();
  if (price.status !== 'known') {
    return null;
  }
  const fetchTime = formatTimestamp(price.fetchedAt);
  if (!isOnline) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        text={`Shown offline, from ${fetchTime}`}
      />
    );
  }
  return (
    hasFailed(price) && (
      <Notice
        tone="warning"
        icon="time-outline"
        text={`These figures are from ${fetchTime}.`}
      />
    )
  );
}
