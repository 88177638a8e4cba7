import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {BottomSheetModal} from '../../components/bottomSheet/BottomSheetModal';
import {EmptyState} from '../../components/ui/feedback/EmptyState';
import {ScreenList} from '../../components/ui/screen/ScreenContent';
import {ScreenFrame} from '../../components/ui/screen/ScreenFrame';
import {ScreenPage} from '../../components/ui/screen/ScreenPage';
import {SectionTitle} from '../../components/ui/SectionTitle';
import {useAppSelector} from '../../store/hooks';
import {selectScans} from '../../store/scans/scans.selectors';
import {size} from '../../theme/layout';
import {
  type OpenBottomSheet,
  ScanBottomSheet,
} from './bottomSheets/ScanBottomSheet';
import {CameraHeader} from './camera/CameraHeader';
import {ScanCard} from './card/ScanCard';
import {useContinuousScan} from './card/useContinuousScan';
import {BarcodeField, type BarcodeFieldHandle} from './components/BarcodeField';
import {BottomBars} from './components/BottomBars';
import {SetupCard, useSetupSteps} from './components/SetupCard';
import {CodeNotice} from './notices/CodeNotice';
import {DeferredResultsCard} from './notices/DeferredResultsCard';
import {LookupNotices} from './notices/LookupNotices';
import {PendingLookupRow} from './rows/PendingLookupRow';
import {RecentScans} from './rows/RecentScans';
import {usePendingScans} from './rows/usePendingScans';
import {useBarcodeLookup} from './useBarcodeLookup';
import {useCardScroll} from './useCardScroll';

export function ScanScreen() {
  const barcodeFieldRef = useRef<BarcodeFieldHandle>(null);
  const [bottomSheet, setBottomSheet] = useState<OpenBottomSheet | null>(null);
  const [purchaseIdsByScan, setPurchaseIdsByScan] = useState<
    Record<string, string>
  >({});
  const isBottomSheetOpen = bottomSheet !== null;
  const continuousScan = useContinuousScan();
  const {cardScan, missedBuyIds} = continuousScan;
  const {lookupState, submitCode, retryLookups, clearLookupState} =
    useBarcodeLookup(continuousScan, isBottomSheetOpen);
  const pendingScans = usePendingScans();
  const hasScans = useAppSelector(state => selectScans(state).length > 0);
  const {
    listRef,
    maxCardHeight,
    scrollToTop,
    handleViewportLayout,
    handleCardLayout,
    handleScrollBeginDrag,
  } = useCardScroll({
    hasCard: cardScan !== undefined,
    hasCodeMessage: lookupState.status !== 'idle',
    barcodeFieldRef,
  });
  const setupSteps = useSetupSteps();

  const isLookingUp = lookupState.status === 'loading';
  const isIdle = !cardScan && pendingScans.length === 0;
  const closeBottomSheet = () => setBottomSheet(null);
  const linkSeller = () => setBottomSheet({name: 'sellerLink'});

  function handleCode(gtins: string[]): void {
    scrollToTop();
    submitCode(gtins);
  }

  function showCard(scanId: string): void {
    scrollToTop();
    clearLookupState();
    continuousScan.showCard(scanId);
  }

  function handlePurchaseAdded(scanId: string, purchaseId: string): void {
    setPurchaseIdsByScan(purchaseIds => ({
      ...purchaseIds,
      [scanId]: purchaseId,
    }));
    barcodeFieldRef.current?.prepareForNextCode();
  }

  const listHeader = (
    <>
      <BarcodeField
        ref={barcodeFieldRef}
        isUnreadable={lookupState.status === 'unreadable'}
        isLoading={isLookingUp}
        onEdit={clearLookupState}
        onCode={handleCode}
      />
      <CodeNotice lookupState={lookupState} />
      {cardScan && (
        <View
          key={`${cardScan.id}:${cardScan.scannedAt}`}
          onLayout={handleCardLayout}>
          <ScanCard
            scan={cardScan}
            maxHeight={maxCardHeight}
            purchaseId={purchaseIdsByScan[cardScan.id]}
            onAdded={purchaseId => handlePurchaseAdded(cardScan.id, purchaseId)}
            onLinkSeller={linkSeller}
          />
        </View>
      )}
      <LookupNotices
        cardScan={cardScan}
        onRetry={retryLookups}
        onLinkSeller={linkSeller}
      />
      <DeferredResultsCard onOpen={continuousScan.markSeen} />
      {isIdle && setupSteps && (
        <SetupCard steps={setupSteps} onOpenBottomSheet={setBottomSheet} />
      )}
      {isIdle && !setupSteps && !hasScans && (
        <EmptyState
          icon="barcode-outline"
          title="No results yet"
          text="Scan a product to get its verdict."
        />
      )}
      {pendingScans.length > 0 && (
        <SectionTitle title={`Pending lookups · ${pendingScans.length}`} />
      )}
    </>
  );

  return (
    <ScreenFrame
      bottomBar={
        <BottomBars
          missedBuyIds={missedBuyIds.filter(id => !(id in purchaseIdsByScan))}
          onShowCard={showCard}
        />
      }>
      <CameraHeader
        isPaused={isBottomSheetOpen}
        isLookingUp={isLookingUp}
        onCode={handleCode}
        onEditTrip={() => setBottomSheet({name: 'trip'})}
      />
      <ScreenPage>
        <View onLayout={handleViewportLayout} style={styles.viewport}>
          <ScreenList
            ref={listRef}
            onScrollBeginDrag={handleScrollBeginDrag}
            isGrouped
            header={listHeader}
            data={pendingScans}
            keyExtractor={scan => scan.id}
            renderItem={({item}) => (
              <PendingLookupRow
                scan={item}
                onOpenBottomSheet={setBottomSheet}
              />
            )}
            ListFooterComponentStyle={cardScan && styles.footerBelowCard}
            footer={
              <RecentScans
                cardScan={cardScan}
                pendingScans={pendingScans}
                purchaseIdsByScan={purchaseIdsByScan}
                onOpenBottomSheet={setBottomSheet}
              />
            }
          />
        </View>
      </ScreenPage>
      <BottomSheetModal isOpen={isBottomSheetOpen} onClose={closeBottomSheet}>
        {bottomSheet && (
          <ScanBottomSheet
            bottomSheet={bottomSheet}
            onClose={closeBottomSheet}
          />
        )}
      </BottomSheetModal>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1},
  // Lets the barcode field scroll fully out of view when no rows follow the card.
  footerBelowCard: {minHeight: size.input},
});
