import {isSharedPaperbackUpc} from './paperbackUpc';

it.each([
  ["a publisher's UPC for $3.50", '00078073003501', true],
  ["a publisher's UPC for $7.99", '00076714007994', true],
  ["a publisher's UPC for one item", '00078073412349', false],
  ["another maker's low item number", '00071234000067', false],
  ['an ISBN', '09781999123406', false],
])('%s (%s) is shared: %s', (_description, gtin, expected) => {
  expect(isSharedPaperbackUpc(gtin)).toBe(expected);
});
