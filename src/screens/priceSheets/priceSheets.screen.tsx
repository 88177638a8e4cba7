import {useQuery} from '@tanstack/react-query';

import {ErrorState} from '../../components/sync/ErrorState';
import {OfflineNotice} from '../../components/sync/OfflineNotice';
import {PlaceholderRows} from '../../components/ui/feedback/PlaceholderRows';
import {GroupedCard} from '../../components/ui/GroupedCard';
import {Screen} from '../../components/ui/screen/Screen';
import {ScreenScrollView} from '../../components/ui/screen/ScreenContent';
import {SectionTitle} from '../../components/ui/SectionTitle';
import type {RootScreenProps} from '../../types/navigation';
import {LinkRequiredNotice} from './components/LinkRequiredNotice';
import {Introduction} from './components/list/Introduction';
import {
  PriceSheetRow,
  RECENT_PRICE_SHEET_COUNT,
} from './components/list/PriceSheetRow';
import {UploadCard} from './components/list/UploadCard';
import {usePriceSheetApi} from './hooks/usePriceSheetApi';

export function PriceSheetsScreen({
  navigation,
}: RootScreenProps<'PriceSheets'>) {
  return (
    <Screen title="Price sheets" onBack={navigation.goBack}>
      <ScreenScrollView>
        <LinkRequiredNotice />
        <UploadCard
          onUploaded={priceSheetId =>
            navigation.navigate('PriceSheetDetail', {priceSheetId})
          }
        />
        <PriceSheetList />
      </ScreenScrollView>
    </Screen>
  );
}

function PriceSheetList() {
  const {
    data: priceSheets,
    error,
    refetch,
  } = useQuery(usePriceSheetApi().listQuery);

  if (!priceSheets && error) {
    return (
      <ErrorState
        title="Couldn't load your sheets"
        error={error}
        onRetry={refetch}
      />
    );
  }
  if (!priceSheets) {
    return <PlaceholderRows rowCount={3} imageSize={40} />;
  }
  if (priceSheets.length === 0) {
    return <Introduction />;
  }
  return (
    <>
      <SectionTitle title="Your sheets" />
      <OfflineNotice detail="Started sheets keep running." />
      <GroupedCard>
        {priceSheets.map((priceSheet, index) => (
          <PriceSheetRow
            key={priceSheet.id}
            priceSheet={priceSheet}
            isRecent={index < RECENT_PRICE_SHEET_COUNT}
          />
        ))}
      </GroupedCard>
    </>
  );
}
