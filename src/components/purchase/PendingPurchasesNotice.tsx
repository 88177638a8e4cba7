import {useAppSelector} from '../../store/hooks';
import {selectPendingLookups} from '../../store/scans.selectors';
import {formatCount} from '../../utils/number';
import {Notice} from '../ui/feedback/Notice';

/** Counts the purchases for `listId`, or for any list, that are not yet items. */
export function PendingPurchasesNotice({listId}: {listId?: string}) {
  const purchaseCount = useAppSelector(selectPendingLookups).filter(
    ({purchase}) => purchase && (!listId || purchase.listId === listId),
  ).length;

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
