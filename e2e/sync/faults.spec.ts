/**
 * The app's sync code in Node against the real server: three devices with skewed
 * clocks, random edits, dropped and reordered messages, crashes, and a
 * restore from a backup.
 */
import {expect, test} from '@playwright/test';

import {runSimulation, type SimulationResult} from './simulation';

// After a change to sync, run many more: SYNC_SEED_COUNT=200 npm run test:e2e -- sync
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 8);

/** Returns the SKU of each item that a user can reach through a list. */
function listVisibleSkus({serverState: {lists, items}}: SimulationResult) {
  return Object.values(items)
    .filter(item => item.listId in lists)
    .map(item => item.sku);
}

/** Returns the SKU of each item that a user deleted with the list where it ended. */
function listSkusDeletedWithList({log, serverRecords}: SimulationResult) {
  return Object.values(serverRecords.items)
    .filter(item =>
      log.attemptedListDeletions.some(
        ({listId, itemIds}) =>
          listId === item.listId && itemIds.includes(item.id),
      ),
    )
    .map(item => item.sku);
}

for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
  test.describe(`seed ${seed}`, () => {
    let result: SimulationResult;

    test.beforeAll(async () => {
      result = await runSimulation(seed);
    });

    test('every device ends equal to the server', () => {
      const {deviceStates, serverState} = result;

      expect(deviceStates).toEqual([serverState, serverState, serverState]);
    });

    test('the latest edit of every field survives', () => {
      const {lists, items} = result.serverRecords;
      const {parameters} = result.serverState;
      const categoryLimits = parameters.maxRankByCategory;

      expect(result.log.fieldEdits).not.toEqual([]);
      expect(
        result.log.listLostEdits({
          ...lists,
          ...items,
          parameters,
          categoryLimits,
        }),
      ).toEqual([]);
    });

    test('no purchase is duplicated', () => {
      const skus = listVisibleSkus(result);

      expect(skus).toEqual([...new Set(skus)]);
    });

    test('no confirmed purchase is missing unless a user deleted it', () => {
      const {confirmedPurchases, attemptedDeletions} = result.log;
      const deletedSkus = [
        ...attemptedDeletions,
        ...listSkusDeletedWithList(result),
      ];
      const expectedSkus = confirmedPurchases.filter(
        sku => !deletedSkus.includes(sku),
      );

      expect(expectedSkus).not.toEqual([]);
      expect(listVisibleSkus(result)).toEqual(
        expect.arrayContaining(expectedSkus),
      );
    });

    test('no deleted item returns unless a user updated it', () => {
      const {confirmedDeletions, attemptedUpdates} = result.log;

      const returnedSkus = listVisibleSkus(result).filter(
        sku =>
          confirmedDeletions.includes(sku) && !attemptedUpdates.includes(sku),
      );

      expect(returnedSkus).toEqual([]);
    });

    test('no device ever shows a value again that its user replaced', () => {
      expect(result.revertedValues).toEqual([]);
    });
  });
}
