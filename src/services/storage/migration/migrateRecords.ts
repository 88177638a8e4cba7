// Version 1 stored responses whole, so a record that it pulled from a newer server
// already has the new fields. The defaults here never overwrite those.
import {
  buildExportSnapshot,
  type EditableItemFields,
  type Mutation,
  type OutboxEntry,
} from '../../../models/sync/outbox';
import type {BuyItem} from '../../../types/api';
import type {MigrationStep} from './migrationStep';

type MutationV1 = Mutation | {type: 'renameList'; listId: string; name: string};

interface OutboxEntryV1 extends Omit<OutboxEntry, 'createdAtMs' | 'mutation'> {
  mutation: MutationV1;
}

/** With revision 0, the next pull replaces the record and adds its `versions`. */
const UNVERSIONED_FIELDS = {revision: 0, versions: {}};
const ITEM_DEFAULTS = {
  costBasis: null,
  fulfillmentChannel: 'amazon',
  weightLb: null,
} as const;
const FEE_ESTIMATE_DEFAULTS = {fulfillmentChannel: 'amazon'} as const;
const UNIT_COST_DEFAULTS = {storage: '0.00', placement: '0.00', postage: null};
const PARAMETER_DEFAULTS = {
  storageMonths: 0,
  paysPlacementFee: false,
  postageFirstLb: null,
  postagePerAdditionalLb: null,
};
/** An export's own write was stamped at most this long after its `exportedAt`. */
const MAX_EXPORT_STAMP_DELAY_MS = 1000;

export const migrateCursor: MigrationStep = ({id, json}) => ({
  cursors: {[id]: {...JSON.parse(json), revision: 0}},
});

export const migrateParameters: MigrationStep = ({id, json}) => ({
  parameters: {
    [id]: {...PARAMETER_DEFAULTS, ...JSON.parse(json), ...UNVERSIONED_FIELDS},
  },
});

export const migrateList: MigrationStep = ({id, json}) => ({
  lists: {[id]: {archived: false, ...JSON.parse(json), ...UNVERSIONED_FIELDS}},
});

export const migrateItem: MigrationStep = ({id, json}) => {
  const item: BuyItem = addNestedDefaults({
    ...ITEM_DEFAULTS,
    ...JSON.parse(json),
    ...UNVERSIONED_FIELDS,
  });
  const exportSnapshot = isUnchangedSinceExport(item)
    ? buildExportSnapshot(item)
    : null;
  return {items: {[id]: {...item, exportSnapshot}}};
};

export const migrateOutboxEntry: MigrationStep = ({id, json}) => {
  const entry: OutboxEntryV1 = JSON.parse(json);
  const createdAtMs = Date.parse(entry.stamp.updatedAt);
  const mutation = migrateMutation(entry.mutation);
  return {outbox: {[id]: {...entry, createdAtMs, mutation}}};
};

function migrateMutation(mutation: MutationV1): Mutation {
  switch (mutation.type) {
    case 'renameList': {
      const {listId, name} = mutation;
      return {type: 'updateList', listId, changes: {name}};
    }
    case 'createItem':
      return {
        ...mutation,
        item: addNestedDefaults(addDefaults(mutation.item, ITEM_DEFAULTS)),
      };
    case 'updateItem':
      return {...mutation, changes: addNestedDefaults(mutation.changes)};
    case 'markItemsExported':
      return {...mutation, snapshots: {}};
    default:
      return mutation;
  }
}

function addDefaults<Value>(
  value: Value,
  defaults: Partial<NoInfer<Value>>,
): Value {
  return {...defaults, ...value};
}

/** Adds the new fields of `feeEstimate` and `unitCosts`, where `fields` has them. */
function addNestedDefaults<Fields extends Partial<EditableItemFields>>(
  fields: Fields,
): Fields {
  const {feeEstimate, unitCosts} = fields;
  return {
    ...fields,
    ...(feeEstimate && {
      feeEstimate: addDefaults(feeEstimate, FEE_ESTIMATE_DEFAULTS),
    }),
    ...(unitCosts && {unitCosts: addDefaults(unitCosts, UNIT_COST_DEFAULTS)}),
  };
}

function isUnchangedSinceExport({exportedAt, updatedAt}: BuyItem): boolean {
  return (
    exportedAt !== null &&
    Date.parse(updatedAt) - Date.parse(exportedAt) <= MAX_EXPORT_STAMP_DELAY_MS
  );
}
