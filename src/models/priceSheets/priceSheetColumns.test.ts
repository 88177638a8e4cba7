import {
  assignColumn,
  findForeignCurrency,
  getColumnName,
} from './priceSheetColumns';

it.each([
  [0, 'UPC'],
  [1, 'Column B'],
  [25, 'Column Z'],
  [26, 'Column AA'],
])('names column %i %s', (index, expectedName) => {
  expect(getColumnName(['UPC', ''], index)).toBe(expectedName);
});

it('resets isCostPerCase when the cost column changes', () => {
  const columnMapping = {
    codeIndex: 0,
    costIndex: 1,
    casePackIndex: null,
    isCostPerCase: true,
    decimalSeparator: null,
  };

  expect(assignColumn(columnMapping, 'costIndex', 2).isCostPerCase).toBe(false);
});

it.each([
  ['Cost $4.50', 'CAD', null],
  ['Cost (USD) 4.50', 'USD', null],
  ['Cost (USD) 4.50', 'CAD', 'USD'],
  ['Cost CA$4.50', 'USD', 'CA$'],
] as const)(
  'finds in "%s" for %s the foreign currency %s',
  (text, currency, expected) => {
    expect(findForeignCurrency(text, currency)).toBe(expected);
  },
);
