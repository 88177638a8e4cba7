import {describeAmbiguousCost, getColumnName} from './priceSheetText';

it.each([
  [0, 'UPC'],
  [1, 'Column B'],
  [25, 'Column Z'],
  [26, 'Column AA'],
])('names column %i %s', (index, expectedName) => {
  expect(getColumnName(['UPC', ''], index)).toBe(expectedName);
});

it.each([
  ['1.250', '.', '“1.250” means 1.25'],
  ['1.250', ',', '“1.250” means 1250'],
  ['€12,345', ',', '“€12,345” means 12.345'],
  ['1,250 ea.', '.', '“1,250 ea.” means 1250'],
] as const)(
  'describes the cost %j with the decimal separator %j',
  (cost, decimalSeparator, expectedText) => {
    expect(describeAmbiguousCost(cost, decimalSeparator)).toBe(expectedText);
  },
);
