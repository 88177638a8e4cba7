import {useSavePreferences} from '../../../hooks/useSavePreferences';
import {useShowError} from '../../../hooks/useShowError';
import type {ProductInputs} from '../../../models/product/productRecord';
import type {ScanInputs} from '../../../models/scans/scan';
import type {Verdict} from '../../../models/verdict/verdict';
import {useAppDispatch} from '../../../store/hooks';
import {saveProductInputs} from '../../../store/products/products.thunks';
import type {Condition, Offer} from '../../../types/api';
import {useProfitForm} from '../profit/useProfitForm';

export type InputEditor = ReturnType<typeof useInputEditor>;

/** Returns the profit card's form and every other way to change an input on Product Detail. */
export function useInputEditor(
  verdict: Verdict,
  scanInputs: ScanInputs,
  changeScanInputs: (changes: Partial<ScanInputs>) => void,
) {
  const {asin, isBook} = verdict.listing.product;
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const savePreferences = useSavePreferences();
  const form = useProfitForm(verdict, scanInputs.quantity, {
    changeScanInputs,
    changeProductInputs,
  });

  function changeProductInputs(changes: Partial<ProductInputs>): void {
    dispatch(saveProductInputs(asin, changes)).catch(showError);
  }

  /** Changes the condition and returns to Amazon's price for it. */
  function selectCondition(condition: Condition): void {
    if (condition === scanInputs.condition) {
      return;
    }
    changeScanInputs({condition, sellPrice: null});
    form.clearSellPriceText();
    if (isBook) {
      savePreferences({bookCondition: condition});
    }
  }

  function selectOffer({condition, price}: Offer): void {
    changeScanInputs({condition, sellPrice: price});
    form.clearSellPriceText();
  }

  return {
    scanInputs,
    form,
    changeScanInputs,
    changeProductInputs,
    selectCondition,
    selectOffer,
  };
}
