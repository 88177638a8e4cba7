import * as v from 'valibot';

import {serializeMoney} from '../models/pricing/money';
import {
  calculateBuyCost,
  type CostAdjustment,
} from '../models/pricing/shelfPrice';
import {CONDITIONS} from '../models/product/condition';
import {needsFormulaEscape} from '../utils/csv';
import {
  allowBlank,
  createTextSchema,
  MAX_MONEY,
  moneySchema,
  priceSchema,
  quantitySchema,
  supplierSchema,
} from './fields.validation';
import {weightSchema} from './profit.validation';

const MAX_LIST_NAME_LENGTH = 60;
const MAX_SKU_LENGTH = 40;
const MAX_NOTES_LENGTH = 1000;

const listNameSchema = v.pipe(
  createTextSchema(MAX_LIST_NAME_LENGTH),
  v.nonEmpty('Enter a name for the list'),
);

// An export would escape such a SKU, and the shipment tool would then list another.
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

/** The `buyCost` field holds a shelf price, to which `adjustment` is applied. */
export function createPurchaseFormSchema(adjustment: CostAdjustment) {
  return v.object({
    // Exactly one of these two is null.
    listId: v.nullable(v.string()),
    newListName: v.nullable(listNameSchema),
    quantity: quantitySchema,
    buyCost: v.pipe(
      moneySchema,
      v.transform(shelfPrice => calculateBuyCost(shelfPrice, adjustment)),
      v.check(buyCost => buyCost.lte(MAX_MONEY), 'The buy cost is too high'),
      v.transform(serializeMoney),
    ),
    listPrice: allowBlank(v.pipe(priceSchema, v.transform(serializeMoney))),
    weightLb: allowBlank(weightSchema),
    supplier: supplierSchema,
    condition: v.picklist(CONDITIONS),
    purchaseDate: calendarDateSchema,
    expirationDate: v.nullable(calendarDateSchema),
    sku: allowBlank(skuSchema),
    notes: allowBlank(createTextSchema(MAX_NOTES_LENGTH)),
  });
}

type PurchaseFormSchema = ReturnType<typeof createPurchaseFormSchema>;
export type PurchaseFormValues = v.InferInput<PurchaseFormSchema>;
