import {useQuery} from '@tanstack/react-query';
import type {ReactNode} from 'react';

import {ErrorState} from '../../../components/sync/ErrorState';
import {EmptyState} from '../../../components/ui/feedback/EmptyState';
import {PlaceholderRows} from '../../../components/ui/feedback/PlaceholderRows';
import {Screen} from '../../../components/ui/screen/Screen';
import {ScreenScrollView} from '../../../components/ui/screen/ScreenContent';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import type {PriceSheet} from '../../../types/api';
import {usePriceSheetApi} from '../hooks/usePriceSheetApi';

interface PriceSheetLoaderProps {
  priceSheetId: string;
  children: (priceSheet: PriceSheet) => ReactNode;
}

/** Renders `children` with a price sheet, or else a screen that says why not. */
export function PriceSheetLoader({
  priceSheetId,
  children,
}: PriceSheetLoaderProps) {
  const navigation = useRootNavigation();
  const {data, error, isFetching, refetch} = useQuery(
    usePriceSheetApi().listQuery,
  );
  const priceSheet = data?.find(({id}) => id === priceSheetId);

  if (priceSheet) {
    return children(priceSheet);
  }
  return (
    <Screen title="Price sheet" onBack={navigation.goBack}>
      <ScreenScrollView>
        {isFetching && <PlaceholderRows rowCount={4} />}
        {!isFetching && error && (
          <ErrorState
            title="Couldn't load this sheet"
            error={error}
            onRetry={refetch}
          />
        )}
        {!isFetching && !error && (
          <EmptyState
            icon="trash-outline"
            title="This sheet was deleted"
            text="Upload the file again to check it."
            action={{
              label: 'See your sheets',
              onPress: () => navigation.popTo('PriceSheets'),
            }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
