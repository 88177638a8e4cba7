import Big from 'big.js';
import * as v from 'valibot';

import {
  calculateBuyCost,
  type CostAdjustment,
} from '../models/pricing/shelfPrice';
import {CONDITIONS} from '../models/product/condition';
import {listFormSchema} from './buyList.validation';
import {
  allowBlank,
  MAX_MONEY,
  quantitySchema,
  supplierSchema,
} from './fields.validation';
import {
  amountSchema,
  costSchema,
  roiSchema,
  salesTaxSchema,
  storageSchema,
} from './parameters.validation';
import {discountFormSchema} from './profit.validation';

export const tripPricingSchema = v.object({
  ...discountFormSchema.entries,
  flatPrice: allowBlank(amountSchema),
  condition: v.nullable(v.picklist(CONDITIONS)),
});

export const tripFormSchema = v.object({
  ...tripPricingSchema.entries,
  storeName: v.pipe(supplierSchema, v.nonEmpty("Enter the store's name")),
  // Exactly one of `listId` and `newListName` is null.
  listId: v.nullable(v.string()),
  newListName: v.nullable(listFormSchema.entries.name),
});

export const costsAndTargetsSchema = v.object({
  ...storageSchema.entries,
  salesTaxPercent: salesTaxSchema,
  prepCostPerUnit: costSchema,
  minProfit: amountSchema,
  minRoiPercent: roiSchema,
});

/** Creates the schema of the scan card's fields. A blank `shelfPrice` is null. */
export function createCardFormSchema(adjustment: CostAdjustment) {
  return v.object({
    shelfPrice: allowBlank(
      v.pipe(
        amountSchema,
        v.check(
          price => calculateBuyCost(new Big(price), adjustment).lte(MAX_MONEY),
          'The buy cost is too high',
        ),
      ),
    ),
    quantity: quantitySchema,
  });
}

export type TripFormValues = v.InferInput<typeof tripFormSchema>;
export type TripFormOutput = v.InferOutput<typeof tripFormSchema>;
