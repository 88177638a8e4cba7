import {buildItem} from '../../testing/factories';
import {buildProductSales} from '../../testing/salesFactories';
import type {ProductSales} from '../../types/api';
import {describeOwnedProduct, describeSales} from './ownedProductText';

it.each<[Partial<ProductSales>, string]>([
  [{}, 'Sold 30 in 30 days · $6.72 profit each'],
  [{recentProfitPerUnit: '-1.50'}, 'Sold 30 in 30 days · $1.50 loss each'],
  [{recentProfitPerUnit: null}, 'Sold 30 in 30 days'],
  [
    {recentSoldCount: 0, lastSaleDate: '2026-10-02'},
    'Sold 50, the last on Oct 2, 2026',
  ],
  [{recentSoldCount: 0, soldCount: 0}, 'None sold yet'],
])('describes the sales %j as "%s"', (fields, expected) => {
  expect(describeSales(buildProductSales(fields), 'USD')).toBe(expected);
});

it.each([
  [null, 'You bought 3 at $10.00 on Jan 2'],
  [
    buildProductSales({inStockCount: 4, inboundCount: 12}),
    'You bought 3 at $10.00 on Jan 2\nYou hold 16 · Sold 30 in 30 days',
  ],
])(
  'describes the last purchase, and any stock and sales',
  (sales, expected) => {
    const product = {
      purchases: [buildItem({quantity: 3})],
      sales,
      matchedCountsByItemId: {},
    };

    expect(describeOwnedProduct(product, 'USD')).toBe(expected);
  },
);
