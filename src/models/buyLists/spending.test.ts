import {buildItem, buildList} from '../../testing/factories';
import type {BuyItem} from '../../types/api';
import {
  type AnnualPurchases,
  buildSpendingReport,
  findClosestScope,
  type ReportScope,
  type SpendingGroup,
  splitByScope,
} from './spending';

function buildPurchases(items: Partial<BuyItem>[]): AnnualPurchases {
  return {
    year: '2027',
    currency: 'USD',
    items: items.map(item => buildItem(item)),
  };
}

function listCosts(groups: SpendingGroup[]): [string, string][] {
  return groups.map(group => [group.name, group.totals.cost.toFixed(2)]);
}

describe('splitByScope', () => {
  it('splits at the new year, with the latest year first', () => {
    const decemberItem = buildItem({purchaseDate: '2026-12-31'});
    const januaryItem = buildItem({purchaseDate: '2027-01-01'});

    expect(
      splitByScope([buildList({currency: 'CAD'})], [decemberItem, januaryItem]),
    ).toEqual([
      {year: '2027', currency: 'CAD', items: [januaryItem]},
      {year: '2026', currency: 'CAD', items: [decemberItem]},
    ]);
  });
});

describe('findClosestScope', () => {
  const USD_2027: ReportScope = {year: '2027', currency: 'USD'};
  const USD_2026: ReportScope = {year: '2026', currency: 'USD'};
  const CAD_2027: ReportScope = {year: '2027', currency: 'CAD'};
  const CAD_2026: ReportScope = {year: '2026', currency: 'CAD'};

  it('returns the exact match', () => {
    expect(findClosestScope([CAD_2026, USD_2027, USD_2026], USD_2026)).toBe(
      USD_2026,
    );
  });

  it('prefers the currency to the year', () => {
    expect(findClosestScope([USD_2027, CAD_2026], CAD_2027)).toBe(CAD_2026);
  });

  it('keeps the year when no scope has the currency', () => {
    expect(findClosestScope([USD_2027, USD_2026], CAD_2026)).toBe(USD_2026);
  });
});

describe('buildSpendingReport', () => {
  it('totals the cost, units and profit of a month', () => {
    const purchases = buildPurchases([
      {
        purchaseDate: '2027-02-01',
        quantity: 3,
        buyCost: '10.00',
      },
      {
        purchaseDate: '2027-02-28',
        quantity: 2,
        buyCost: '18.50',
      },
      {purchaseDate: '2027-03-01'},
    ]);

    const [, february] = buildSpendingReport(purchases).months;

    expect(february?.totals.cost.toFixed(2)).toBe('67.00');
    expect(february?.totals.unitCount).toBe(5);
    expect(february?.totals.profit?.toFixed(2)).toBe('18.00');
  });

  it('includes the months with no purchases', () => {
    const {months} = buildSpendingReport(
      buildPurchases([{purchaseDate: '2027-12-31'}]),
    );

    expect(months.map(month => month.totals.itemCount)).toEqual([
      0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1,
    ]);
  });

  it('orders suppliers by cost, the highest first', () => {
    const purchases = buildPurchases([
      {supplier: 'Library sale', buyCost: '9.00'},
      {supplier: 'Northgate Mart', buyCost: '100.00'},
    ]);

    expect(listCosts(buildSpendingReport(purchases).suppliers)).toEqual([
      ['Northgate Mart', '100.00'],
      ['Library sale', '9.00'],
    ]);
  });

  it.each(['NORTHGATE MART', ' Northgate  Mart ', 'northgatemart'])(
    'merges "%s" into the most used spelling',
    supplier => {
      const purchases = buildPurchases([
        {supplier},
        {supplier: 'Northgate Mart'},
        {supplier: 'Northgate Mart'},
      ]);

      expect(listCosts(buildSpendingReport(purchases).suppliers)).toEqual([
        ['Northgate Mart', '30.00'],
      ]);
    },
  );

  it.each(['Kohl’s', 'Kohl‘s', 'Kohlʼs', 'Kohl`s', 'Kohl´s'])(
    'merges "%s" with the name that has a straight apostrophe',
    supplier => {
      const purchases = buildPurchases([{supplier: "Kohl's"}, {supplier}]);

      expect(listCosts(buildSpendingReport(purchases).suppliers)).toEqual([
        ["Kohl's", '20.00'],
      ]);
    },
  );

  it.each(['__proto__', 'constructor'])(
    'lists a supplier named %s',
    supplier => {
      const purchases = buildPurchases([{supplier}]);

      expect(listCosts(buildSpendingReport(purchases).suppliers)).toEqual([
        [supplier, '10.00'],
      ]);
    },
  );

  it('groups the items that have no supplier', () => {
    const purchases = buildPurchases([{supplier: ''}, {supplier: ' '}]);

    expect(listCosts(buildSpendingReport(purchases).suppliers)).toEqual([
      ['', '20.00'],
    ]);
  });
});
