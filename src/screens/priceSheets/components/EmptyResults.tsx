import {ErrorState} from '../../../components/sync/ErrorState';
import {
  EmptyState,
  type EmptyStateProps,
} from '../../../components/ui/feedback/EmptyState';
import {PlaceholderRows} from '../../../components/ui/feedback/PlaceholderRows';
import {
  isSheetActive,
  type RowOutcome,
} from '../../../models/priceSheets/priceSheetResults';
import type {PriceSheet} from '../../../types/api';
import type {RowResults} from '../hooks/useRowResults';

const EMPTY_STATES: Record<RowOutcome, EmptyStateProps> = {
  matched: {
    icon: 'search-outline',
    title: 'No listings found',
    text: 'Open “No listing” or “Unreadable” to see what happened to each row.',
  },
  unmatched: {
    icon: 'checkmark-done',
    tone: 'success',
    title: 'Nothing missing',
    text: 'Every checked code has a listing.',
  },
  unreadable: {
    icon: 'checkmark-done',
    tone: 'success',
    title: 'Nothing unreadable',
    text: 'Every checked row could be read.',
  },
};

interface EmptyResultsProps {
  sheet: PriceSheet;
  results: RowResults;
  outcome: RowOutcome;
  onClearFilters: () => void;
}

export function EmptyResults({
  sheet,
  results,
  outcome,
  onClearFilters,
}: EmptyResultsProps) {
  if (results.loadedRowCount === 0 && results.error) {
    return (
      <ErrorState
        title="Couldn't load the results"
        error={results.error}
        onRetry={results.retryFetch}
      />
    );
  }
  if (results.loadedRowCount === 0) {
    return isSheetActive(sheet) || results.hasUnloadedRows ? (
      <PlaceholderRows rowCount={4} />
    ) : (
      <EmptyState
        icon="pause-outline"
        title="No rows checked yet"
        text="Resume the sheet to see results."
      />
    );
  }
  if (results.rowsByOutcome[outcome].length > 0) {
    return (
      <EmptyState
        icon="funnel-outline"
        title="Nothing passes your filters"
        text="You can change your targets in Settings."
        action={{label: 'Clear filters', onPress: onClearFilters}}
      />
    );
  }
  return <EmptyState {...EMPTY_STATES[outcome]} />;
}
