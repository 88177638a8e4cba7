// Schemas that parse the text of a form field. Their limits equal the server's.
import type Big from 'big.js';
import * as v from 'valibot';

import {parseMoney} from '../models/pricing/money';
import {formatNumber, parseDecimal, parsePercent} from '../utils/number';

export const MAX_MONEY = 99_999.99;
export const MAX_QUANTITY = 9999;
const MAX_SUPPLIER_LENGTH = 100;

export type FieldSchema<Output> = v.GenericSchema<string, Output>;

export function createNumberSchema(
  parseText: (text: string) => Big | null,
  message: string,
) {
  return v.pipe(
    v.string(),
    v.rawTransform(({dataset, addIssue, NEVER}) => {
      const value = parseText(dataset.value);
      if (value === null) {
        addIssue({message});
        return NEVER;
      }
      return value;
    }),
  );
}

export const moneySchema = v.pipe(
  createNumberSchema(parseMoney, 'Enter an amount like 12.50'),
  v.check(
    amount => amount.lte(MAX_MONEY),
    `Enter ${formatNumber(MAX_MONEY, 2)} or less`,
  ),
);

export const priceSchema = v.pipe(
  moneySchema,
  v.check(price => price.gt(0), 'Enter a price above zero'),
);

export function createIntegerSchema(maxValue: number) {
  const message = `Enter 1 to ${formatNumber(maxValue)}`;
  return v.pipe(
    createNumberSchema(text => parseDecimal(text, 0), message),
    v.transform(value => value.toNumber()),
    v.minValue(1, message),
    v.maxValue(maxValue, message),
  );
}

export function createPercentSchema(maxValue: number, decimalPlaces: number) {
  const message = `Enter 0 to ${formatNumber(maxValue)}%, with up to ${decimalPlaces} decimals`;
  return v.pipe(
    createNumberSchema(text => parsePercent(text, decimalPlaces), message),
    v.check(percent => percent.lte(maxValue), message),
  );
}

export function createTextSchema(maxLength: number) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.excludes('\0', 'Remove the hidden character from this text'),
    v.check(
      // The server counts code points, and `length` counts an emoji twice.
      text => [...text].length <= maxLength,
      `Use ${formatNumber(maxLength)} characters or fewer`,
    ),
  );
}

/** Reads blank text as null, and any other text with `schema`. */
export function allowBlank<Output>(schema: FieldSchema<Output>) {
  return v.pipe(
    v.string(),
    v.transform(text => (text.trim() === '' ? null : text)),
    v.nullable(schema),
  );
}

/** Returns the value of `text`, or null while it is invalid. */
export function parseField<Output>(
  schema: FieldSchema<Output>,
  text: string,
): Output | null {
  const result = v.safeParse(schema, text);
  return result.success ? result.output : null;
}

export const quantitySchema = createIntegerSchema(MAX_QUANTITY);
export const supplierSchema = createTextSchema(MAX_SUPPLIER_LENGTH);
