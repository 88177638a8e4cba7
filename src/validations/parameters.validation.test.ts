import {parseField} from './fields.validation';
import {rankSchema, roiSchema, salesTaxSchema} from './parameters.validation';

it.each([
  ['8.875%', '8.875'],
  ['14,975 %', '14.975'],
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
