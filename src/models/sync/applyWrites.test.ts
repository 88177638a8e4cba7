import {buildItem, buildList, buildParameters} from '../../testing/factories';
import {buildCostBasis} from '../../testing/purchaseFactories';
import {applyWrites} from './applyWrites';
import type {Mutation} from './outbox';

function applyMutation(mutation: Mutation, item = buildItem()) {
  const base = {
    lists: {'list-1': buildList()},
    items: {'item-1': item},
    parameters: buildParameters({maxRankByCategory: {Books: 500, Music: 700}}),
  };
  const stamp = {updatedAt: '2027-01-03T10:00:00.000Z', writeId: 'write-1'};
  return applyWrites(base, [{mutation, stamp}]);
}

it('keeps an item that another phone moved out of a list deleted here', () => {
  const {items} = applyMutation(
    {type: 'deleteList', listId: 'list-1', itemIds: ['item-1']},
    buildItem({listId: 'list-2'}),
  );

  expect(items['item-1'].deleted).toBe(false);
});

it('changes only the named category limits', () => {
  const {parameters} = applyMutation({
    type: 'updateParameters',
    changes: {categoryRankChanges: {Toys: 900, Music: null}},
  });

  expect(parameters.maxRankByCategory).toEqual({Books: 500, Toys: 900});
});

it('clears the cost basis when the buy cost is written alone', () => {
  const {items} = applyMutation(
    {type: 'updateItem', itemId: 'item-1', changes: {buyCost: '7.00'}},
    buildItem({costBasis: buildCostBasis()}),
  );

  expect(items['item-1'].costBasis).toBeNull();
});
