import type {Condition, MarketplaceId} from '../../../types/api';
import type {StoredValues} from '../userStorage';

/** The version 1 settings that other version 1 values depended on. */
export interface SettingsV1 {
  marketplaceId: MarketplaceId;
  salesTaxPercent: string;
  bookCondition: Condition;
}

/** Converts one version 1 value into the version 2 values that replace it. */
export type MigrationStep = (source: {
  id: string;
  json: string;
  settings: SettingsV1;
}) => StoredValues;
