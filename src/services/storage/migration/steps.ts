import {migrateCachedQuery} from './migrateProducts';
import {
  migrateCursor,
  migrateItem,
  migrateList,
  migrateOutboxEntry,
  migrateParameters,
} from './migrateRecords';
import {migratePendingLookup, migrateScan} from './migrateScans';
import type {MigrationStep} from './migrationStep';

/** The step of each version 1 collection. One with no step is copied unchanged. */
export const MIGRATION_STEPS: Partial<Record<string, MigrationStep>> = {
  cursors: migrateCursor,
  items: migrateItem,
  lists: migrateList,
  outbox: migrateOutboxEntry,
  parameters: migrateParameters,
  pendingLookups: migratePendingLookup,
  queryCache: migrateCachedQuery,
  scanHistory: migrateScan,
};
