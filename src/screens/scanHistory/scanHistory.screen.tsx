import {useState} from 'react';
import {shallowEqual} from 'react-redux';

import {ChipGroup} from '../../components/forms/ChipGroup';
import {SegmentedControl} from '../../components/forms/SegmentedControl';
import {OfflineNotice} from '../../components/sync/OfflineNotice';
import {EmptyState} from '../../components/ui/feedback/EmptyState';
import {Screen} from '../../components/ui/screen/Screen';
import {ScreenList} from '../../components/ui/screen/ScreenContent';
import {useHeaderSearch} from '../../components/ui/screen/useHeaderSearch';
import {useAppSelector} from '../../store/hooks';
import {selectScanResults} from '../../store/products/verdicts.selectors';
import {MAX_SCAN_HISTORY_LENGTH} from '../../store/scans/scanStorage.thunks';
import {spacing} from '../../theme/layout';
import type {RootScreenProps} from '../../types/navigation';
import {GroupTitle} from './components/GroupTitle';
import {HistoryRow} from './components/HistoryRow';
import {
  filterByQuery,
  filterByVerdict,
  listHistoryEntries,
  type VerdictFilter,
} from './historyEntries';

const FILTERS = [
  {value: 'all', label: 'All'},
  {value: 'buy', label: 'Buy'},
  {value: 'check', label: 'Check'},
  {value: 'skip', label: 'Skip'},
] as const;

const ORDER_OPTIONS = [
  {value: false, label: 'Newest first'},
  {value: true, label: 'Best first'},
];

export function ScanHistoryScreen({
  navigation,
  route,
}: RootScreenProps<'ScanHistory'>) {
  const allResults = useAppSelector(selectScanResults, shallowEqual);
  const search = useHeaderSearch('Search your scans');
  const [filter, setFilter] = useState<VerdictFilter>(
    route.params?.filter ?? 'all',
  );
  const [isBestFirst, setIsBestFirst] = useState(
    route.params?.isBestFirst ?? false,
  );
  const results = filterByQuery(allResults, search.query);
  const filterOptions = FILTERS.map(({value, label}) => ({
    value,
    label: `${label} ${filterByVerdict(results, value).length}`,
  }));

  if (allResults.length === 0) {
    return (
      <Screen title="Scan history" onBack={navigation.goBack}>
        <EmptyState
          icon="time-outline"
          title="No scans yet"
          text={`Your last ${MAX_SCAN_HISTORY_LENGTH} lookups are kept here, even offline.`}
          action={{label: 'Start scanning', onPress: navigation.goBack}}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Scan history"
      onBack={navigation.goBack}
      actions={[search.action]}
      pinnedContent={search.field}
      headerContent={
        !search.isOpen && (
          <SegmentedControl
            label="Order"
            options={ORDER_OPTIONS}
            value={isBestFirst}
            onChange={setIsBestFirst}
          />
        )
      }>
      <ScreenList
        header={
          <>
            <OfflineNotice detail="Showing saved figures." />
            <ChipGroup
              label="Verdict"
              options={filterOptions}
              value={filter}
              onChange={setFilter}
              isOnBackground
              isScrollable
              parentPadding={spacing.gutter}
            />
          </>
        }
        data={listHistoryEntries(filterByVerdict(results, filter), isBestFirst)}
        isGrouped
        isSectionTitle={entry => entry.type === 'group'}
        getItemType={entry => entry.type}
        keyExtractor={entry => entry.id}
        renderItem={({item}) =>
          item.type === 'group' ? (
            <GroupTitle group={item} />
          ) : (
            <HistoryRow result={item.result} />
          )
        }
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No scans match"
            text="Try another verdict, or a title, brand, ASIN or barcode."
          />
        }
      />
    </Screen>
  );
}
