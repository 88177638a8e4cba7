import {getColumnName} from './priceSheetText';

it.each([
  [0, 'UPC'],
  [1, 'Column B'],
  [25, 'Column Z'],
  [26, 'Column AA'],
])('names column %i %s', (index, expectedName) => {
  expect(getColumnName(['UPC', ''], index)).toBe(expectedName);
});
