import {buildItem} from '../../testing/factories';
import {buildSalesSummary, buildSkuSales} from '../../testing/salesFactories';
import {buildProfitBars, groupProfit} from './profitReport';

const SUMMARY = buildSalesSummary({
  purchases: [
    {itemId: 'first', unitCount: 2, profit: '12.00'},
    {itemId: 'second', unitCount: 3, profit: '30.00'},
  ],
});

describe('groupProfit', () => {
  it('joins the spellings of one store', () => {
    const items = {
      first: buildItem({supplier: "KOHL'S"}),
      second: buildItem({supplier: 'Kohl’s'}),
    };

    const groups = groupProfit(SUMMARY, items, 'store');

    expect(
      groups.map(({supplier, unitCount, profit}) => [
        supplier,
        unitCount,
        profit.toFixed(2),
      ]),
    ).toEqual([['Kohl’s', 5, '42.00']]);
  });

  it('puts the product with the highest profit first', () => {
    const items = {
      first: buildItem({asin: 'LOW'}),
      second: buildItem({asin: 'HIGH'}),
    };

    expect(
      groupProfit(SUMMARY, items, 'product').map(({asin}) => asin),
    ).toEqual(['HIGH', 'LOW']);
  });

  it('compares only the units that have a projection', () => {
    const items = {first: buildItem(), second: buildItem({feeEstimate: null})};

    const [group] = groupProfit(SUMMARY, items, 'store');

    expect(group?.comparison?.realized.toFixed(2)).toBe('12.00');
    expect(group?.comparison?.projected.toFixed(2)).toBe('14.00');
  });

  it('includes a SKU only once it has a cost', () => {
    const skus = [
      buildSkuSales({asin: 'UNCOSTED'}),
      buildSkuSales({asin: 'COSTED', unitCost: '4.00', profit: '18.00'}),
    ];

    const groups = groupProfit(
      buildSalesSummary({purchases: [], skus}),
      {},
      'product',
    );

    expect(groups).toMatchObject([
      {asin: 'COSTED', unitCount: 3, comparison: null},
    ]);
  });
});

describe('buildProfitBars', () => {
  const days = [
    {date: '2026-01-01', profit: '5.00'},
    {date: '2026-01-03', profit: '-2.00'},
    {date: '2026-01-08', profit: '10.00'},
  ];

  it.each([
    ['day', '2026-01-31', [5, 0, -2]],
    ['week', '2026-03-31', [3, 10, 0]],
    ['month', '2026-12-31', [13, 0, 0]],
  ])('sums by %s for a period to %s', (_unit, to, expected) => {
    const bars = buildProfitBars({
      ...buildSalesSummary({days}),
      from: '2026-01-01',
      to,
    });

    expect(bars.slice(0, 3).map(({profit}) => profit.toNumber())).toEqual(
      expected,
    );
  });
});
