import {buildItem, buildParameters} from '../../testing/factories';
import {buildProductSales} from '../../testing/salesFactories';
import type {BuyItem, ProductSales} from '../../types/api';
import {buildStockReport, type ImportedProduct} from './stockReport';

function buildProduct(
  sales: Partial<ProductSales>,
  ...purchases: Partial<BuyItem>[]
): ImportedProduct {
  return {
    sales: buildProductSales(sales),
    purchases: purchases.map(fields => buildItem(fields)),
    matchedCountsByItemId: {},
  };
}

function buildReport(...products: ImportedProduct[]) {
  const parameters = buildParameters({minProfit: '3.00', minRoiPercent: '30'});
  return buildStockReport(products, parameters, '2027-01-08');
}

it('adds up the stock of all products', () => {
  const report = buildReport(
    buildProduct({inStockCount: 4, stockCost: '40.00'}),
    buildProduct({inStockCount: 1, inboundCount: 2, stockCost: '7.50'}),
  );

  expect([
    report.cost.toFixed(2),
    report.inStockCount,
    report.inboundCount,
  ]).toEqual(['47.50', 5, 2]);
});

describe('restockCandidates, at one sale a day', () => {
  it.each<[string, Partial<ProductSales>, number]>([
    ['13 days of stock', {inStockCount: 13}, 1],
    ['14 days of stock', {inStockCount: 14}, 0],
    [
      '14 days of stock and inbound units',
      {inStockCount: 4, inboundCount: 10},
      0,
    ],
    [
      'too little profit',
      {recentProfitPerUnit: '2.99', recentBuyCostPerUnit: '1.00'},
      0,
    ],
    ['too little ROI', {recentBuyCostPerUnit: '30.00'}, 0],
    [
      'no known cost',
      {recentProfitPerUnit: null, recentBuyCostPerUnit: null},
      0,
    ],
  ])('with %s', (_name, sales, expectedCount) => {
    expect(buildReport(buildProduct(sales)).restockCandidates).toHaveLength(
      expectedCount,
    );
  });

  it.each<[string, Partial<BuyItem>]>([
    ['a recent purchase that is not exported', {purchaseDate: '2027-01-07'}],
    [
      'self-shipped stock',
      {purchaseDate: '2026-09-01', fulfillmentChannel: 'merchant'},
    ],
  ])('counts %s as supply', (_name, purchase) => {
    const report = buildReport(
      buildProduct({inStockCount: 4}, {quantity: 5, ...purchase}),
    );

    expect(report.restockCandidates).toMatchObject([{daysOfSupply: 9}]);
  });

  it('puts the highest monthly profit first', () => {
    const report = buildReport(
      buildProduct({
        asin: 'SLOW',
        recentSoldCount: 10,
        recentProfitPerUnit: '9.00',
      }),
      buildProduct({
        asin: 'FAST',
        recentSoldCount: 30,
        recentProfitPerUnit: '4.00',
      }),
    );

    expect(report.restockCandidates.map(({sales}) => sales.asin)).toEqual([
      'FAST',
      'SLOW',
    ]);
  });
});

describe('staleInventory', () => {
  it.each<[string | null, string, number[]]>([
    ['2026-11-09', '2026-10-01', [60]],
    ['2026-11-10', '2026-10-01', []],
    ['2026-10-01', '2026-11-10', []],
    [null, '2026-11-01', [68]],
  ])(
    'last sold on %s and bought on %s gives the days %j',
    (lastSaleDate, purchaseDate, expected) => {
      const {staleInventory} = buildReport(
        buildProduct({lastSaleDate}, {purchaseDate}),
      );

      expect(staleInventory.map(product => product.daysWithoutSale)).toEqual(
        expected,
      );
    },
  );

  it('leaves out a product with no stock', () => {
    const product = buildProduct({inStockCount: 0, lastSaleDate: '2026-01-01'});

    expect(buildReport(product).staleInventory).toEqual([]);
  });
});
