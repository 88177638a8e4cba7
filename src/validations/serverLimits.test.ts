// The app's forms must accept exactly what the server accepts, or an offline edit is rejected later.
import Big from 'big.js';
import * as v from 'valibot';

import openApi from '../../server/openapi.json';
import {createPurchaseFormSchema, listFormSchema} from './buyList.validation';
import {
  moneySchema,
  priceSchema,
  quantitySchema,
  supplierSchema,
} from './fields.validation';
import {
  amountSchema,
  defaultSupplierSchema,
  rankSchema,
  roiSchema,
  salesTaxSchema,
} from './parameters.validation';

const {sku, notes} = createPurchaseFormSchema('2100-12-31').entries;

/** Returns the JSON Schema of `field`, which is `<model>.<property>`, without its null variant. */
function getServerSchema(field: string) {
  const [model, property] = field.split('.');
  const schema = openApi.components.schemas[model].properties[property];
  return schema.anyOf?.[0] ?? schema;
}

function validateTexts(schema, texts: string[]): boolean[] {
  return texts.map(text => v.safeParse(schema, text).success);
}

it.each([
  ['BuyListCreate.name', listFormSchema.entries.name],
  ['BuyItemCreate.sku', sku],
  ['BuyItemCreate.notes', notes],
  ['BuyItemCreate.supplier', supplierSchema],
  ['ParametersUpdate.defaultSupplier', defaultSupplierSchema],
])("has the server's maximum length for %s", (field, schema) => {
  const text = 'a'.repeat(getServerSchema(field).maxLength);

  expect(validateTexts(schema, [text, `${text}a`])).toEqual([true, false]);
});

it.each([
  ['BuyItemCreate.quantity', quantitySchema, '1'],
  ['BuyItemCreate.buyCost', moneySchema, '0.01'],
  ['BuyItemCreate.listPrice', priceSchema, '0.01'],
  ['ParametersUpdate.prepCostPerUnit', amountSchema, '0.01'],
  ['ParametersUpdate.maxRank', rankSchema, '1'],
  ['ParametersUpdate.minRoiPercent', roiSchema, '0.01'],
  ['ParametersUpdate.salesTaxPercent', salesTaxSchema, '0.01'],
])("has the server's maximum value for %s", (field, schema, step) => {
  const serverSchema = getServerSchema(field);
  const maximum = new Big(serverSchema.maximum ?? serverSchema['x-maximum']);

  expect(
    validateTexts(schema, [maximum, maximum.plus(step)].map(String)),
  ).toEqual([true, false]);
});
