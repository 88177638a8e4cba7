import type {Condition, MarketplaceId} from '../../types/api';
import type {CostAdjustment} from '../pricing/shelfPrice';
import type {ScanInputs} from './scan';

/** What the user sets once for a visit to a store. Amounts are decimal strings. */
export interface TripSettings extends Omit<CostAdjustment, 'unitsPerListing'> {
  storeName: string;
  listId: string;
  /** Null follows each product's default condition. */
  condition: Condition | null;
  /** The shelf price of every product. It takes sales tax but no discount. */
  flatPrice: string | null;
}

export interface Trip extends TripSettings {
  id: string;
  marketplaceId: MarketplaceId;
  /** The calendar date of the trip. It ends when the date changes. */
  date: string;
  /** True if the user ended the trip before midnight. */
  isEnded: boolean;
  /** When the values that a scan copies last changed. */
  updatedAt: string;
}

/** Returns the inputs that a scan copies from the trip with `settings`. */
export function getTripInputs({
  discountPercent,
  extraDiscountPercent,
  salesTaxPercent,
  condition,
  flatPrice,
}: Omit<TripSettings, 'storeName' | 'listId'>) {
  return {
    salesTaxPercent,
    ...(flatPrice === null
      ? {discountPercent, extraDiscountPercent}
      : {
          shelfPrice: flatPrice,
          discountPercent: '0',
          extraDiscountPercent: '0',
        }),
    ...(condition !== null && {condition}),
  } satisfies Partial<ScanInputs>;
}
