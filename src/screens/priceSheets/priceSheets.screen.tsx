import {useQuery} from '@tanstack/react-query';

import {ErrorState} from '../../components/sync/ErrorState';
import {OfflineNotice} from '../../components/sync/OfflineNotice';
import {PlaceholderRows} from '../../components/ui/feedback/PlaceholderRows';
import {Screen} from '../../components/ui/screen/Screen';
import {ScreenScrollView} from '../../components/ui/screen/ScreenContent';
import {SectionTitle} from '../../components/ui/SectionTitle';
import type {RootScreenProps} from '../../types/navigation';
import {Introduction} from './components/Introduction';
import {LinkRequiredNotice} from './components/LinkRequiredNotice';
import {PriceSheetCard} from './components/PriceSheetCard';
import {UploadCard} from './components/UploadCard';
import {usePriceSheetApi} from './hooks/usePriceSheetApi';

export function PriceSheetsScreen({
  navigation,
}: RootScreenProps<'PriceSheets'>) {
  function openSheet(priceSheetId: string): void {
    navigation.navigate('PriceSheetDetail', {priceSheetId});
  }

  return (
    <Screen title="Price sheets" onBack={navigation.goBack}>
      <ScreenScrollView>
        <LinkRequiredNotice />
        <UploadCard onUploaded={openSheet} />
        <SheetList onOpen={openSheet} />
      </ScreenScrollView>
    </Screen>
  );
}

function SheetList({onOpen}: {onOpen: (priceSheetId: string) => void}) {
  const {data: sheets, error, refetch} = useQuery(usePriceSheetApi().listQuery);

  if (!sheets && error) {
    return (
      <ErrorState
        title="Couldn't load your sheets"
        error={error}
        onRetry={() => {
          void refetch();
        }}
      />
    );
  }
  if (!sheets) {
    return <PlaceholderRows rowCount={3} />;
  }
  if (sheets.length === 0) {
    return <Introduction />;
  }
  return (
    <>
      <SectionTitle title="Your sheets" />
      <OfflineNotice detail="Started sheets keep running." />
      {sheets.map(sheet => (
        <PriceSheetCard
          key={sheet.id}
          sheet={sheet}
          onPress={() => onOpen(sheet.id)}
        />
      ))}
    </>
  );
}
