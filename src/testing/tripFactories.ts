import type {TripSettings} from '../models/scans/trip';
import {createFactory} from './createFactory';

export const buildTripSettings = createFactory<TripSettings>(() => ({
  storeName: 'Northgate Mart',
  listId: 'list-1',
  discountPercent: '50',
  extraDiscountPercent: '0',
  salesTaxPercent: '8.25',
  condition: null,
  flatPrice: null,
}));
