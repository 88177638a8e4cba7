import type {
  Product,
  ProductDetail,
  Restriction,
  UserParameters,
} from '../../types/api';
import {toBigOrNull} from '../../utils/number';
import {evaluateListing, type Evaluation} from '../pricing/evaluation';
import type {ScanRecord} from '../scans/scan';

export type ScanVerdict = 'candidate' | 'skip' | 'restricted';

/** What is known of a scanned product. */
interface ProductParts {
  product: Product;
  detail: ProductDetail | undefined;
  restriction: Restriction | undefined;
}

export function evaluateScan(
  scan: Pick<ScanRecord, 'shelfPrice' | 'unitsPerListing'>,
  {product, detail, restriction}: ProductParts,
  parameters: UserParameters,
) {
  const listing = detail ?? {...product, price: null, feeEstimate: null};
  const purchase = {
    shelfPrice: toBigOrNull(scan.shelfPrice),
    unitsPerListing: scan.unitsPerListing ?? undefined,
  };
  const evaluation = evaluateListing(listing, purchase, parameters);
  return {
    listing,
    evaluation,
    verdict: getScanVerdict(evaluation, restriction),
  };
}

export function getScanVerdict(
  {maxShelfPrice, failedThresholds}: Evaluation,
  restriction: Restriction | undefined,
): ScanVerdict {
  if (restriction?.status === 'restricted') {
    return 'restricted';
  }
  const isCandidate =
    maxShelfPrice?.gt(0) && !failedThresholds.includes('maxRank');
  return isCandidate ? 'candidate' : 'skip';
}
