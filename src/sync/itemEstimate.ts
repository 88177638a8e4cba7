import {HttpStatusCode} from 'axios';
import Big from 'big.js';
import dayjs from 'dayjs';

import {calculateItemProfit} from '../models/buyLists/itemProfit';
import {coversPrice} from '../models/pricing/fees';
import {serializeMoney} from '../models/pricing/money';
import {calculateUnitCosts} from '../models/pricing/unitCosts';
import type {ApiClient} from '../services/api/apiClient';
import {ApiError} from '../services/api/apiError';
import type {
  BuyItem,
  Currency,
  FeeEstimate,
  ItemEstimate,
  ProductDetail,
  UnitCosts,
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

/** Returns `item`, bought in `currency`, with the missing inputs of its profit. */
export async function fetchProfitInputs(
  apiClient: ApiClient,
  item: BuyItem,
  currency: Currency,
  parameters: UserParameters,
): Promise<BuyItem> {
  const product = await apiClient.get('/products/{asin}', {
    path: {asin: item.asin},
    query: {condition: item.condition, channel: item.fulfillmentChannel},
  });
  if (product.currency !== currency) {
    throw new ApiError('marketplace_changed', null);
  }
  const listPrice = item.listPrice ?? product.price;
  if (listPrice === null && product.priceStatus.failure !== null) {
    throw new ApiError('upstream_unavailable', HttpStatusCode.BadGateway);
  }
  const feeEstimate = await fetchFeeEstimate(
    apiClient,
    {...item, listPrice},
    product,
  );
  return {
    ...item,
    listPrice,
    feeEstimate: feeEstimate ?? item.feeEstimate,
    weightLb: item.weightLb ?? product.weightLb,
    unitCosts: completeUnitCosts(item, product, parameters),
  };
}

/** Returns the item's stored costs with any missing postage, or new ones if it has none. */
function completeUnitCosts(
  item: BuyItem,
  product: ProductDetail,
  parameters: UserParameters,
): UnitCosts | null {
  const newCosts = calculateUnitCosts(
    product,
    {...item, postage: item.unitCosts?.postage ?? null},
    {parameters, asOf: dayjs(item.purchaseDate).toDate()},
  );
  return item.unitCosts && newCosts
    ? {...item.unitCosts, postage: newCosts.postage}
    : (item.unitCosts ?? newCosts);
}

/** Returns the fees at the item's price and channel, with no request if they are known. */
async function fetchFeeEstimate(
  apiClient: ApiClient,
  item: BuyItem,
  product: ProductDetail,
): Promise<FeeEstimate | null> {
  const {asin, listPrice, fulfillmentChannel: channel} = item;
  const price = new Big(listPrice ?? 0);
  if (price.eq(0)) {
    return null;
  }
  const knownEstimate = [item.feeEstimate, product.feeEstimate].find(
    estimate =>
      estimate?.fulfillmentChannel === channel && coversPrice(estimate, price),
  );
  if (knownEstimate) {
    return knownEstimate;
  }
  const {feeEstimate} = await apiClient.get('/products/{asin}/fees', {
    path: {asin},
    query: {price: serializeMoney(price), channel},
  });
  return feeEstimate;
}
