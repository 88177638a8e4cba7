import {pick} from 'es-toolkit';

import {NO_COST_ADJUSTMENT} from '../models/pricing/shelfPrice';
import type {BuyItem, CostBasis} from '../types/api';
import {buildItem} from './factories';

export function buildCostBasis(overrides: Partial<CostBasis> = {}): CostBasis {
  return {
    ...NO_COST_ADJUSTMENT,
    shelfPrice: '10.00',
    leftoverUnitCount: 0,
    ...overrides,
  };
}

/** Builds an item that has not changed since its export. */
export function buildExportedItem(overrides: Partial<BuyItem> = {}): BuyItem {
  const item = buildItem(overrides);
  return {
    ...item,
    exportedAt: '2027-01-03T10:00:00.000Z',
    exportSnapshot: pick(item, [
      'listId',
      'quantity',
      'buyCost',
      'fulfillmentChannel',
    ]),
  };
}
