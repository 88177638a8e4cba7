import * as v from 'valibot';

import {useFees} from '../../hooks/products/useFees';
import {useChangeEffect} from '../../hooks/useChangeEffect';
import {type Form, useForm} from '../../hooks/useForm';
import {useToday} from '../../hooks/useToday';
import type {Purchase, SellingCosts} from '../../models/buyLists/buyItem';
import type {ShippingCosts} from '../../models/buyLists/itemShipping';
import {buildPurchaseCost} from '../../models/buyLists/purchaseCost';
import {calculateTotals} from '../../models/buyLists/totals';
import type {ShippingInputs} from '../../models/pricing/unitCosts';
import {createList} from '../../store/edits.thunks';
import {useAppDispatch} from '../../store/hooks';
import type {Condition, Currency, FeeEstimate} from '../../types/api';
import {toBigOrNull} from '../../utils/number';
import {
  createPurchaseFormSchema,
  purchaseCostSchema,
  type PurchaseFormOutput,
  type PurchaseFormValues,
} from '../../validations/buyList.validation';
import {parseField} from '../../validations/fields.validation';

export type PurchaseForm = Form<PurchaseFormValues>;

export interface PurchaseFormOptions {
  /** A later change of `listPrice` is copied to the form, unless the user has typed one. */
  initialValues: PurchaseFormValues;
  currency: Currency;
  /** Null when the listing is unknown or belongs to another marketplace. */
  asin: string | null;
  feeEstimate: FeeEstimate | null;
  /** Omitted when the listing is unknown, which hides the weight and postage fields. */
  calculateShippingCosts?: (inputs: ShippingInputs) => ShippingCosts;
  onConditionChange?: (condition: Condition) => void;
  onSave: (purchase: Purchase, sellingCosts: SellingCosts) => Promise<void>;
}

/** Holds the purchase form. `totals` is null while a field of the cost is invalid. */
export function usePurchaseForm(options: PurchaseFormOptions) {
  const {initialValues, currency, asin} = options;
  const dispatch = useAppDispatch();
  const today = useToday();
  // A saved date stays valid, even if another time zone put it after `today`.
  const schema = createPurchaseFormSchema(
    initialValues.purchaseDate > today ? initialValues.purchaseDate : today,
  );
  const form: PurchaseForm = useForm({
    schema,
    initialValues,
    onSubmit: savePurchase,
  });

  const {values} = form;
  const {fulfillmentChannel} = values;
  const listPrice = parseField(schema.entries.listPrice, values.listPrice);
  const feeState = useFees({
    channel: fulfillmentChannel,
    asin,
    sellPrice: toBigOrNull(listPrice),
    knownEstimate: options.feeEstimate,
  });
  const shippingCosts = options.calculateShippingCosts?.({
    fulfillmentChannel,
    weightLb: parseField(schema.entries.weightLb, values.weightLb),
    postage: parseField(schema.entries.postage, values.postage),
  });
  const sellingCosts: SellingCosts = {
    feeEstimate: feeState.estimate,
    unitCosts: shippingCosts?.unitCosts ?? null,
    weightLb: shippingCosts?.weightLb ?? null,
  };

  useChangeEffect(values.condition, options.onConditionChange);
  useChangeEffect(initialValues.listPrice, (text, previousText) => {
    if (values.listPrice === previousText) {
      form.setValues({listPrice: text});
    }
  });

  async function savePurchase(fields: PurchaseFormOutput): Promise<void> {
    const purchase: Purchase = {
      ...buildPurchaseCost(fields.quantity, fields),
      listId:
        fields.listId ?? (await createAndSelectList(fields.newListName ?? '')),
      listPrice: fields.listPrice,
      supplier: fields.supplier,
      condition: fields.condition,
      fulfillmentChannel: fields.fulfillmentChannel,
      purchaseDate: fields.purchaseDate,
      expirationDate: fields.expirationDate,
      sku: fields.sku,
      notes: fields.notes,
    };
    await options.onSave(purchase, sellingCosts);
  }

  /** Creates a list and selects it, so that retrying a failed save creates no second one. */
  async function createAndSelectList(name: string): Promise<string> {
    const listId = await dispatch(createList(name, currency));
    form.setValues({listId, newListName: null});
    return listId;
  }

  const costResult = v.safeParse(purchaseCostSchema, values);
  const cost = costResult.success
    ? buildPurchaseCost(costResult.output.quantity, costResult.output)
    : null;
  return {
    form,
    sellingCosts,
    totals:
      cost &&
      calculateTotals([{...values, ...cost, ...sellingCosts, listPrice}]),
    isLoadingFees: feeState.isLoading,
  };
}
