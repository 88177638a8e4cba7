import type {MarketplaceId} from '../../../types/api';
import type {StoredValues} from '../userStorage';

/** The version 1 settings that other version 1 values depended on. */
export interface SettingsV1 {
  marketplaceId: MarketplaceId;
  salesTaxPercent: string;
}

/**
 * Converts one version 1 value into the version 2 values that replace it. Steps
 * run in key order, and a later value with the same id replaces an earlier one.
 */
export type MigrationStep = (source: {
  id: string;
  json: string;
  settings: SettingsV1;
}) => StoredValues;
