import {useQuery} from '@tanstack/react-query';

import {ErrorState} from '../../components/sync/ErrorState';
import {EmptyState} from '../../components/ui/feedback/EmptyState';
import {PlaceholderRows} from '../../components/ui/feedback/PlaceholderRows';
import {Screen} from '../../components/ui/screen/Screen';
import {ScreenScrollView} from '../../components/ui/screen/ScreenContent';
import type {RootScreenProps} from '../../types/navigation';
import {ColumnConfirmation} from './components/ColumnConfirmation';
import {Results} from './components/Results';
import {usePriceSheetApi} from './hooks/usePriceSheetApi';

export function PriceSheetDetailScreen({
  navigation,
  route,
}: RootScreenProps<'PriceSheetDetail'>) {
  const {
    data: sheets,
    error,
    isFetching,
    refetch,
  } = useQuery(usePriceSheetApi().listQuery);
  const sheet = sheets?.find(({id}) => id === route.params.priceSheetId);

  if (sheet?.status === 'draft') {
    return <ColumnConfirmation sheet={sheet} />;
  }
  if (sheet) {
    return <Results sheet={sheet} />;
  }
  return (
    <Screen title="Price sheet" onBack={navigation.goBack}>
      <ScreenScrollView>
        {isFetching && <PlaceholderRows rowCount={4} />}
        {!isFetching && error && (
          <ErrorState
            title="Couldn't load this sheet"
            error={error}
            onRetry={() => {
              void refetch();
            }}
          />
        )}
        {!isFetching && !error && (
          <EmptyState
            icon="trash-outline"
            title="This sheet was deleted"
            text="Upload the file again to check it."
            action={{label: 'See your sheets', onPress: navigation.goBack}}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
