import {usePendingPurchases} from '../../../components/purchase/usePendingPurchases';
import {SummaryCard} from '../../../components/ui/SummaryRow';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {calculateTotalCost} from '../../../models/buyLists/purchaseCost';
import {CURRENCIES} from '../../../models/marketplace';
import {formatMoney} from '../../../models/pricing/money';
import type {PendingPurchase} from '../../../models/scans/scan';
import {useAppSelector} from '../../../store/hooks';
import {selectListRecord} from '../../../store/records.selectors';
import type {RootState} from '../../../store/store';
import {formatCount} from '../../../utils/number';

/** Links to the purchases for `listId`, or for any list, that are not yet items. */
export function PendingPurchasesCard({listId}: {listId?: string}) {
  const navigation = useRootNavigation();
  const purchases = usePendingPurchases(listId);
  const costText = useAppSelector(state => formatCosts(state, purchases));

  if (purchases.length === 0) {
    return null;
  }
  const verb = purchases.length === 1 ? 'needs' : 'need';
  return (
    <SummaryCard
      icon="hourglass-outline"
      tone="warning"
      title={`${formatCount(purchases.length, 'purchase')} ${verb} a listing`}
      subtitle={`${costText}, not in these totals yet`}
      onPress={() => navigation.popTo('Tabs', {screen: 'Scan'})}
    />
  );
}

/** Formats the total cost of `purchases` in each of their currencies. */
function formatCosts(state: RootState, purchases: PendingPurchase[]): string {
  return CURRENCIES.flatMap(currency => {
    const purchasesInCurrency = purchases.filter(
      ({listId}) => selectListRecord(state, listId)?.currency === currency,
    );
    return purchasesInCurrency.length > 0
      ? formatMoney(calculateTotalCost(purchasesInCurrency), currency)
      : [];
  }).join(' and ');
}
