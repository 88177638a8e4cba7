import type {
  Condition,
  FulfillmentChannel,
  UserParameters,
} from '../../types/api';
import type {CostAdjustment} from './shelfPrice';

/** What the user has entered for a product. Amounts are decimal strings. */
export interface PurchaseInputs extends Omit<
  CostAdjustment,
  'unitsPerListing'
> {
  shelfPrice: string | null;
  /** Null follows Amazon's price. */
  sellPrice: string | null;
  condition: Condition;
  fulfillmentChannel: FulfillmentChannel;
  /** Null follows the postage rates in the user's parameters. */
  postage: string | null;
  /** Null follows the catalog's weight. */
  weightLb: string | null;
  /** Null until the user confirms how many shelf units make one listing. */
  unitsPerListing: number | null;
}

/** Returns the inputs of a product for which nothing has been entered. */
export function getDefaultInputs({
  salesTaxPercent,
}: UserParameters): PurchaseInputs {
  return {
    shelfPrice: null,
    discountPercent: '0',
    extraDiscountPercent: '0',
    salesTaxPercent,
    sellPrice: null,
    condition: 'new',
    fulfillmentChannel: 'amazon',
    postage: null,
    weightLb: null,
    unitsPerListing: null,
  };
}
