import {buildItem} from '../../testing/factories';
import {
  buildExportedItem,
  buildItemWithRemovedRow,
} from '../../testing/purchaseFactories';
import type {BuyItem} from '../../types/api';
import {
  groupByExportStatus,
  isRemovedSinceExport,
  listChangedFields,
} from './exportStatus';

it('counts an item that was never exported as new', () => {
  expect(groupByExportStatus([buildItem()]).newItems).toHaveLength(1);
});

it('counts an exported item as new in the list that it was moved to', () => {
  const item = {...buildExportedItem(), listId: 'list-2'};

  expect(groupByExportStatus([item]).newItems).toEqual([item]);
});

it('counts an item as new when it returns after its row was removed', () => {
  const item = buildItemWithRemovedRow();

  expect(groupByExportStatus([item]).newItems).toEqual([item]);
});

it.each<Partial<BuyItem>>([
  {quantity: 5},
  {buyCost: '7.00'},
  {fulfillmentChannel: 'merchant'},
  {exportSnapshot: null},
])('counts an exported item as changed after %j', changes => {
  const item = {...buildExportedItem(), ...changes};

  expect(groupByExportStatus([item]).changedItems).toEqual([item]);
});

it('counts an item as exported after its notes change', () => {
  const item = {...buildExportedItem(), notes: 'Dented box'};

  expect(groupByExportStatus([item]).exportedItems).toEqual([item]);
});

it('lists each field that changed since the export', () => {
  const item = {...buildExportedItem(), quantity: 5, buyCost: '7.00'};

  expect(listChangedFields(item)).toEqual(['quantity', 'buyCost']);
});

it.each<[boolean, string, BuyItem]>([
  [false, 'is unchanged', buildExportedItem()],
  [false, 'was deleted before any export', buildItem({deleted: true})],
  [true, 'was deleted', buildExportedItem({deleted: true})],
  [true, 'was moved', {...buildExportedItem(), listId: 'list-2'}],
  [
    true,
    'was deleted and has no snapshot',
    {...buildExportedItem({deleted: true}), exportSnapshot: null},
  ],
])(
  'isRemovedSinceExport is %s for an item that %s',
  (expected, _description, item) => {
    expect(isRemovedSinceExport(item)).toBe(expected);
  },
);
