import * as v from 'valibot';

import {serializeMoney} from '../models/pricing/money';
import {
  allowBlank,
  createIntegerSchema,
  createPercentSchema,
  moneySchema,
  supplierSchema,
} from './fields.validation';

const MAX_RANK = 99_999_999;
const MAX_ROI_PERCENT = 9999;
const MAX_SALES_TAX_PERCENT = 30;

export const amountSchema = v.pipe(moneySchema, v.transform(serializeMoney));

export const roiSchema = v.pipe(
  createPercentSchema(MAX_ROI_PERCENT, 2),
  v.transform(percent => percent.toFixed()),
);

export const salesTaxSchema = v.pipe(
  createPercentSchema(MAX_SALES_TAX_PERCENT, 3),
  v.transform(percent => percent.toFixed()),
);

export const rankSchema = createIntegerSchema(MAX_RANK);
export const categoryRankSchema = allowBlank(rankSchema);
export const defaultSupplierSchema = allowBlank(supplierSchema);
