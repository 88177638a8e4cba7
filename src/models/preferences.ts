import type {Condition} from '../types/api';

export type ExportFormat = 'standard' | 'inventoryLab';
export type SourcingType = 'clearance' | 'usedBooks' | 'wholesale';

/** Choices that this phone remembers. They are not synced. */
export interface Preferences {
  lastListId: string | null;
  lastSupplier: string;
  bookCondition: Condition;
  exportFormat: ExportFormat;
  isContinuousScanEnabled: boolean;
  isSoundEnabled: boolean;
  /** The answer to the set-up card's first step. Empty until it is answered. */
  sourcingTypes: SourcingType[];
  hasReviewedCosts: boolean;
  isSetupDismissed: boolean;
  /** The scans whose lookup had to wait, and whose results the user has not opened. */
  deferredScanIds: string[];
  /** Newest first. */
  recentSearches: string[];
  /** Newest first. */
  recentlyViewedAsins: string[];
}

export const DEFAULT_PREFERENCES: Preferences = {
  lastListId: null,
  lastSupplier: '',
  bookCondition: 'new',
  exportFormat: 'standard',
  isContinuousScanEnabled: false,
  isSoundEnabled: true,
  sourcingTypes: [],
  hasReviewedCosts: false,
  isSetupDismissed: false,
  deferredScanIds: [],
  recentSearches: [],
  recentlyViewedAsins: [],
};
