import {useShowError} from '../../../hooks/useShowError';
import type {Purchase} from '../../../models/buyLists/buyItem';
import {formatMoney} from '../../../models/pricing/money';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectCurrency} from '../../../store/profile.slice';
import {selectItemRecord} from '../../../store/records.selectors';
import {discardPurchase} from '../../../store/scans/pendingPurchases.thunks';
import type {RootState} from '../../../store/store';
import type {Currency} from '../../../types/api';

/** Returns the confirmation and the Undo action of a purchase, or null if it does not exist. */
export function useAddedPurchase(purchaseId: string | undefined) {
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const currency = useAppSelector(selectCurrency);
  const purchase = useAppSelector(state =>
    purchaseId === undefined ? undefined : selectPurchase(state, purchaseId),
  );

  if (purchase === undefined) {
    return null;
  }
  return {
    text: `Added ${formatAmounts(purchase, currency)}`,
    undoAction: {
      label: 'Undo',
      onPress: () => dispatch(discardPurchase(purchase.id)).catch(showError),
    },
  };
}

/** For example "3 × $10.83". */
export function formatAmounts(
  {quantity, buyCost}: Purchase,
  currency: Currency,
): string {
  return `${quantity} × ${formatMoney(buyCost, currency)}`;
}

/** Returns the pending purchase with `id`, or the undeleted item that it became. */
function selectPurchase(state: RootState, id: string) {
  const item = selectItemRecord(state, id);
  return state.scans.pendingPurchases[id] ?? (item?.deleted ? undefined : item);
}
