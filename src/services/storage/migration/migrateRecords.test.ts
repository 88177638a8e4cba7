import {migrateItem, migrateOutboxEntry} from './migrateRecords';
import type {MigrationStep} from './migrationStep';

const ITEM_V1 = {
  listId: 'list-1',
  quantity: 3,
  buyCost: '10.00',
  feeEstimate: {price: '25.00'},
  unitCosts: {inboundShipping: '1.00', prep: '1.25', misc: '0.00'},
};
const ADDED_FIELDS = {
  feeEstimate: {price: '25.00', fulfillmentChannel: 'amazon'},
  unitCosts: {prep: '1.25', storage: '0.00', placement: '0.00', postage: null},
};
const ENTRY_V1 = {
  sequence: 1,
  stamp: {updatedAt: '1970-01-01T00:00:05.000Z', writeId: 'write-1'},
  mutation: {type: 'deleteItem', itemId: 'item-1'},
};

function runStep(migrateValue: MigrationStep, value: object) {
  return migrateValue({
    id: '1',
    json: JSON.stringify(value),
    settings: {
      marketplaceId: 'ATVPDKIKX0DER',
      salesTaxPercent: '0',
    },
  });
}

it.each([
  [
    {type: 'renameList', listId: 'list-1', name: 'March'},
    {type: 'updateList', listId: 'list-1', changes: {name: 'March'}},
  ],
  [
    {type: 'createItem', item: ITEM_V1},
    {item: {...ADDED_FIELDS, fulfillmentChannel: 'amazon', costBasis: null}},
  ],
  [{type: 'updateItem', changes: ITEM_V1}, {changes: ADDED_FIELDS}],
  [
    {type: 'markItemsExported', itemIds: ['item-1']},
    {itemIds: ['item-1'], snapshots: {}},
  ],
])('migrates an unsent mutation %#', (mutation, expectedMutation) => {
  const {outbox} = runStep(migrateOutboxEntry, {...ENTRY_V1, mutation});

  expect(outbox).toMatchObject({1: {sequence: 1, mutation: expectedMutation}});
});

it("takes an unsent entry's time from its stamp", () => {
  const {outbox} = runStep(migrateOutboxEntry, ENTRY_V1);

  expect(outbox).toMatchObject({1: {createdAtMs: 5000}});
});

it.each([
  [
    'gives an item that is unchanged since its export a snapshot',
    '2027-01-03T10:00:00.002Z',
    {
      listId: 'list-1',
      quantity: 3,
      buyCost: '10.00',
      fulfillmentChannel: 'amazon',
    },
  ],
  [
    'gives an item that changed after its export none',
    '2027-01-04T10:00:00.000Z',
    null,
  ],
])('%s', (_description, updatedAt, expectedSnapshot) => {
  const exportedAt = '2027-01-03T10:00:00.000Z';

  const {items} = runStep(migrateItem, {...ITEM_V1, exportedAt, updatedAt});

  expect(items?.[1].exportSnapshot).toEqual(expectedSnapshot);
});
