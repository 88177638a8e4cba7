import {ErrorState} from '../../../../components/sync/ErrorState';
import {EmptyState} from '../../../../components/ui/feedback/EmptyState';
import {PlaceholderRows} from '../../../../components/ui/feedback/PlaceholderRows';
import {GroupedCard} from '../../../../components/ui/GroupedCard';
import {ListRow} from '../../../../components/ui/ListRow';
import {isLookupActive} from '../../../../models/priceSheets/priceSheetProgress';
import type {ResultFilter} from '../../../../models/priceSheets/priceSheetResults';
import type {PriceSheet} from '../../../../types/api';
import type {RowResults} from '../../hooks/useRowResults';

const EMPTY_TEXTS: Record<ResultFilter, {title: string; text: string}> = {
  all: {title: 'No rows checked yet', text: 'Resume the sheet to see results.'},
  buy: {
    title: 'Nothing to buy',
    text: 'You can change your targets in Settings.',
  },
  check: {title: 'Nothing to check', text: 'No row needs a closer look.'},
  skip: {title: 'Nothing to skip', text: 'No row is ruled out.'},
  unmatched: {title: 'Nothing missing', text: 'Every code has a listing.'},
  unreadable: {title: 'Nothing unreadable', text: 'Every row could be read.'},
};

interface EmptyResultsProps {
  priceSheet: PriceSheet;
  results: RowResults;
  filter: ResultFilter;
  onShowAll: () => void;
}

export function EmptyResults({
  priceSheet,
  results,
  filter,
  onShowAll,
}: EmptyResultsProps) {
  const isIncomplete = isLookupActive(priceSheet) || results.hasUnloadedRows;
  if (results.rows.length > 0) {
    const {title, text} = EMPTY_TEXTS[filter];
    return (
      <GroupedCard>
        <ListRow
          icon="funnel-outline"
          tone="neutral"
          title={isIncomplete ? `${title} yet` : title}
          subtitle={isIncomplete ? 'More results are on their way.' : text}
        />
        <ListRow
          icon="list-outline"
          title="Show all rows"
          titleColor="accent"
          onPress={onShowAll}
        />
      </GroupedCard>
    );
  }
  if (results.error) {
    return (
      <ErrorState
        title="Couldn't load the results"
        error={results.error}
        onRetry={results.retryFetch}
      />
    );
  }
  return isIncomplete ? (
    <PlaceholderRows rowCount={4} />
  ) : (
    <EmptyState icon="pause-outline" {...EMPTY_TEXTS.all} />
  );
}
