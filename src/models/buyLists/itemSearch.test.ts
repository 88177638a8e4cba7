import {buildItem, buildList} from '../../testing/factories';
import {searchItems, searchLists} from './itemSearch';

const CLEARANCE_LIST = buildList();
const GROCERY_LIST = buildList({id: 'list-2', name: 'Grocery run'});
const LISTS = [CLEARANCE_LIST, GROCERY_LIST];
const CREAMER_ITEM = buildItem({
  listId: 'list-2',
  asin: 'B0TEST0002',
  title: 'Coffee Creamer',
  sku: 'CRM-7',
  supplier: 'Café Depot',
  notes: 'Dented box',
});
const ITEMS = [buildItem(), CREAMER_ITEM];

it.each(['CREAMER', 'b0test0002', 'crm-7', 'cafe', 'dented'])(
  'finds an item by "%s"',
  query => {
    expect(searchItems(ITEMS, query)).toEqual([CREAMER_ITEM]);
  },
);

it('groups a matching item under its list', () => {
  expect(searchLists(LISTS, ITEMS, 'creamer')).toEqual({
    lists: [],
    itemGroups: [{list: GROCERY_LIST, items: [CREAMER_ITEM]}],
  });
});

it('finds a list by its name', () => {
  expect(searchLists(LISTS, ITEMS, 'friday')).toEqual({
    lists: [CLEARANCE_LIST],
    itemGroups: [],
  });
});
