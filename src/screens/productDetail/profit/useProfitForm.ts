import {useChangeEffect} from '../../../hooks/useChangeEffect';
import {useForm} from '../../../hooks/useForm';
import {useShowError} from '../../../hooks/useShowError';
import {formatMoneyInput} from '../../../models/pricing/money';
import type {ProductInputs} from '../../../models/product/productRecord';
import {
  getKnownValue,
  hasFailed,
  isKnownAbsent,
  isLoading,
} from '../../../models/product/remoteData';
import type {ScanInputs} from '../../../models/scans/scan';
import type {Verdict} from '../../../models/verdict/verdict';
import {useAppDispatch} from '../../../store/hooks';
import {saveProductInputs} from '../../../store/products/products.thunks';
import {toBigOrNull} from '../../../utils/number';
import {
  moneySchema,
  parseField,
  priceSchema,
  quantitySchema,
} from '../../../validations/fields.validation';
import {
  profitFormSchema,
  weightSchema,
} from '../../../validations/profit.validation';

export interface CalculatorOptions {
  verdict: Verdict;
  inputs: ScanInputs;
  error: Error | null;
  onRetry: () => void;
  onInputsChange: (changes: Partial<ScanInputs>) => void;
}

export type ProfitCalculator = ReturnType<typeof useProfitCalculator>;

/** Holds the text of the profit card's fields, and reports each change of their values. */
export function useProfitCalculator({
  verdict,
  inputs,
  error,
  onRetry,
  onInputsChange,
}: CalculatorOptions) {
  const {listing, evaluation, parameters} = verdict;
  const {product} = listing;
  const {currency} = product;
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const form = useForm({
    schema: profitFormSchema,
    initialValues: {
      shelfPrice: formatMoneyInput(inputs.shelfPrice, currency),
      sellPrice:
        inputs.sellPrice && formatMoneyInput(inputs.sellPrice, currency),
      quantity: String(inputs.quantity),
      weightLb: verdict.inputs.weightLb ?? '',
    },
  });

  function changeProductInputs(changes: Partial<ProductInputs>): void {
    dispatch(saveProductInputs(product.asin, changes)).catch(showError);
  }

  const {values} = form;
  const shelfPrice =
    parseField(moneySchema, values.shelfPrice)?.toFixed(2) ?? null;
  const sellPrice =
    parseField(priceSchema, values.sellPrice ?? '')?.toFixed(2) ?? null;
  const weightLb = parseField(weightSchema, values.weightLb)?.toFixed() ?? null;
  const quantity = parseField(quantitySchema, values.quantity);
  useChangeEffect(shelfPrice, () => onInputsChange({shelfPrice}));
  useChangeEffect(sellPrice, () => onInputsChange({sellPrice}));
  useChangeEffect(quantity, () => onInputsChange({quantity: quantity ?? 1}));
  useChangeEffect(weightLb, () => changeProductInputs({weightLb}));

  return {
    verdict,
    product,
    parameters,
    form,
    sellPriceText:
      values.sellPrice ??
      formatMoneyInput(getKnownValue(listing.price)?.amount ?? null, currency),
    hasNoOffers: isKnownAbsent(listing.price),
    quantity,
    figures: {
      shelfPrice: toBigOrNull(inputs.shelfPrice),
      unitsPerListing: evaluation.costAdjustment.unitsPerListing,
      sellPrice: evaluation.sellPrice,
      totalFees: evaluation.fees?.total ?? null,
      weightLb: toBigOrNull(verdict.inputs.weightLb ?? product.weightLb),
    },
    feeState: {
      estimate: getKnownValue(listing.feeEstimate),
      fees: evaluation.fees,
      error: hasFailed(listing.feeEstimate) ? error : null,
      refetchFees: onRetry,
    },
    evaluation,
    isLoading:
      evaluation.fees === null &&
      (isLoading(listing.price) || isLoading(listing.feeEstimate)),
    setUnitsPerListing: (unitsPerListing: number) =>
      changeProductInputs({unitsPerListing}),
    /** Null returns to the listing's own price. */
    setSellPrice: (price: string | null) =>
      form.setValues({sellPrice: price && formatMoneyInput(price, currency)}),
  };
}
