import {EmptyState} from '../../../components/ui/feedback/EmptyState';

export function NoMatchesState() {
  return (
    <EmptyState
      icon="search-outline"
      title="No items match"
      text="Try a title, an ASIN, a SKU or a supplier."
    />
  );
}
