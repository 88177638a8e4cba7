import {startTransition, useEffect, useRef, useState} from 'react';

import {useScanNavigation} from '../../components/product/useScanNavigation';
import {usePlatform} from '../../context/platform.context';
import {useSession} from '../../context/session.context';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import {useShowError} from '../../hooks/useShowError';
import {isStoreOrCouponCode} from '../../models/barcode/barcode';
import {isSharedPaperbackUpc} from '../../models/barcode/paperbackUpc';
import {listScanAsins, type Scan} from '../../models/scans/scan';
import {useAppSelector} from '../../store/hooks';
import {selectPreferences} from '../../store/profile.slice';
import {recordScan, type ScanContext} from '../../store/scans/scans.thunks';
import {selectScanContext} from '../../store/trips/trips.selectors';
import {lookUpCode} from '../../sync/lookups/scanLookup';
import {getToday} from '../../utils/calendarDate';
import type {ContinuousScan} from './card/useContinuousScan';

/** What became of the latest code, if it did not open a screen or a card. */
export type LookupState =
  | {status: 'idle' | 'loading' | 'unreadable' | 'sharedUpc'}
  | {status: 'queued' | 'noMatch' | 'storeLabel'; scan: Scan};

const IDLE_STATE: LookupState = {status: 'idle'};

/** Handles each scanned or typed code: shows its card, opens its listing, or queues it. */
export function useBarcodeLookup(
  continuousScan: ContinuousScan,
  isBottomSheetOpen: boolean,
) {
  const {triggerHaptic} = usePlatform();
  const {store, syncNow} = useSession();
  const navigation = useRootNavigation();
  const {openScan} = useScanNavigation();
  const showError = useShowError();
  const {isContinuousScanEnabled} = useAppSelector(selectPreferences);
  const [lookupState, setLookupState] = useState(IDLE_STATE);
  // A ref, because a hardware scanner can submit again before the next render.
  const isLookupRunning = useRef(false);
  // A lookup that ends while a bottom sheet is open must not navigate.
  const isBottomSheetOpenRef = useRef(isBottomSheetOpen);
  useEffect(() => {
    isBottomSheetOpenRef.current = isBottomSheetOpen;
  }, [isBottomSheetOpen]);

  /** Handles a code with the candidates `gtins`. An unreadable code has none. */
  function submitCode(gtins: string[]): void {
    if (gtins.length === 0) {
      triggerHaptic('error');
      setLookupState({status: 'unreadable'});
      return;
    }
    if (gtins.some(isSharedPaperbackUpc)) {
      triggerHaptic('warning');
      setLookupState({status: 'sharedUpc'});
      continuousScan.rejectCode();
      return;
    }
    triggerHaptic('light');
    if (isContinuousScanEnabled) {
      scanContinuously(gtins).catch(showError);
    } else if (isLookupRunning.current) {
      store.dispatch(recordScan(gtins, getScanContext())).catch(showError);
    } else {
      void runLookup(gtins);
    }
  }

  function getScanContext(): ScanContext {
    return selectScanContext(store.getState(), getToday());
  }

  async function scanContinuously(gtins: string[]): Promise<void> {
    setLookupState(IDLE_STATE);
    const scan = await store.dispatch(recordScan(gtins, getScanContext()));
    continuousScan.awaitVerdict(scan.id);
    if (gtins.every(isStoreOrCouponCode)) {
      setLookupState({status: 'storeLabel', scan});
    } else {
      continuousScan.showCard(scan.id);
    }
  }

  async function runLookup(gtins: string[]): Promise<void> {
    isLookupRunning.current = true;
    // As transitions, these renders delay neither the request nor the next screen.
    startTransition(() => setLookupState({status: 'loading'}));
    const scan = await store
      .dispatch(lookUpCode(gtins, getScanContext()))
      .catch(showError);
    isLookupRunning.current = false;
    startTransition(() => setLookupState(IDLE_STATE));
    if (scan) {
      showLookupResult(scan);
    }
  }

  function showLookupResult(scan: Scan): void {
    if (scan.asins === null) {
      setLookupState({status: 'queued', scan});
    } else if (listScanAsins(scan).length === 0) {
      triggerHaptic('warning');
      setLookupState(
        scan.gtins.every(isStoreOrCouponCode)
          ? {status: 'storeLabel', scan}
          : {status: 'noMatch', scan},
      );
    } else {
      triggerHaptic('success');
      if (navigation.isFocused() && !isBottomSheetOpenRef.current) {
        openScan(scan);
      }
    }
  }

  /** Resumes the lookup queue. A queued latest code opens its listing when it is found. */
  function retryLookups(): void {
    if (lookupState.status === 'queued' && !isLookupRunning.current) {
      void runLookup(lookupState.scan.gtins);
    }
    void syncNow();
  }

  function clearLookupState(): void {
    if (!isLookupRunning.current) {
      setLookupState(IDLE_STATE);
    }
  }

  return {lookupState, submitCode, retryLookups, clearLookupState};
}
