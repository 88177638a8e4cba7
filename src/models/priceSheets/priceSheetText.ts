import type {
  ParsedRow,
  PriceSheet,
  RowError,
  SellerLink,
} from '../../types/api';
import {formatGtin} from '../barcode/barcode';
import type {RowOutcome} from './priceSheetResults';

export const ROW_OUTCOME_LABELS: Record<RowOutcome, string> = {
  matched: 'Matched',
  unmatched: 'No listing',
  unreadable: 'Unreadable',
};

export function describeRowError({code, cell}: RowError): string {
  switch (code) {
    case 'extra_cells':
      return 'More cells than the header, so its values may be in the wrong columns.';
    case 'missing_code':
      return 'No barcode or ASIN.';
    case 'invalid_code':
      return `“${cell}” isn't a UPC, EAN, ISBN or ASIN.`;
    case 'rounded_code':
      return `A spreadsheet rounded this barcode to ${cell}.`;
    case 'wrong_check_digit':
      return `Barcode ${cell} has a wrong or missing digit.`;
    case 'invalid_cost':
      return `“${cell}” isn't a cost.`;
    case 'ambiguous_cost':
      return `The cost “${cell}” can be read two ways.`;
    case 'invalid_case_pack':
      return cell
        ? `“${cell}” doesn't say how many units are in a case.`
        : 'No case pack to divide the cost by.';
  }
}

/** Describes a sheet that was started and is not completed. */
export function describeProgress(
  sheet: PriceSheet,
  sellerLink: SellerLink,
): string {
  if (sheet.status === 'queued') {
    return 'Waiting to start';
  }
  if (sheet.status === 'running') {
    return sheet.isRetrying
      ? 'Interrupted. Trying again…'
      : describeTimeLeft(sheet.remainingSeconds);
  }
  if (
    sellerLink.status === 'linked' &&
    sellerLink.currency !== sheet.currency
  ) {
    return `To resume, link the store that sells in ${sheet.currency}`;
  }
  if (sheet.status === 'failed') {
    return "Stopped: Amazon wasn't answering";
  }
  return sheet.status === 'cancelled' ? 'Cancelled' : 'Paused';
}

function describeTimeLeft(seconds: number | null): string {
  if (seconds === null) {
    return 'Checking the first rows…';
  }
  return seconds < 60
    ? 'Under a minute left'
    : `About ${Math.round(seconds / 60)} min left`;
}

/** An ASIN has no leading zero, so it passes through unchanged. */
export function formatRowCode({code}: ParsedRow): string | null {
  return code && formatGtin(code);
}
