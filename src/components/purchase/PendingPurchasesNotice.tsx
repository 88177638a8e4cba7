import {formatCount} from '../../utils/number';
import {Notice} from '../ui/feedback/Notice';
import {usePendingPurchases} from './usePendingPurchases';

/** Counts the purchases for `listId`, or for any list, that are not yet items. */
export function PendingPurchasesNotice({listId}: {listId?: string}) {
  const purchaseCount = usePendingPurchases(listId).length;

  if (purchaseCount === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="hourglass-outline"
      text={`Not included yet: ${formatCount(purchaseCount, 'purchase')} waiting for a listing on the Scan tab.`}
    />
  );
}
