import type {ScanInputs} from '../models/scans/scan';
import {selectScanResult} from '../store/products/verdicts.selectors';
import {selectScans} from '../store/scans/scans.selectors';
import {recordScan} from '../store/scans/scans.thunks';
import type {AppStore} from '../store/store';
import {TEST_GTIN} from './factories';
import type {ServerData} from './fakeServer';
import {startSyncedStore} from './testSession';

/** Starts a store whose lookup queue reacts to each scan, as in the app. */
export async function startScanSession(serverData: Partial<ServerData> = {}) {
  const session = await startSyncedStore(serverData);
  session.engine.subscribeToQueues();

  /** Records a scan and lets the requests that it causes finish. */
  async function scanAndSettle(
    gtin = TEST_GTIN,
    inputs: Partial<ScanInputs> = {},
    tripId: string | null = null,
  ) {
    const scan = await session.store.dispatch(
      recordScan([gtin], {tripId, inputs}),
    );
    await jest.advanceTimersByTimeAsync(3000);
    return scan;
  }

  return {...session, scanAndSettle};
}

/** Records scans of `code-0`, `code-1` and so on, a millisecond apart. */
export async function recordCodes(store: AppStore, codeCount: number) {
  for (let index = 0; index < codeCount; index++) {
    jest.advanceTimersByTime(1);
    await store.dispatch(recordScan([`code-${index}`]));
  }
}

export function getLatestResult({getState}: AppStore) {
  const [scan] = selectScans(getState());
  return scan && selectScanResult(getState(), scan);
}
