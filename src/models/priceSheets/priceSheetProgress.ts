import type {PriceSheet} from '../../types/api';

/** A lookup gets figures for every row, then checks for the promising ones. */
interface LookupProgress {
  stage: 'figures' | 'checks';
  finishedRowCount: number;
  totalRowCount: number;
}

export function isLookupActive({status}: PriceSheet): boolean {
  return status === 'queued' || status === 'running';
}

export function getLookupProgress(priceSheet: PriceSheet): LookupProgress {
  return priceSheet.processedRowCount < priceSheet.rowCount
    ? {
        stage: 'figures',
        finishedRowCount: priceSheet.processedRowCount,
        totalRowCount: priceSheet.rowCount,
      }
    : {
        stage: 'checks',
        finishedRowCount: priceSheet.checkedRowCount,
        totalRowCount: priceSheet.candidateRowCount,
      };
}

/** Returns the running price sheet that a queued `priceSheet` is waiting for. */
export function findBlockingPriceSheet(
  priceSheet: PriceSheet,
  priceSheets: PriceSheet[],
): PriceSheet | undefined {
  const {stage} = getLookupProgress(priceSheet);
  return priceSheets.find(
    other =>
      priceSheet.status === 'queued' &&
      other.status === 'running' &&
      getLookupProgress(other).stage === stage,
  );
}
