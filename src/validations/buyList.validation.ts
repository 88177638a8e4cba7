import * as v from 'valibot';

import {buildPurchaseCost} from '../models/buyLists/purchaseCost';
import {serializeMoney} from '../models/pricing/money';
import {CONDITIONS} from '../models/product/condition';
import {needsFormulaEscape} from '../utils/csv';
import {
  allowBlank,
  createTextSchema,
  MAX_MONEY,
  priceSchema,
  quantitySchema,
  supplierSchema,
} from './fields.validation';
import {amountSchema} from './parameters.validation';
import {discountFormSchema, weightSchema} from './profit.validation';

const MAX_LIST_NAME_LENGTH = 60;
const MAX_SKU_LENGTH = 40;
const MAX_NOTES_LENGTH = 1000;

const listNameSchema = v.pipe(
  createTextSchema(MAX_LIST_NAME_LENGTH),
  v.nonEmpty('Enter a name for the list'),
);

// An export would prefix such a SKU with an apostrophe, which makes it a different SKU.
const skuSchema = v.pipe(
  createTextSchema(MAX_SKU_LENGTH),
  v.check(
    sku => !needsFormulaEscape(sku),
    "A SKU can't start with -, +, = or @",
  ),
);

const calendarDateSchema = v.pipe(
  v.string(),
  v.minValue('2000-01-01', 'Choose a date from 2000 on'),
  v.maxValue('2100-12-31', 'Choose a date up to 2100'),
);

export const listFormSchema = v.object({name: listNameSchema});

export const costAdjustmentSchema = v.object({
  unitsPerListing: v.number(),
  ...discountFormSchema.entries,
});

/** The fields that give a purchase's cost: its quantity and its `CostBasis`. */
export const purchaseCostSchema = v.object({
  ...costAdjustmentSchema.entries,
  shelfPrice: amountSchema,
  leftoverUnitCount: v.number(),
  quantity: quantitySchema,
});

/**
 * Creates the purchase form's schema, which refuses a date after
 * `maxPurchaseDate`.
 */
export function createPurchaseFormSchema(maxPurchaseDate: string) {
  return v.pipe(
    v.object({
      ...purchaseCostSchema.entries,
      // Exactly one of `listId` and `newListName` is null.
      listId: v.nullable(v.string()),
      newListName: v.nullable(listNameSchema),
      listPrice: allowBlank(v.pipe(priceSchema, v.transform(serializeMoney))),
      supplier: supplierSchema,
      condition: v.picklist(CONDITIONS),
      fulfillmentChannel: v.picklist(['amazon', 'merchant']),
      weightLb: allowBlank(v.pipe(weightSchema, v.transform(String))),
      postage: allowBlank(amountSchema),
      purchaseDate: v.pipe(
        calendarDateSchema,
        v.maxValue(maxPurchaseDate, 'This date is in the future'),
      ),
      expirationDate: v.nullable(calendarDateSchema),
      sku: allowBlank(skuSchema),
      notes: allowBlank(createTextSchema(MAX_NOTES_LENGTH)),
    }),
    v.forward(
      v.check(
        fields =>
          Number(buildPurchaseCost(fields.quantity, fields).buyCost) <=
          MAX_MONEY,
        'The buy cost is too high',
      ),
      ['shelfPrice'],
    ),
  );
}

type PurchaseFormSchema = ReturnType<typeof createPurchaseFormSchema>;
export type PurchaseFormValues = v.InferInput<PurchaseFormSchema>;
export type PurchaseFormOutput = v.InferOutput<PurchaseFormSchema>;
