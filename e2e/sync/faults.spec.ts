/**
 * The app's sync code in Node against the real server: three devices with skewed
 * clocks, random edits, dropped and reordered messages, and crashes.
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

    test('no purchase is duplicated', () => {
      const skus = listVisibleSkus(result);

      expect(skus).toEqual([...new Set(skus)]);
    });

    test('no confirmed purchase is missing unless a user deleted it', () => {
      const {confirmedPurchases, attemptedDeletions} = result.log;
      const expectedSkus = confirmedPurchases.filter(
        sku => !attemptedDeletions.includes(sku),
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
