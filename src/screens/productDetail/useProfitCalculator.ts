import {useState} from 'react';

import {useFees} from '../../hooks/useFees';
import {useForm} from '../../hooks/useForm';
import {evaluateListing} from '../../models/pricing/evaluation';
import {formatMoneyInput} from '../../models/pricing/money';
import {useAppSelector} from '../../store/hooks';
import {selectParameters} from '../../store/records.selectors';
import type {Product, ProductDetail} from '../../types/api';
import {toBigOrNull} from '../../utils/number';
import {
  moneySchema,
  parseField,
  priceSchema,
  quantitySchema,
} from '../../validations/fields.validation';
import {
  profitFormSchema,
  weightSchema,
} from '../../validations/profit.validation';

export interface InitialInputs {
  initialShelfPrice: string | null;
  initialUnitsPerListing: number | null;
}

interface CalculatorOptions extends InitialInputs {
  product: Product;
  detail: ProductDetail | undefined;
  isLoadingDetail: boolean;
}

export type ProfitCalculator = ReturnType<typeof useProfitCalculator>;

/** Holds the profit card's inputs, and evaluates them on every keystroke. */
export function useProfitCalculator({
  product,
  detail,
  isLoadingDetail,
  initialShelfPrice,
  initialUnitsPerListing,
}: CalculatorOptions) {
  const {currency} = product;
  const parameters = useAppSelector(selectParameters);
  const [unitsPerListing, setUnitsPerListing] = useState(
    initialUnitsPerListing ?? product.packSize ?? 1,
  );
  const form = useForm({
    schema: profitFormSchema,
    initialValues: {
      shelfPrice: formatMoneyInput(initialShelfPrice, currency),
      sellPrice: null,
      quantity: '1',
      weightLb: '',
    },
  });

  const {values} = form;
  const sellPriceText =
    values.sellPrice ?? formatMoneyInput(detail?.price ?? null, currency);
  const sellPrice = parseField(priceSchema, sellPriceText);
  const feeState = useFees({
    asin: isLoadingDetail ? null : product.asin,
    sellPrice,
    knownEstimate: detail?.feeEstimate ?? null,
  });
  const figures = {
    shelfPrice: parseField(moneySchema, values.shelfPrice),
    unitsPerListing,
    sellPrice,
    totalFees: feeState.fees?.total ?? null,
    weightLb:
      toBigOrNull(product.weightLb) ??
      parseField(weightSchema, values.weightLb),
  };

  return {
    product,
    parameters,
    form,
    sellPriceText,
    hasNoOffers: detail?.price === null,
    quantity: parseField(quantitySchema, values.quantity),
    figures,
    feeState,
    evaluation: evaluateListing(
      {
        ...product,
        price: sellPrice?.toFixed() ?? null,
        feeEstimate: feeState.estimate,
        weightLb: figures.weightLb?.toFixed() ?? null,
      },
      figures,
      parameters,
    ),
    isLoading:
      isLoadingDetail || (feeState.isLoading && feeState.fees === null),
    setUnitsPerListing,
    /** Null returns to the listing's own price. */
    setSellPrice: (price: string | null) =>
      form.setValues({sellPrice: price && formatMoneyInput(price, currency)}),
  };
}
