import {shallowEqual} from 'react-redux';

import {useSavePreferences} from '../../hooks/useSavePreferences';
import type {Purchase} from '../../models/buyLists/buyItem';
import type {CostAdjustment} from '../../models/pricing/shelfPrice';
import {useAppSelector} from '../../store/hooks';
import {
  getDefaultListName,
  selectPurchaseDefaults,
} from '../../store/purchases.thunks';
import {getToday} from '../../utils/calendarDate';
import type {PurchaseFormValues} from '../../validations/buyList.validation';
import {toAdjustmentValues} from './purchaseValues';

/**
 * Returns the form values of a new purchase, and a function that saves a
 * purchase's list and supplier as the defaults for the next one.
 */
export function usePurchaseDefaults(
  costAdjustment: CostAdjustment,
  overrides: {supplier?: string} = {},
) {
  const savePreferences = useSavePreferences();
  const defaults = useAppSelector(selectPurchaseDefaults, shallowEqual);

  const defaultValues: PurchaseFormValues = {
    ...toAdjustmentValues(costAdjustment),
    supplier: overrides.supplier ?? defaults.supplier,
    listId: defaults.listId,
    newListName: defaults.listId === null ? getDefaultListName() : null,
    quantity: '1',
    shelfPrice: '',
    leftoverUnitCount: 0,
    listPrice: '',
    condition: 'new',
    fulfillmentChannel: 'amazon',
    weightLb: '',
    postage: '',
    purchaseDate: getToday(),
    expirationDate: null,
    sku: '',
    notes: '',
  };

  function saveDefaults({listId, supplier}: Purchase): void {
    savePreferences({lastListId: listId, lastSupplier: supplier});
  }

  return {defaultValues, saveDefaults};
}
