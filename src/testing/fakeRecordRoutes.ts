import {applyParameterChanges} from '../models/sync/applyWrites';
import type {
  BuyItem,
  BuyList,
  ItemEstimate,
  UserParameters,
  WriteBatch,
} from '../types/api';
import {buildItem, buildList} from './factories';
import type {FakeApi, FakeRequest} from './fakeApi';

type Write = WriteBatch['writes'][number];

interface RecordData {
  parameters: UserParameters;
  lists: BuyList[];
  items: BuyItem[];
}

export const WRITE_ROUTE = 'POST /sync/writes';

/** Returns the writes of a request to `WRITE_ROUTE`. */
export function getWrites({body}: FakeRequest): Write[] {
  return Array.isArray(body.writes) ? body.writes : [];
}

/** Returns every write that the app has sent, in order. */
export function listSentWrites(api: FakeApi): Write[] {
  return api.listRequests(WRITE_ROUTE).flatMap(getWrites);
}

/** Serves the synced records. A write always wins: the server's tests cover merging. */
export function addRecordHandlers(api: FakeApi, data: RecordData): void {
  let lastRevision = 1000;

  function updateRecords(
    records: (BuyList | BuyItem)[],
    ids: string[],
    fields: object,
  ): void {
    for (const record of records.filter(({id}) => ids.includes(id))) {
      lastRevision = Math.max(lastRevision, record.revision) + 1;
      Object.assign(record, fields, {revision: lastRevision});
    }
  }

  function createRecord<Row extends BuyList | BuyItem>(
    records: Row[],
    defaults: Row,
    fields: {id: string},
  ): void {
    if (!records.some(({id}) => id === fields.id)) {
      records.push({...defaults, ...fields});
    }
    updateRecords(records, [fields.id], {});
  }

  function applyWrite(write: Write): void {
    switch (write.type) {
      case 'createList':
        return createRecord(data.lists, buildList(), write.body);
      case 'updateList':
        return updateRecords(data.lists, [write.id], {
          ...write.body,
          deleted: false,
        });
      case 'deleteList':
        updateRecords(data.lists, [write.id], {deleted: true});
        return updateRecords(data.items, write.body.itemIds ?? [], {
          deleted: true,
        });
      case 'createItem':
        return createRecord(data.items, buildItem(), write.body);
      case 'updateItem': {
        const {body} = write;
        return updateRecords(data.items, [write.id], {
          ...('buyCost' in body && {costBasis: null, profitPerUnit: null}),
          ...('listPrice' in body && {profitPerUnit: null}),
          ...body,
          deleted: false,
        });
      }
      case 'deleteItem':
        return updateRecords(data.items, [write.id], {deleted: true});
      case 'markItemsExported': {
        const {exportedAt, snapshots = {}} = write.body;
        return Object.entries(snapshots).forEach(([id, exportSnapshot]) =>
          updateRecords(data.items, [id], {exportedAt, exportSnapshot}),
        );
      }
      case 'updateParameters':
        lastRevision += 1;
        data.parameters = {
          ...applyParameterChanges(data.parameters, write.body),
          revision: lastRevision,
        };
    }
  }

  function listChanges<Row extends BuyList | BuyItem>(
    records: Row[],
    after: number,
  ): Row[] {
    return records
      .filter(record => record.revision > after)
      .sort((first, second) => first.revision - second.revision);
  }

  api.setHandler('GET /sync/state', () => ({
    serverTime: new Date().toISOString(),
    restoreId: 0,
  }));
  api.setHandler('GET /parameters', () => data.parameters);
  api.setHandler('GET /lists', ({params}) => ({
    lists: listChanges(data.lists, Number(params.after)),
    hasMore: false,
  }));
  api.setHandler('GET /items', ({params}) => ({
    items: listChanges(data.items, Number(params.after)),
    hasMore: false,
  }));
  api.setHandler(WRITE_ROUTE, request => {
    const initialRevision = lastRevision;
    getWrites(request).forEach(applyWrite);
    return {
      lists: listChanges(data.lists, initialRevision),
      items: listChanges(data.items, initialRevision),
      parameters: data.parameters,
    };
  });
  api.setHandler('POST /items/estimates', ({body}) => {
    const initialRevision = lastRevision;
    const estimates: ItemEstimate[] = Array.isArray(body.estimates)
      ? body.estimates
      : [];
    for (const estimate of estimates) {
      updateRecords(
        data.items.filter(item => item.revision === estimate.revision),
        [estimate.id],
        estimate,
      );
    }
    return {items: listChanges(data.items, initialRevision)};
  });
}
