import Big from 'big.js';

import {useChangeEffect} from '../../hooks/useChangeEffect';
import {useFees} from '../../hooks/useFees';
import {type Form, useForm} from '../../hooks/useForm';
import {
  calculateItemPricing,
  type ItemPricing,
  type Purchase,
} from '../../models/buyLists/buyItem';
import {calculateTotals} from '../../models/buyLists/totals';
import {calculateUnitCosts} from '../../models/pricing/profit';
import type {CostAdjustment} from '../../models/pricing/shelfPrice';
import {createList} from '../../store/edits.thunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectParameters} from '../../store/records.selectors';
import type {
  Condition,
  Currency,
  FeeEstimate,
  UnitCosts,
} from '../../types/api';
import {toBigOrNull} from '../../utils/number';
import {
  createPurchaseFormSchema,
  type PurchaseFormValues,
} from '../../validations/buyList.validation';
import {parseField} from '../../validations/fields.validation';

export type PurchaseForm = Form<PurchaseFormValues>;

export interface PurchaseFormOptions {
  /** The form follows a later `listPrice` until the user types their own. */
  initialValues: PurchaseFormValues;
  currency: Currency;
  costAdjustment: CostAdjustment;
  /** Null when the listing is unknown or belongs to another marketplace. */
  asin: string | null;
  feeEstimate: FeeEstimate | null;
  unitCosts: UnitCosts | null;
  onConditionChange?: (condition: Condition) => void;
  onSave: (purchase: Purchase, pricing: ItemPricing) => Promise<void>;
}

export function usePurchaseForm(options: PurchaseFormOptions) {
  const {initialValues, currency, asin} = options;
  const parameters = useAppSelector(selectParameters);
  const dispatch = useAppDispatch();
  const schema = createPurchaseFormSchema(options.costAdjustment);

  const form: PurchaseForm = useForm({
    schema,
    initialValues,
    onSubmit: async ({
      listId: chosenListId,
      newListName,
      weightLb,
      ...fields
    }) => {
      const listId =
        chosenListId ?? (await createChosenList(newListName ?? ''));
      await options.onSave(
        {...fields, listId},
        calculatePricing(fields.buyCost, weightLb),
      );
    },
  });

  const {values} = form;
  const quantity = parseField(schema.entries.quantity, values.quantity);
  const buyCost = parseField(schema.entries.buyCost, values.buyCost);
  const listPrice = toBigOrNull(
    parseField(schema.entries.listPrice, values.listPrice),
  );
  const typedWeightLb = parseField(schema.entries.weightLb, values.weightLb);
  const feeState = useFees({
    asin,
    sellPrice: listPrice,
    knownEstimate: options.feeEstimate,
  });

  useChangeEffect(values.condition, options.onConditionChange);
  useChangeEffect(initialValues.listPrice, (text, previousText) => {
    if (values.listPrice === previousText) {
      form.setValues({listPrice: text});
    }
  });

  /** Selects the new list too, so that saving again does not create another. */
  async function createChosenList(name: string): Promise<string> {
    const listId = await dispatch(createList(name, currency));
    form.setValues({listId, newListName: null});
    return listId;
  }

  function calculatePricing(cost: string, weightLb: Big | null): ItemPricing {
    return calculateItemPricing({
      buyCost: new Big(cost),
      listPrice,
      feeEstimate: feeState.estimate,
      unitCosts: options.unitCosts ?? calculateUnitCosts(parameters, weightLb),
    });
  }

  const totals =
    quantity !== null && buyCost !== null
      ? calculateTotals([
          {quantity, ...calculatePricing(buyCost, typedWeightLb)},
        ])
      : null;
  return {form, totals, isLoadingFees: feeState.isLoading};
}
