import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';

import {SearchField} from '../../components/forms/SearchField';
import {EmptyState} from '../../components/ui/feedback/EmptyState';
import {Screen} from '../../components/ui/screen/Screen';
import {ScreenList} from '../../components/ui/screen/ScreenContent';
import {SectionTitle} from '../../components/ui/SectionTitle';
import type {Scan} from '../../models/scans/scan';
import {useAppSelector} from '../../store/hooks';
import {
  type ScanResult,
  selectScanResults,
} from '../../store/products/verdicts.selectors';
import {MAX_SCAN_HISTORY_LENGTH} from '../../store/scans/scanStorage.thunks';
import {spacing} from '../../theme/layout';
import type {RootScreenProps} from '../../types/navigation';
import {formatShortDate} from '../../utils/calendarDate';
import {matchesQuery} from '../../utils/text';
import {ScanRow} from './components/ScanRow';

export function ScanHistoryScreen({
  navigation,
}: RootScreenProps<'ScanHistory'>) {
  const scans = useAppSelector(selectScanResults, shallowEqual).filter(
    ({scan}) => scan.asins !== null,
  );
  const [searchText, setSearchText] = useState('');
  const visibleScans = scans
    .filter(scan => matchesQuery(searchText, listSearchFields(scan)))
    .map(({scan}) => scan);

  return (
    <Screen title="Scan history" onBack={navigation.goBack}>
      {scans.length === 0 ? (
        <EmptyState
          icon="time-outline"
          title="No scans yet"
          text={`Your last ${MAX_SCAN_HISTORY_LENGTH} lookups are kept here, even offline.`}
          action={{label: 'Start scanning', onPress: navigation.goBack}}
        />
      ) : (
        <ScreenList
          header={
            <SearchField
              label="Search your scans"
              value={searchText}
              onChange={setSearchText}
            />
          }
          data={visibleScans}
          keyExtractor={scan => scan.id}
          renderItem={({item, index}) => (
            <DatedScanRow scan={item} previousScan={visibleScans[index - 1]} />
          )}
          keyboardDismissMode="on-drag"
          ListEmptyComponent={
            <EmptyState
              icon="search-outline"
              title="No scans match"
              text="Try a title, a brand, an ASIN or a barcode."
            />
          }
        />
      )}
    </Screen>
  );
}

interface DatedScanRowProps {
  scan: Scan;
  previousScan: Scan | undefined;
}

function DatedScanRow({scan, previousScan}: DatedScanRowProps) {
  const day = formatShortDate(scan.scannedAt);
  const isFirstOfDay =
    !previousScan || formatShortDate(previousScan.scannedAt) !== day;
  return (
    <View style={styles.row}>
      {isFirstOfDay && <SectionTitle title={day} />}
      <ScanRow scan={scan} />
    </View>
  );
}

function listSearchFields({scan, matches}: ScanResult): (string | null)[] {
  return [
    ...scan.gtins,
    ...matches
      .map(match => match.listing.product)
      .flatMap(({title, brand, asin}) => [title, brand, asin]),
  ];
}

const styles = StyleSheet.create({
  row: {gap: spacing.gap},
});
