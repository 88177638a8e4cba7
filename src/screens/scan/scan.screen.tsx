import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {BottomSheetModal} from '../../components/bottomSheet/BottomSheetModal';
import {OfflineNotice} from '../../components/sync/OfflineNotice';
import {Screen} from '../../components/ui/screen/Screen';
import {ScreenList} from '../../components/ui/screen/ScreenContent';
import {usePlatform} from '../../context/platform.context';
import type {PendingPurchase, Scan} from '../../models/scans/scan';
import {useAppSelector} from '../../store/hooks';
import {selectPreferences} from '../../store/profile.slice';
import {selectScans} from '../../store/scans/scans.selectors';
import {opacity} from '../../theme/layout';
import type {TabScreenProps} from '../../types/navigation';
import {BarcodeField} from './components/BarcodeField';
import {CameraPanel} from './components/CameraPanel';
import {LatestScanCard} from './components/LatestScanCard';
import {NoMatchNotice} from './components/LookupNotice';
import {PendingLookupRow} from './components/PendingLookupRow';
import {PendingLookupsHeader} from './components/PendingLookupsHeader';
import {PendingPurchaseBottomSheet} from './components/PendingPurchaseBottomSheet';
import {RecentScans} from './components/RecentScans';
import {useBarcodeLookup} from './useBarcodeLookup';
import {usePendingLookups} from './usePendingLookups';
import {useVerdictHaptic} from './useVerdictHaptic';

export function ScanScreen({navigation}: TabScreenProps<'Scan'>) {
  const {KeepAwake} = usePlatform();
  const {isContinuousScanEnabled} = useAppSelector(selectPreferences);
  const scans = useAppSelector(selectScans).filter(scan => scan.asins !== null);
  const {listedLookups, runningCount} = usePendingLookups(
    isContinuousScanEnabled,
  );
  const [purchaseLookup, setPurchaseLookup] = useState<{
    scan: Scan;
    purchase?: PendingPurchase;
  } | null>(null);
  const isBottomSheetOpen = purchaseLookup !== null;
  const {lookupState, submitCode, clearLookupState} = useBarcodeLookup({
    isBottomSheetOpen,
  });
  const isScanningContinuously = useIsFocused() && isContinuousScanEnabled;
  useVerdictHaptic(scans[0], isScanningContinuously);

  const featuredScan = isContinuousScanEnabled
    ? getFeaturedScan(scans, listedLookups)
    : undefined;
  const isLookingUp = lookupState.status === 'loading';
  const closeBottomSheet = () => setPurchaseLookup(null);
  const openHistory = () => navigation.navigate('ScanHistory');

  return (
    <Screen
      title="Scan"
      actions={[
        {icon: 'time-outline', label: 'Scan history', onPress: openHistory},
      ]}>
      {isScanningContinuously && <KeepAwake />}
      <ScreenList
        header={
          <>
            <OfflineNotice detail="Scans are saved for later." />
            <CameraPanel
              isPaused={isBottomSheetOpen}
              lookupCount={runningCount + Number(isLookingUp)}
              onCode={submitCode}
            />
            <BarcodeField
              isUnreadable={lookupState.status === 'unreadable'}
              isLoading={isLookingUp || runningCount > 0}
              onEdit={clearLookupState}
              onCode={submitCode}
            />
            {lookupState.status === 'noMatch' && (
              <NoMatchNotice gtin={lookupState.gtin} />
            )}
            {featuredScan && (
              <View style={runningCount > 0 && styles.superseded}>
                <LatestScanCard scan={featuredScan} />
              </View>
            )}
            <PendingLookupsHeader lookupCount={listedLookups.length} />
          </>
        }
        data={listedLookups}
        keyExtractor={lookup => lookup.id}
        renderItem={({item}) => (
          <PendingLookupRow
            scan={item}
            onEditPurchase={purchase =>
              setPurchaseLookup({scan: item, purchase})
            }
          />
        )}
        footer={
          <RecentScans
            scans={featuredScan ? scans.slice(1) : scans}
            isTitleHidden={
              featuredScan !== undefined && listedLookups.length === 0
            }
            onSeeAll={openHistory}
          />
        }
      />
      <BottomSheetModal isOpen={isBottomSheetOpen} onClose={closeBottomSheet}>
        {purchaseLookup && (
          <PendingPurchaseBottomSheet
            scan={purchaseLookup.scan}
            savedPurchase={purchaseLookup.purchase}
            onClose={closeBottomSheet}
          />
        )}
      </BottomSheetModal>
    </Screen>
  );
}

/** A card would be read as the verdict of a newer code that is still waiting. */
function getFeaturedScan(
  [latestScan]: Scan[],
  [latestLookup]: Scan[],
): Scan | undefined {
  const isSuperseded =
    latestScan && latestLookup && latestLookup.scannedAt > latestScan.scannedAt;
  return isSuperseded ? undefined : latestScan;
}

const styles = StyleSheet.create({
  superseded: {opacity: opacity.disabled},
});
