import {useFocusEffect} from '@react-navigation/native';
import {union, without} from 'es-toolkit';
import {useCallback, useState} from 'react';

import {useChangeEffect} from '../../../hooks/useChangeEffect';
import {useToday} from '../../../hooks/useToday';
import {useScanContext} from '../../../hooks/useTrip';
import {isCurrentScan} from '../../../models/scans/scan';
import {isWorthBuying} from '../../../models/verdict/verdict';
import {useAppSelector} from '../../../store/hooks';
import type {ScanResult} from '../../../store/products/verdicts.selectors';
import {selectPreferences} from '../../../store/profile.slice';
import {selectScans} from '../../../store/scans/scans.selectors';
import {isToday} from '../../../utils/calendarDate';
import {useFinalResults} from './useFinalResults';
import {useVerdictFeedback} from './useVerdictFeedback';

/** A later verdict plays no sound, because the user has put the product down. */
const MAX_FEEDBACK_DELAY_MS = 20_000;
/** A Buy counts as seen once the card has shown it for this long. */
const MIN_VIEW_DURATION_MS = 1000;

export type ContinuousScan = ReturnType<typeof useContinuousScan>;

/**
 * Holds the scan that the card shows, and the Buy verdicts that it has not shown
 * for long enough. A result never replaces the card, so Add cannot hit the wrong product.
 */
export function useContinuousScan() {
  const {isContinuousScanEnabled} = useAppSelector(selectPreferences);
  const scanContext = useScanContext();
  const today = useToday();
  const [cardScanId, setCardScanId] = useState<string | null>(null);
  const [unseenBuyIds, setUnseenBuyIds] = useState<string[]>([]);
  const cardScan = useAppSelector(state =>
    selectScans(state).find(
      scan => scan.id === cardScanId && isToday(scan.scannedAt),
    ),
  );
  const playFeedback = useVerdictFeedback();
  const awaitVerdict = useFinalResults(handleFinalResult);
  const isCardUnseen = cardScanId !== null && unseenBuyIds.includes(cardScanId);

  useChangeEffect(isContinuousScanEnabled, hideCard);
  // The card's figures use the trip's values at the time of the scan.
  useChangeEffect(scanContext, hideCard);
  // Drops the missed Buys of an earlier day or trip, because Add would record
  // them with today's date and store.
  useChangeEffect(`${today}:${scanContext.tripId}`, () => setUnseenBuyIds([]));

  useFocusEffect(
    useCallback(() => {
      if (!isCardUnseen) {
        return;
      }
      const timer = setTimeout(
        () => markSeen([cardScanId]),
        MIN_VIEW_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }, [isCardUnseen, cardScanId]),
  );

  function handleFinalResult({scan, verdict}: ScanResult): void {
    if (Date.now() - Date.parse(scan.scannedAt) <= MAX_FEEDBACK_DELAY_MS) {
      playFeedback(verdict);
    }
    if (
      verdict &&
      isWorthBuying(verdict) &&
      isCurrentScan(scan, scanContext.tripId)
    ) {
      setUnseenBuyIds(scanIds => union([scan.id], scanIds));
    }
  }

  function markSeen(seenScanIds: string[]): void {
    setUnseenBuyIds(scanIds => without(scanIds, ...seenScanIds));
  }

  function hideCard(): void {
    setCardScanId(null);
  }

  /** Handles a code that identifies no product, so that the last card is not read as its verdict. */
  function rejectCode(): void {
    hideCard();
    playFeedback(null);
  }

  return {
    cardScan,
    /** Newest first. */
    missedBuyIds: unseenBuyIds.filter(scanId => scanId !== cardScanId),
    showCard: (scanId: string) => setCardScanId(scanId),
    awaitVerdict,
    markSeen,
    rejectCode,
  };
}
