// The defaults describe a Buy: the product of `factories.ts`, with every part known.
import {
  getDefaultInputs,
  type PurchaseInputs,
} from '../models/pricing/purchaseInputs';
import {
  type ListingData,
  parseProductDetail,
} from '../models/product/listingData';
import type {RefreshStatus, RemoteData} from '../models/product/remoteData';
import type {Ownership} from '../models/verdict/ownership';
import {evaluateVerdict, type Verdict} from '../models/verdict/verdict';
import type {
  ProductDetail,
  SellerLinkStatus,
  UserParameters,
} from '../types/api';
import {
  buildParameters,
  buildProductDetail,
  buildRestriction,
} from './factories';

const HOUR_MS = 60 * 60 * 1000;

export function buildKnownData<Value>(
  value: Value,
  {
    ageHours = 0,
    refreshStatus = 'idle',
  }: {ageHours?: number; refreshStatus?: RefreshStatus} = {},
): RemoteData<Value> {
  const fetchedAt = new Date(Date.now() - ageHours * HOUR_MS).toISOString();
  return {status: 'known', value, fetchedAt, refreshStatus};
}

export interface VerdictOptions {
  detail?: Partial<ProductDetail>;
  /** Replaces parts that `detail` would give. */
  listing?: Partial<ListingData>;
  inputs?: Partial<PurchaseInputs>;
  parameters?: Partial<UserParameters>;
  ownership?: Partial<Ownership>;
  sellerLinkStatus?: SellerLinkStatus;
  asOf?: Date;
}

export function buildVerdict(options: VerdictOptions = {}): Verdict {
  const parameters = buildParameters(options.parameters);
  const listing = {
    ...parseProductDetail(buildProductDetail(options.detail)),
    restriction: buildKnownData(buildRestriction()),
    eligibility: buildKnownData({isEligible: true, reasons: []}),
    ...options.listing,
  };
  const ownership = options.ownership && {
    inStockCount: 0,
    inboundCount: 0,
    soldCount: 0,
    unshippedCount: 0,
    ...options.ownership,
  };
  return evaluateVerdict(
    listing,
    {...getDefaultInputs(parameters), ...options.inputs},
    {
      parameters,
      sellerLinkStatus: options.sellerLinkStatus ?? 'linked',
      ownership: ownership ?? null,
      asOf: options.asOf ?? new Date(),
    },
  );
}
