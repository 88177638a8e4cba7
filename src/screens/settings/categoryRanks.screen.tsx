import {useQuery} from '@tanstack/react-query';

import {ErrorState} from '../../components/sync/ErrorState';
import {AppText} from '../../components/ui/AppText';
import {PlaceholderRows} from '../../components/ui/feedback/PlaceholderRows';
import {Screen} from '../../components/ui/screen/Screen';
import {ScreenScrollView} from '../../components/ui/screen/ScreenContent';
import {useCatalog} from '../../hooks/products/useCatalog';
import type {RootScreenProps} from '../../types/navigation';
import {CategoryRankList} from './components/CategoryRankList';

const PLACEHOLDER_ROW_COUNT = 8;

export function CategoryRanksScreen({
  navigation,
}: RootScreenProps<'CategoryRanks'>) {
  const queries = useCatalog();
  const {data, error, refetch} = useQuery(queries.getCategoriesQuery());

  return (
    <Screen
      title="Rank by category"
      onBack={navigation.goBack}
      headerContent={
        <AppText variant="caption">
          A rank that's good in Books can be slow in Grocery. Leave a category
          empty to use your general maximum.
        </AppText>
      }>
      {error && !data ? (
        <ErrorState
          title="Couldn't load categories"
          error={error}
          onRetry={refetch}
        />
      ) : (
        <ScreenScrollView>
          {data ? (
            <CategoryRankList categories={data.categories} />
          ) : (
            <PlaceholderRows rowCount={PLACEHOLDER_ROW_COUNT} imageSize={0} />
          )}
        </ScreenScrollView>
      )}
    </Screen>
  );
}
