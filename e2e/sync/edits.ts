/** The edits that a user can make, through the thunks that the screens call. */
import {parseBarcode} from '../../src/models/barcode/barcode';
import type {Purchase} from '../../src/models/buyLists/buyItem';
import {
  createItem,
  createList,
  deleteItem,
  deleteList,
  recordExport,
  renameList,
  restoreItem,
  setCategoryMaxRank,
  setListArchived,
  updateItem,
  updateParameters,
} from '../../src/store/edits.thunks';
import {
  selectItems,
  selectListItems,
  selectLists,
  selectParameters,
} from '../../src/store/records.selectors';
import {savePendingPurchase} from '../../src/store/scans/pendingPurchases.thunks';
import {recordScan} from '../../src/store/scans/scans.thunks';
import type {AppStore, RootState} from '../../src/store/store';
import {
  buildFeeEstimate,
  buildProduct,
  buildUnitCosts,
} from '../../src/testing/factories';
import type {BuyList} from '../../src/types/api';
import {getGeneratedProduct} from '../support/samples';
import type {EditLog} from './editLog';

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

/** Selects the two newest items, so that devices often update the same one. */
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
    async ({dispatch, log, replacedValues, stepIndex}, list) => {
      const name = `list ${stepIndex}`;
      await log.recordFieldEdit(
        list.id,
        {name},
        dispatch(renameList(list.id, name)),
      );
      replacedValues.add(list.name);
    },
  ),

  toggleArchived: createRecordEdit(selectLists, ({dispatch, log}, list) => {
    const archived = !list.archived;
    return log.recordFieldEdit(
      list.id,
      {archived},
      dispatch(setListArchived(list.id, archived)),
    );
  }),

  deleteList: createRecordEdit(
    selectLists,
    async ({dispatch, getState, log}, list) => {
      const items = selectListItems(getState(), list.id);
      const itemIds = items.map(item => item.id);
      const skus = items.map(item => item.sku);
      log.attemptedListDeletions.push({listId: list.id, itemIds});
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
        feeEstimate: buildFeeEstimate(),
        unitCosts: buildUnitCosts(),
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
      const scan = await dispatch(recordScan(parseBarcode(code)));
      await dispatch(savePendingPurchase(scan.id, purchase));
      log.confirmedPurchases.push(purchase.sku);
    },
  ),

  updateItem: createRecordEdit(
    selectNewestItems,
    async ({dispatch, log, replacedValues, stepIndex}, item) => {
      const field = stepIndex % 2 === 0 ? 'notes' : 'supplier';
      log.attemptedUpdates.push(item.sku);
      const changes = {[field]: `${field} ${stepIndex}`};
      await log.recordFieldEdit(
        item.id,
        changes,
        dispatch(updateItem(item.id, changes)),
      );
      replacedValues.add(item[field]);
    },
  ),

  updatePrice: createRecordEdit(
    selectNewestItems,
    async ({dispatch, log, stepIndex}, item) => {
      const field = stepIndex % 2 === 0 ? 'buyCost' : 'listPrice';
      const changes = {[field]: (26 + stepIndex / 100).toFixed(2)};
      log.attemptedUpdates.push(item.sku);
      await log.recordFieldEdit(
        item.id,
        changes,
        dispatch(updateItem(item.id, changes)),
      );
    },
  ),

  moveItem: createRecordEdit(
    selectItems,
    async ({dispatch, getState, log}, item) => {
      const listId = selectLists(getState())[0]?.id ?? item.listId;
      log.attemptedUpdates.push(item.sku);
      await log.recordFieldEdit(
        item.id,
        {listId},
        dispatch(updateItem(item.id, {listId})),
      );
    },
  ),

  exportItem: createRecordEdit(selectItems, ({dispatch}, item) =>
    dispatch(recordExport([item])),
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

  updateParameters: async ({
    dispatch,
    getState,
    log,
    replacedValues,
    stepIndex,
  }) => {
    const {defaultSupplier} = selectParameters(getState());
    const changes = {defaultSupplier: `default ${stepIndex}`};
    await log.recordFieldEdit(
      'parameters',
      changes,
      dispatch(updateParameters(changes)),
    );
    replacedValues.add(defaultSupplier);
  },

  setCategoryLimit: ({dispatch, log, stepIndex, targetIndex}) => {
    const category = `Category ${targetIndex % 3}`;
    const maxRank = stepIndex % 4 === 0 ? null : stepIndex;
    return log.recordFieldEdit(
      'categoryLimits',
      {[category]: maxRank},
      dispatch(setCategoryMaxRank(category, maxRank)),
    );
  },
} satisfies Record<string, Edit>;
