import {HttpStatusCode} from 'axios';
import Big from 'big.js';
import dayjs from 'dayjs';

import {calculateItemProfit} from '../models/buyLists/itemProfit';
import {coversPrice} from '../models/pricing/fees';
import {serializeMoney} from '../models/pricing/money';
import {
  calculatePostage,
  calculateUnitCosts,
  sumUnitCosts,
} from '../models/pricing/unitCosts';
import type {ApiClient} from '../services/api/apiClient';
import {ApiError} from '../services/api/apiError';
import type {
  BuyItem,
  FeeEstimate,
  ItemEstimate,
  UserParameters,
} from '../types/api';

/** Returns the profit of `item` with the inputs that it was calculated from. */
export function buildItemEstimate(item: BuyItem): ItemEstimate {
  const {id, revision, listPrice, weightLb, feeEstimate, unitCosts} = item;
  const profit = calculateItemProfit(item);
  return {
    id,
    revision,
    listPrice,
    weightLb,
    feeEstimate,
    unitCosts,
    profitPerUnit: profit && serializeMoney(profit),
  };
}

/** Returns `item` with the inputs of its profit that it lacks and Amazon knows. */
export async function fetchProfitInputs(
  apiClient: ApiClient,
  item: BuyItem,
  parameters: UserParameters,
): Promise<BuyItem> {
  const totalUnitCosts =
    item.unitCosts && sumUnitCosts(item.unitCosts, item.fulfillmentChannel);
  const completedItem =
    item.listPrice === null || totalUnitCosts === null
      ? await fetchListingInputs(apiClient, item, parameters)
      : item;
  const feeEstimate = await fetchFeeEstimate(apiClient, completedItem);
  return {...completedItem, feeEstimate};
}

async function fetchListingInputs(
  apiClient: ApiClient,
  item: BuyItem,
  parameters: UserParameters,
): Promise<BuyItem> {
  const product = await apiClient.get('/products/{asin}', {
    path: {asin: item.asin},
    query: {condition: item.condition, channel: item.fulfillmentChannel},
  });
  if (product.priceStatus.failure !== null) {
    throw new ApiError('upstream_unavailable', HttpStatusCode.BadGateway);
  }
  const weightLb = item.weightLb ?? product.weightLb;
  const postage =
    item.unitCosts?.postage ?? calculatePostage(weightLb, parameters);
  const unitCosts = item.unitCosts
    ? {...item.unitCosts, postage}
    : calculateUnitCosts(
        product,
        {...item, postage},
        {parameters, asOf: dayjs(item.purchaseDate).toDate()},
      );
  return {
    ...item,
    weightLb,
    unitCosts,
    listPrice: item.listPrice ?? product.price,
    feeEstimate: item.feeEstimate ?? product.feeEstimate,
  };
}

/** Returns fees for the item's list price and channel: its own, if they hold for both. */
async function fetchFeeEstimate(
  apiClient: ApiClient,
  {asin, listPrice, fulfillmentChannel, feeEstimate}: BuyItem,
): Promise<FeeEstimate | null> {
  const price = new Big(listPrice ?? 0);
  const isEstimateValid =
    feeEstimate?.fulfillmentChannel === fulfillmentChannel &&
    coversPrice(feeEstimate, price);
  if (isEstimateValid || price.eq(0)) {
    return feeEstimate;
  }
  const fees = await apiClient.get('/products/{asin}/fees', {
    path: {asin},
    query: {price: serializeMoney(price), channel: fulfillmentChannel},
  });
  return fees.feeEstimate ?? feeEstimate;
}
