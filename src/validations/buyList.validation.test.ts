import * as v from 'valibot';

import {NO_COST_ADJUSTMENT} from '../models/pricing/shelfPrice';
import {createPurchaseFormSchema} from './buyList.validation';

const fieldSchemas = createPurchaseFormSchema(NO_COST_ADJUSTMENT).entries;

it.each([
  ['quantity', '9,999', 9999],
  ['buyCost', '0', '0.00'],
  ['buyCost', '$99,999.99', '99999.99'],
  ['listPrice', ' ', null],
  ['sku', '', null],
  ['sku', 'TEA-1', 'TEA-1'],
  ['supplier', '  Northgate ', 'Northgate'],
  ['newListName', '🛒'.repeat(60), '🛒'.repeat(60)],
])('reads the %s %j', (field, text, expectedValue) => {
  expect(v.parse(fieldSchemas[field], text)).toBe(expectedValue);
});

it.each([
  ['quantity', 'Enter 1 to 9,999', '0'],
  ['quantity', 'Enter 1 to 9,999', '10000'],
  ['quantity', 'Enter 1 to 9,999', '1.5'],
  ['buyCost', 'Enter an amount like 12.50', ''],
  ['buyCost', 'Enter 99,999.99 or less', '100000'],
  ['listPrice', 'Enter a price above zero', '0'],
  ['newListName', 'Enter a name for the list', '   '],
  ['newListName', 'Use 60 characters or fewer', 'a'.repeat(61)],
  ['sku', 'Use 40 characters or fewer', 'a'.repeat(41)],
  ['sku', "A SKU can't start with -, +, = or @", '-TEA-1'],
  ['sku', "A SKU can't start with -, +, = or @", ' =TEA'],
  ['supplier', 'Use 100 characters or fewer', 'a'.repeat(101)],
  ['notes', 'Use 1,000 characters or fewer', 'a'.repeat(1001)],
  ['notes', 'Remove the hidden character from this text', 'a\0b'],
  ['purchaseDate', 'Choose a date from 2000 on', '1999-12-31'],
  ['expirationDate', 'Choose a date up to 2100', '2101-01-01'],
])('refuses a %s with "%s"', (field, expectedMessage, text) => {
  expect(() => v.parse(fieldSchemas[field], text)).toThrow(expectedMessage);
});

it('refuses a shelf price whose pack costs more than the limit', () => {
  const {entries} = createPurchaseFormSchema({
    ...NO_COST_ADJUSTMENT,
    unitsPerListing: 3,
  });

  expect(() => v.parse(entries.buyCost, '50000')).toThrow(
    'The buy cost is too high',
  );
});
