import {useEffect, useRef, useState} from 'react';

import {usePlatform} from '../../context/platform.context';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import {useShowError} from '../../hooks/useShowError';
import {getScanAsin, listScanAsins, type Scan} from '../../models/scans/scan';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectPreferences} from '../../store/profile.slice';
import {recordScan} from '../../store/scans/scans.thunks';
import {lookUpCode} from '../../sync/lookups/scanLookup';

export type LookupState =
  | {status: 'idle' | 'loading' | 'unreadable'}
  | {status: 'noMatch'; gtin: string};

const IDLE_STATE: LookupState = {status: 'idle'};

/** Handles each scanned or typed code: opens its listing, or queues it. */
export function useBarcodeLookup({
  isBottomSheetOpen,
}: {
  isBottomSheetOpen: boolean;
}) {
  const {triggerHaptic} = usePlatform();
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const {isContinuousScanEnabled} = useAppSelector(selectPreferences);
  const [lookupState, setLookupState] = useState(IDLE_STATE);
  // A ref, because a hardware scanner can submit again before the next render.
  const isLookupRunning = useRef(false);
  // Read when a slow lookup ends, which must not navigate under an open form.
  const isBottomSheetOpenRef = useRef(isBottomSheetOpen);
  useEffect(() => {
    isBottomSheetOpenRef.current = isBottomSheetOpen;
  }, [isBottomSheetOpen]);

  /** `gtins` are the code's candidates. None means that it is unreadable. */
  function submitCode(gtins: string[]): void {
    triggerHaptic(gtins.length > 0 ? 'light' : 'error');
    if (gtins.length === 0) {
      setLookupState({status: 'unreadable'});
    } else if (isContinuousScanEnabled || isLookupRunning.current) {
      clearLookupState();
      dispatch(recordScan(gtins)).catch(showError);
    } else {
      void runLookup(gtins);
    }
  }

  async function runLookup(gtins: string[]): Promise<void> {
    isLookupRunning.current = true;
    setLookupState({status: 'loading'});
    const scan = await dispatch(lookUpCode(gtins)).catch(showError);
    isLookupRunning.current = false;
    setLookupState(IDLE_STATE);
    if (scan?.asins) {
      showMatches(scan);
    }
  }

  function showMatches(scan: Scan): void {
    const hasMatch = listScanAsins(scan).length > 0;
    triggerHaptic(hasMatch ? 'success' : 'warning');
    if (!hasMatch) {
      setLookupState({status: 'noMatch', gtin: scan.gtins[0] ?? ''});
    } else if (navigation.isFocused() && !isBottomSheetOpenRef.current) {
      openMatches(scan);
    }
  }

  function openMatches(scan: Scan): void {
    const asin = getScanAsin(scan);
    if (asin === null) {
      navigation.navigate('ProductResults', {scanId: scan.id});
    } else {
      navigation.navigate('ProductDetail', {asin, scanId: scan.id});
    }
  }

  function clearLookupState(): void {
    if (lookupState.status !== 'loading') {
      setLookupState(IDLE_STATE);
    }
  }

  return {lookupState, submitCode, clearLookupState};
}
