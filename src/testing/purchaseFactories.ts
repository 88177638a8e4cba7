import {NO_COST_ADJUSTMENT} from '../models/pricing/shelfPrice';
import {buildExportSnapshot} from '../models/sync/outbox';
import type {BuyItem, CostBasis} from '../types/api';
import {createFactory} from './createFactory';
import {buildItem} from './factories';

export const buildCostBasis = createFactory<CostBasis>(() => ({
  ...NO_COST_ADJUSTMENT,
  shelfPrice: '10.00',
  leftoverUnitCount: 0,
}));

/** Builds an item that has not changed since its export. */
export function buildExportedItem(overrides: Partial<BuyItem> = {}): BuyItem {
  const item = buildItem(overrides);
  return {
    ...item,
    exportedAt: '2027-01-03T10:00:00.000Z',
    exportSnapshot: buildExportSnapshot(item),
  };
}

/** Builds an exported item whose row the user has marked as removed. */
export function buildItemWithRemovedRow(
  overrides: Partial<BuyItem> = {},
): BuyItem {
  const item = buildExportedItem(overrides);
  return {...item, exportSnapshot: buildExportSnapshot({...item, quantity: 0})};
}
