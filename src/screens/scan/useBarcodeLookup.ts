import {onlineManager} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';

import {usePlatform} from '../../context/platform.context';
import {useCatalog} from '../../hooks/useCatalog';
import {useOpenProduct} from '../../hooks/useOpenProduct';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import {useShowError} from '../../hooks/useShowError';
import {
  createLookup,
  getOnlyMatch,
  type PendingLookup,
} from '../../models/scans/scan';
import {hasErrorCode} from '../../services/api/apiError';
import {fetchMatches, getCachedMatches} from '../../services/lookup.service';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {savePendingLookup} from '../../store/pendingLookups.thunks';
import {selectPreferences} from '../../store/profile.slice';
import {resolveLookup} from '../../sync/lookupResolution';
import type {Product} from '../../types/api';

export type LookupState =
  | {status: 'idle' | 'loading' | 'unreadable'}
  | {status: 'noMatch'; gtin: string}
  | {status: 'failed'; lookup: PendingLookup; error: unknown};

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
  const catalog = useCatalog();
  const openProduct = useOpenProduct();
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
    const lookup = createLookup(gtins);
    triggerHaptic(lookup ? 'light' : 'error');
    if (
      lookupState.status === 'failed' &&
      lookupState.lookup.id !== lookup?.id
    ) {
      deferLookup(lookupState.lookup);
    }
    if (lookup === null) {
      setLookupState({status: 'unreadable'});
    } else if (isContinuousScanEnabled || isLookupRunning.current) {
      clearLookupState();
      queueLookup(lookup);
    } else {
      void runLookup(lookup);
    }
  }

  function queueLookup(lookup: PendingLookup): void {
    dispatch(savePendingLookup(lookup)).catch(showError);
  }

  /** Moves a failed lookup to the queue, where a purchase can be recorded for it. */
  function deferLookup(lookup: PendingLookup): void {
    setLookupState(IDLE_STATE);
    queueLookup(lookup);
  }

  async function runLookup(lookup: PendingLookup): Promise<void> {
    isLookupRunning.current = true;
    setLookupState({status: 'loading'});
    try {
      const products = await findMatches(lookup);
      setLookupState(IDLE_STATE);
      if (products) {
        showMatches(lookup, products);
      }
    } catch (error) {
      triggerHaptic('warning');
      setLookupState({status: 'failed', lookup, error});
    } finally {
      isLookupRunning.current = false;
    }
  }

  /** Resolves to null if the lookup had to be queued. */
  async function findMatches(lookup: PendingLookup): Promise<Product[] | null> {
    const wasOnline = onlineManager.isOnline();
    const offlineMatches = wasOnline ? null : readCacheOrQueue(lookup);
    try {
      // The online state can be wrong, so an uncached code is always tried.
      return offlineMatches ?? (await fetchMatches(catalog, lookup.gtins));
    } catch (error) {
      if (!hasErrorCode(error, 'offline')) {
        throw error;
      }
      return wasOnline ? readCacheOrQueue(lookup) : null;
    }
  }

  function readCacheOrQueue(lookup: PendingLookup): Product[] | null {
    const products = getCachedMatches(catalog, lookup.gtins);
    if (products === null) {
      queueLookup(lookup);
    }
    return products;
  }

  function showMatches(lookup: PendingLookup, products: Product[]): void {
    dispatch(resolveLookup(lookup, products)).catch(showError);
    triggerHaptic(products.length > 0 ? 'success' : 'warning');
    if (products.length === 0) {
      setLookupState({status: 'noMatch', gtin: lookup.id});
    } else if (navigation.isFocused() && !isBottomSheetOpenRef.current) {
      openMatches(lookup.id, products);
    }
  }

  function openMatches(gtin: string, products: Product[]): void {
    const product = getOnlyMatch(products);
    if (product) {
      openProduct(product);
    } else {
      navigation.navigate('ProductResults', {gtin, products});
    }
  }

  /** Keeps a failed lookup, so that the next `submitCode` can queue it. */
  function clearLookupState(): void {
    if (
      lookupState.status === 'unreadable' ||
      lookupState.status === 'noMatch'
    ) {
      setLookupState(IDLE_STATE);
    }
  }

  return {lookupState, submitCode, deferLookup, clearLookupState};
}
