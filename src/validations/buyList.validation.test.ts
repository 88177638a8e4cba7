import * as v from 'valibot';

import {toFormValues} from '../components/purchase/purchaseValues';
import {buildPurchase} from '../testing/factories';
import {createPurchaseFormSchema} from './buyList.validation';

const formSchema = createPurchaseFormSchema('2027-01-08');
const fieldSchemas = formSchema.entries;

it.each([
  ['quantity', '9,999', 9999],
  ['shelfPrice', '0', '0.00'],
  ['shelfPrice', '$99,999.99', '99999.99'],
  ['listPrice', ' ', null],
  ['salesTaxPercent', '', '0'],
  ['purchaseDate', '2027-01-08', '2027-01-08'],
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
  ['shelfPrice', 'Enter an amount like 12.50', ''],
  ['shelfPrice', 'Enter 99,999.99 or less', '100000'],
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
  ['purchaseDate', 'This date is in the future', '2027-01-09'],
  ['expirationDate', 'Choose a date up to 2100', '2101-01-01'],
])('refuses a %s with "%s"', (field, expectedMessage, text) => {
  expect(() => v.parse(fieldSchemas[field], text)).toThrow(expectedMessage);
});

it('refuses a shelf price whose pack costs more than the limit', () => {
  const values = {
    ...toFormValues(buildPurchase(), 'USD'),
    shelfPrice: '50000',
    unitsPerListing: 3,
  };

  expect(() => v.parse(formSchema, values)).toThrow('The buy cost is too high');
});
