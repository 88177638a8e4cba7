import {NIL as NIL_UUID} from 'uuid';

import {calculateItemProfit} from '../models/buyLists/itemProfit';
import {coversPrice} from '../models/pricing/fees';
import {serializeMoney} from '../models/pricing/money';
import {calculateUnitCosts} from '../models/pricing/profit';
import {hasErrorCode} from '../services/api/apiError';
import {CACHE_DURATION_MS} from '../services/api/queryClient';
import type {Catalog} from '../services/lookup.service';
import {enqueueMutation} from '../store/outbox.thunks';
import {selectCurrency} from '../store/profile.slice';
import {getCatalog} from '../store/profile.thunks';
import {
  selectIsItemSynced,
  selectItemRecord,
  selectItems,
  selectListRecord,
  selectParameters,
} from '../store/records.selectors';
import type {AppThunk} from '../store/store';
import type {BuyItem, UserParameters} from '../types/api';
import {toBigOrNull} from '../utils/number';

/** Fetches fees for the synced items that have no profit figure. */
export function backfillProfits(): AppThunk {
  return async (dispatch, getState) => {
    const items = selectItems(getState()).filter(
      item =>
        item.profitPerUnit === null && selectIsItemSynced(getState(), item.id),
    );
    for (const item of items) {
      try {
        await dispatch(backfillProfit(item));
      } catch (error) {
        // One listing that Amazon cannot serve must not block the other items.
        if (
          !hasErrorCode(error, 'not_found') &&
          !hasErrorCode(error, 'upstream_unavailable')
        ) {
          throw error;
        }
      }
    }
  };
}

function backfillProfit(item: BuyItem): AppThunk {
  return async (dispatch, getState) => {
    const listCurrency = selectListRecord(getState(), item.listId)?.currency;
    if (listCurrency !== selectCurrency(getState())) {
      return;
    }
    const parameters = selectParameters(getState());
    const changes = await fetchPricing(
      dispatch(getCatalog()),
      item,
      parameters,
    );
    const wasEdited = selectItemRecord(getState(), item.id) !== item;
    if (changes.profitPerUnit === null || wasEdited) {
      return;
    }
    // The lowest stamp that beats the stored pricing. Any edit or deletion that
    // the user has made meanwhile, on any phone, wins over it.
    const stamp = {
      updatedAt: new Date(Date.parse(item.pricingUpdatedAt) + 1).toISOString(),
      writeId: NIL_UUID,
    };
    await dispatch(
      enqueueMutation({type: 'updateItem', itemId: item.id, changes}, stamp),
    );
  };
}

/** Completes the item's pricing from the listing. A stored figure is kept. */
async function fetchPricing(
  {queryClient, queries}: Catalog,
  item: BuyItem,
  parameters: UserParameters,
) {
  const product = await queryClient.fetchQuery({
    ...queries.getDetailQuery(item.asin, item.condition),
    staleTime: CACHE_DURATION_MS,
  });
  // An item with fees and no list price had that price cleared by the user.
  const defaultPrice = item.feeEstimate === null ? product.price : null;
  const listPrice = toBigOrNull(item.listPrice ?? defaultPrice);
  const unitCosts =
    item.unitCosts ??
    calculateUnitCosts(parameters, toBigOrNull(product.weightLb));

  let {feeEstimate} = product;
  if (
    listPrice?.gt(0) &&
    !(feeEstimate && coversPrice(feeEstimate, listPrice))
  ) {
    ({feeEstimate} = await queryClient.fetchQuery(
      queries.getFeesQuery(item.asin, serializeMoney(listPrice)),
    ));
  }
  const pricing = {
    listPrice: listPrice && serializeMoney(listPrice),
    feeEstimate,
    unitCosts,
  };
  const profit = calculateItemProfit({...item, ...pricing});
  return {...pricing, profitPerUnit: profit && serializeMoney(profit)};
}
