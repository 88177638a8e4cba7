import * as v from 'valibot';

import {parseDecimal} from '../utils/number';
import {
  allowBlank,
  createIntegerSchema,
  createNumberSchema,
  createPercentSchema,
  moneySchema,
  priceSchema,
  quantitySchema,
} from './fields.validation';
import {salesTaxSchema} from './parameters.validation';

const MAX_WEIGHT_LB = 999;
const MAX_DISCOUNT_PERCENT = 99;
export const MAX_UNITS_PER_LISTING = 999;

export const weightSchema = v.pipe(
  createNumberSchema(text => parseDecimal(text, 3), 'Enter a weight like 1.5'),
  v.check(
    weightLb => weightLb.gt(0) && weightLb.lte(MAX_WEIGHT_LB),
    `Enter a weight above zero, up to ${MAX_WEIGHT_LB} lb`,
  ),
);

/** Reads a discount as a decimal string. Blank text is no discount. */
const discountSchema = v.pipe(
  allowBlank(createPercentSchema(MAX_DISCOUNT_PERCENT, 2)),
  v.transform(percent => percent?.toString() ?? '0'),
);

export const profitFormSchema = v.object({
  shelfPrice: allowBlank(moneySchema),
  // `sellPrice` and `postage` are null until the user types over the prefilled
  // amount.
  sellPrice: v.nullable(allowBlank(priceSchema)),
  postage: v.nullable(allowBlank(moneySchema)),
  quantity: quantitySchema,
  weightLb: allowBlank(weightSchema),
});

export const discountFormSchema = v.object({
  discountPercent: discountSchema,
  extraDiscountPercent: discountSchema,
  salesTaxPercent: salesTaxSchema,
});

export const packFormSchema = v.object({
  unitsPerListing: createIntegerSchema(MAX_UNITS_PER_LISTING),
});
