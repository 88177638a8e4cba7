import type {TripSettings} from '../models/scans/trip';

export function buildTripSettings(
  overrides: Partial<TripSettings> = {},
): TripSettings {
  return {
    storeName: 'Northgate Mart',
    listId: 'list-1',
    discountPercent: '50',
    extraDiscountPercent: '0',
    salesTaxPercent: '8.25',
    condition: null,
    flatPrice: null,
    ...overrides,
  };
}
