import {buildItem} from '../../testing/factories';
import {buildItemWithRemovedRow} from '../../testing/purchaseFactories';
import type {BuyItem} from '../../types/api';
import {countUnshippedUnits} from './ownedProduct';

it.each<[string, Partial<BuyItem>, number]>([
  ['bought 29 days ago', {purchaseDate: '2026-12-10'}, 5],
  ['bought 30 days ago', {purchaseDate: '2026-12-09'}, 0],
  ['exported', {exportedAt: '2027-01-03T10:00:00.000Z'}, 0],
  ['removed from its export', buildItemWithRemovedRow({quantity: 5}), 5],
  ['partly sold', {id: 'sold'}, 3],
  ['reduced below its sold units', {id: 'sold', quantity: 1}, 0],
])(
  'counts the unshipped units of a purchase that was %s',
  (_name, fields, expected) => {
    const purchases = [buildItem({quantity: 5, ...fields})];
    const product = {purchases, sales: null, matchedCountsByItemId: {sold: 2}};

    expect(countUnshippedUnits(product, '2027-01-08')).toBe(expected);
  },
);
