import {difference, union} from 'es-toolkit';
import {useState} from 'react';
import {shallowEqual} from 'react-redux';

import {useChangeEffect} from '../../../hooks/useChangeEffect';
import {useAppSelector} from '../../../store/hooks';
import {
  type ScanResult,
  selectScanResultsByIds,
} from '../../../store/products/verdicts.selectors';

/** Returns a function that takes a scan's id, and calls `onFinal` once when its result is final. */
export function useFinalResults(onFinal: (result: ScanResult) => void) {
  const [awaitedScanIds, setAwaitedScanIds] = useState<string[]>([]);
  const finalResults = useAppSelector(
    state =>
      selectScanResultsByIds(state, awaitedScanIds).filter(
        result => result.isFinal,
      ),
    shallowEqual,
  );

  useChangeEffect(finalResults, () => {
    if (finalResults.length > 0) {
      const finalScanIds = finalResults.map(({scan}) => scan.id);
      setAwaitedScanIds(scanIds => difference(scanIds, finalScanIds));
      finalResults.forEach(onFinal);
    }
  });

  return (scanId: string) =>
    setAwaitedScanIds(scanIds => union(scanIds, [scanId]));
}
