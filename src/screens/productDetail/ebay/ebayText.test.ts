import {buildEbayListing} from '../../../testing/researchFactories';
import {
  describeCoverage,
  describeListing,
  formatCheapestTitle,
} from './ebayText';

it.each([
  {shippingCost: '0.00', soldQuantity: null, expected: 'Free shipping'},
  {shippingCost: '0.00', soldQuantity: 0, expected: 'Free shipping · 0 sold'},
  {
    shippingCost: '5.95',
    soldQuantity: null,
    expected: '$19.50 + $5.95 shipping',
  },
  {
    shippingCost: null,
    soldQuantity: 1200,
    expected: 'Shipping unknown · 1,200 sold',
  },
])('describes a listing as $expected', ({expected, ...fields}) => {
  expect(describeListing(buildEbayListing(fields), 'USD')).toBe(expected);
});

it.each([
  [34, 34, 'Prices include shipping.'],
  [600, 1250, 'Prices with shipping, from 600 of 1,250 listings.'],
  [0, 2, 'No listing gives its shipping cost, so there are no totals.'],
])(
  'describes figures that cover %d of %d listings',
  (sampledListingCount, listingCount, expected) => {
    expect(describeCoverage({sampledListingCount, listingCount})).toBe(
      expected,
    );
  },
);

it.each([
  [1, 'Cheapest'],
  [2, 'Two cheapest'],
  [5, 'Five cheapest'],
])('titles a list of %d as "%s"', (listingCount, expected) => {
  expect(formatCheapestTitle(listingCount)).toBe(expected);
});
