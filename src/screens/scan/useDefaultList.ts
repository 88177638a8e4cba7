import {useAppSelector} from '../../store/hooks';
import {selectPurchaseDefaults} from '../../store/purchases.thunks';
import {selectListRecord} from '../../store/records.selectors';
import type {BuyList} from '../../types/api';

/** Returns the list that a new purchase goes to, or undefined if no list is open. */
export function useDefaultList(): BuyList | undefined {
  return useAppSelector(state => {
    const {listId} = selectPurchaseDefaults(state);
    return listId === null ? undefined : selectListRecord(state, listId);
  });
}
