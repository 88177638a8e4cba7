import * as v from 'valibot';

import {serializeMoney} from '../models/pricing/money';
import {parseDecimal} from '../utils/number';
import {
  allowBlank,
  createIntegerSchema,
  createNumberSchema,
  createPercentSchema,
  moneySchema,
  supplierSchema,
} from './fields.validation';

const MAX_RANK = 99_999_999;
const MAX_ROI_PERCENT = 9999;
const MAX_SALES_TAX_PERCENT = 30;

export const MAX_STORAGE_MONTHS = 12;
const STORAGE_MONTHS_MESSAGE = `Enter 0 to ${MAX_STORAGE_MONTHS}`;

const blankAsZeroSchema = v.pipe(
  v.string(),
  v.transform(text => text.trim() || '0'),
);

export const amountSchema = v.pipe(moneySchema, v.transform(serializeMoney));
export const costSchema = v.pipe(blankAsZeroSchema, amountSchema);

export const roiSchema = v.pipe(
  createPercentSchema(MAX_ROI_PERCENT, 2),
  v.transform(percent => percent.toFixed()),
);

export const salesTaxSchema = v.pipe(
  blankAsZeroSchema,
  createPercentSchema(MAX_SALES_TAX_PERCENT, 3),
  v.transform(percent => percent.toFixed()),
);

export const rankSchema = createIntegerSchema(MAX_RANK);
export const categoryRankSchema = allowBlank(rankSchema);
export const defaultSupplierSchema = allowBlank(supplierSchema);

export const storageSchema = v.object({
  storageMonths: v.pipe(
    blankAsZeroSchema,
    createNumberSchema(text => parseDecimal(text, 0), STORAGE_MONTHS_MESSAGE),
    v.transform(months => months.toNumber()),
    v.maxValue(MAX_STORAGE_MONTHS, STORAGE_MONTHS_MESSAGE),
  ),
  paysPlacementFee: v.boolean(),
});

export const postageRatesSchema = v.pipe(
  v.object({
    postageFirstLb: allowBlank(amountSchema),
    postagePerAdditionalLb: allowBlank(amountSchema),
  }),
  v.forward(
    v.check(
      rates =>
        (rates.postageFirstLb === null) ===
        (rates.postagePerAdditionalLb === null),
      'Enter both rates, or neither',
    ),
    ['postagePerAdditionalLb'],
  ),
);
