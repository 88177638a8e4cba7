import {parseField} from './fields.validation';
import {
  costSchema,
  rankSchema,
  roiSchema,
  salesTaxSchema,
  storageSchema,
} from './parameters.validation';

it.each([
  ['8.875%', '8.875'],
  ['14,975 %', '14.975'],
  ['', '0'],
  ['30.001', null],
  ['8.8755', null],
])('reads the sales tax %j as %j', (text, expected) => {
  expect(parseField(salesTaxSchema, text)).toBe(expected);
});

it.each([
  ['30.50', '30.5'],
  ['1,000%', '1000'],
  ['10000', null],
])('reads the ROI %j as %j', (text, expected) => {
  expect(parseField(roiSchema, text)).toBe(expected);
});

it.each([
  ['250,000', 250_000],
  ['250 000', 250_000],
  ['250.000', null],
  ['0', null],
  ['100000000', null],
])('reads the rank %j as %j', (text, expected) => {
  expect(parseField(rankSchema, text)).toBe(expected);
});

it.each([
  ['', '0.00'],
  [' ', '0.00'],
  ['$1.5', '1.50'],
  ['free', null],
])('reads the cost %j as %j', (text, expected) => {
  expect(parseField(costSchema, text)).toBe(expected);
});

it.each([
  ['', 0],
  ['12', 12],
  ['13', null],
  ['1.5', null],
  ['-1', null],
])('reads the months in storage %j as %j', (text, expected) => {
  expect(parseField(storageSchema.entries.storageMonths, text)).toBe(expected);
});
