/** The edits that a user can make, through the thunks that the screens call. */
import assert from 'node:assert';

import {parseBarcode} from '../../src/models/barcode/barcode';
import type {Purchase} from '../../src/models/buyLists/buyItem';
import {createLookup} from '../../src/models/scans/scan';
import {
  createItem,
  createList,
  deleteItem,
  deleteList,
  markItemsExported,
  renameList,
  restoreItem,
  updateItem,
  updateParameters,
} from '../../src/store/edits.thunks';
import {savePendingPurchase} from '../../src/store/pendingLookups.thunks';
import {
  selectItems,
  selectListItems,
  selectLists,
  selectParameters,
} from '../../src/store/records.selectors';
import type {AppStore, RootState} from '../../src/store/store';
import {buildProduct} from '../../src/testing/factories';
import type {BuyItem, BuyList} from '../../src/types/api';
import {getGeneratedProduct} from '../support/samples';

type Sku = BuyItem['sku'];

/**
 * What the users did. A purchase is identified by its SKU. An edit is confirmed
 * once its thunk has resolved, which a crash prevents.
 */
export class EditLog {
  readonly confirmedPurchases: Sku[] = [];
  readonly attemptedUpdates: Sku[] = [];
  readonly attemptedDeletions: Sku[] = [];
  readonly confirmedDeletions: Sku[] = [];
}

interface EditContext extends Pick<AppStore, 'dispatch' | 'getState'> {
  log: EditLog;
  /** The values that this device showed and a confirmed edit replaced. */
  replacedValues: Set<string | null>;
  /** Makes each written value unique. */
  stepIndex: number;
  /** Selects the record to edit, modulo the number of records. */
  targetIndex: number;
}

export type Edit = (context: EditContext) => Promise<void>;

/** Creates an edit of one of the records that the device shows, if it has any. */
function createRecordEdit<Target>(
  selectRecords: (state: RootState) => Target[],
  editRecord: (context: EditContext, record: Target) => Promise<void>,
): Edit {
  return async context => {
    const records = selectRecords(context.getState());
    const record = records[context.targetIndex % records.length];
    if (record) {
      await editRecord(context, record);
    }
  };
}

/** So few that the devices often update the same item concurrently. */
function selectNewestItems(state: RootState) {
  const {compare} = new Intl.Collator('en', {numeric: true});
  return selectItems(state)
    .toSorted((first, second) => compare(`${first.sku}`, `${second.sku}`))
    .slice(-2);
}

function buildPurchase(list: BuyList, stepIndex: number): Purchase {
  return {
    listId: list.id,
    sku: `sku ${stepIndex}`,
    supplier: `supplier ${stepIndex}`,
    notes: `notes ${stepIndex}`,
    quantity: 1,
    buyCost: '10.00',
    costBasis: null,
    fulfillmentChannel: 'amazon',
    listPrice: '25.00',
    condition: 'new',
    purchaseDate: '2027-01-02',
    expirationDate: null,
  };
}

export const EDITS = {
  createList: async ({dispatch, stepIndex}) => {
    await dispatch(createList(`list ${stepIndex}`, 'USD'));
  },

  renameList: createRecordEdit(
    selectLists,
    async ({dispatch, replacedValues, stepIndex}, list) => {
      await dispatch(renameList(list.id, `list ${stepIndex}`));
      replacedValues.add(list.name);
    },
  ),

  deleteList: createRecordEdit(
    selectLists,
    async ({dispatch, getState, log}, list) => {
      const items = selectListItems(getState(), list.id);
      const itemIds = items.map(item => item.id);
      const skus = items.map(item => item.sku);
      log.attemptedDeletions.push(...skus);
      await dispatch(deleteList(list.id, itemIds));
      log.confirmedDeletions.push(...skus);
    },
  ),

  createItem: createRecordEdit(
    selectLists,
    async ({dispatch, log, stepIndex}, list) => {
      const purchase = buildPurchase(list, stepIndex);
      const pricing = {
        profitPerUnit: '7.00',
        feeEstimate: null,
        unitCosts: null,
      };
      await dispatch(createItem(buildProduct(), {...purchase, ...pricing}));
      log.confirmedPurchases.push(purchase.sku);
    },
  ),

  savePendingPurchase: createRecordEdit(
    selectLists,
    async ({dispatch, log, stepIndex}, list) => {
      const purchase = buildPurchase(list, stepIndex);
      const {code} = getGeneratedProduct(stepIndex);
      const lookup = createLookup(parseBarcode(code));
      assert(lookup);
      await dispatch(savePendingPurchase(lookup, purchase));
      log.confirmedPurchases.push(purchase.sku);
    },
  ),

  updateItem: createRecordEdit(
    selectNewestItems,
    async ({dispatch, log, replacedValues, stepIndex}, item) => {
      const field = stepIndex % 2 === 0 ? 'notes' : 'supplier';
      log.attemptedUpdates.push(item.sku);
      await dispatch(updateItem(item.id, {[field]: `${field} ${stepIndex}`}));
      replacedValues.add(item[field]);
    },
  ),

  moveItem: createRecordEdit(
    selectItems,
    async ({dispatch, getState, log}, item) => {
      const listId = selectLists(getState())[0]?.id ?? item.listId;
      log.attemptedUpdates.push(item.sku);
      await dispatch(updateItem(item.id, {listId}));
    },
  ),

  exportItem: createRecordEdit(selectItems, ({dispatch}, item) =>
    dispatch(markItemsExported([item.id])),
  ),

  deleteItem: createRecordEdit(selectItems, async ({dispatch, log}, item) => {
    log.attemptedDeletions.push(item.sku);
    await dispatch(deleteItem(item.id));
    log.confirmedDeletions.push(item.sku);
  }),

  deleteAndRestoreItem: createRecordEdit(
    selectItems,
    async ({dispatch, log}, item) => {
      log.attemptedUpdates.push(item.sku);
      log.attemptedDeletions.push(item.sku);
      await dispatch(deleteItem(item.id));
      await dispatch(restoreItem(item.id));
      log.attemptedDeletions.pop();
    },
  ),

  updateParameters: async ({dispatch, getState, replacedValues, stepIndex}) => {
    const {defaultSupplier} = selectParameters(getState());
    await dispatch(updateParameters({defaultSupplier: `default ${stepIndex}`}));
    replacedValues.add(defaultSupplier);
  },
} satisfies Record<string, Edit>;
