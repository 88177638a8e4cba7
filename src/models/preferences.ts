import type {Condition} from '../types/api';
import type {ExportFormat} from './buyLists/buyListExport';

/** Choices that this phone remembers. They are not synced. */
export interface Preferences {
  lastListId: string | null;
  lastSupplier: string;
  bookCondition: Condition;
  exportFormat: ExportFormat;
  isContinuousScanEnabled: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  lastListId: null,
  lastSupplier: '',
  bookCondition: 'new',
  exportFormat: 'standard',
  isContinuousScanEnabled: false,
};
