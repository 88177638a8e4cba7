import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';

import {calculateTotals} from '../../models/buyLists/totals';
import {useAppSelector} from '../../store/hooks';
import {
  selectListItems,
  selectRemovedItems,
} from '../../store/records.selectors';

export function useListItems(listId: string) {
  const items = useAppSelector(
    state => selectListItems(state, listId),
    shallowEqual,
  );
  const removedItems = useAppSelector(
    state => selectRemovedItems(state, listId),
    shallowEqual,
  );
  const totals = useMemo(() => calculateTotals(items), [items]);
  return {items, removedItems, totals};
}
