import {useSavePreferences} from '../../hooks/useSavePreferences';
import type {Purchase} from '../../models/buyLists/buyItem';
import {useAppSelector} from '../../store/hooks';
import {selectCurrency, selectPreferences} from '../../store/profile.slice';
import {selectLists, selectParameters} from '../../store/records.selectors';
import {getToday} from '../../utils/calendarDate';
import type {PurchaseFormValues} from '../../validations/buyList.validation';
import {getDefaultListName} from './purchaseValues';

/** Returns the form values for a new purchase, and a way to update their source. */
export function usePurchaseDefaults() {
  const savePreferences = useSavePreferences();
  const currency = useAppSelector(selectCurrency);
  const {lastListId, lastSupplier} = useAppSelector(selectPreferences);
  const {defaultSupplier} = useAppSelector(selectParameters);
  const lists = useAppSelector(selectLists).filter(
    list => list.currency === currency,
  );
  const defaultList = lists.find(list => list.id === lastListId) ?? lists[0];

  const defaultValues: PurchaseFormValues = {
    listId: defaultList?.id ?? null,
    newListName: defaultList ? null : getDefaultListName(),
    quantity: '1',
    buyCost: '',
    listPrice: '',
    weightLb: '',
    supplier: defaultSupplier || lastSupplier,
    condition: 'new',
    purchaseDate: getToday(),
    expirationDate: null,
    sku: '',
    notes: '',
  };

  function rememberChoices({listId, supplier}: Purchase): void {
    savePreferences({lastListId: listId, lastSupplier: supplier});
  }

  return {defaultValues, rememberChoices};
}
