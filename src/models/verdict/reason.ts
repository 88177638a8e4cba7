import type Big from 'big.js';

import type {SellerLinkStatus} from '../../types/api';
import type {Evaluation} from '../pricing/evaluation';
import type {PurchaseInputs} from '../pricing/purchaseInputs';
import type {PricingContext} from '../pricing/unitCosts';
import type {ListingData} from '../product/listingData';
import type {PartName} from '../product/listingParts';
import type {Ownership} from './ownership';

/** Why a part cannot be relied on. */
export type DataProblem = 'loading' | 'failed' | 'outdated' | 'notChecked';

export type VerdictReason =
  // Skip, because the product cannot be sold.
  | {code: 'restricted'; explanation: string | null}
  | {code: 'fbaIneligible'; explanations: string[]}
  // Skip, because it misses a target.
  | {code: 'noRank'}
  | {code: 'rankTooHigh'; maxRank: number}
  | {code: 'noProfitableCost'}
  | {code: 'profitTooLow'; minProfit: string}
  | {code: 'roiTooLow'; minRoiPercent: string}
  // Checking for "loading", and otherwise Check.
  | {code: DataProblem; parts: PartName[]}
  // Check.
  | {code: 'noOffers'}
  | {code: 'noFeeEstimate'}
  | {code: 'noWeight'}
  | {code: 'noPostage'}
  | {code: 'noPackageSize'}
  | {code: 'unlinked'}
  | {code: 'linkExpired'}
  | {code: 'approvalNeeded'}
  | {code: 'multipleListings'; listingCount: number}
  | {code: 'unconfirmedPack'; packSize: number}
  | {code: 'soldByAmazon'}
  | PriceSpikeReason
  | {code: 'sharedRank'}
  | {code: 'overstocked'; coverageDays: number};

export interface PriceSpikeReason {
  code: 'priceSpike';
  increasePercent: Big;
  /** The same purchase, sold at the average price. */
  averageEvaluation: Evaluation;
}

/** What the verdict knows of the user. The age of Amazon's answers is judged at `asOf`. */
export interface VerdictContext extends PricingContext {
  sellerLinkStatus: SellerLinkStatus;
  /** Null when the user has never bought or stocked the product. */
  ownership: Ownership | null;
}

/** Everything that the rule for a reason can read. */
export interface VerdictFacts extends VerdictContext {
  listing: ListingData;
  inputs: PurchaseInputs;
  evaluation: Evaluation;
}
