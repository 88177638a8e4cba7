import {useQuery} from '@tanstack/react-query';

import {ErrorState} from '../../components/sync/ErrorState';
import {AppText} from '../../components/ui/AppText';
import {Placeholder} from '../../components/ui/feedback/Placeholder';
import {Screen} from '../../components/ui/screen/Screen';
import {ScreenScrollView} from '../../components/ui/screen/ScreenContent';
import {useCatalog} from '../../hooks/useCatalog';
import {setCategoryMaxRank} from '../../store/edits.thunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectParameters} from '../../store/records.selectors';
import {size} from '../../theme/layout';
import type {RootScreenProps} from '../../types/navigation';
import {formatNumber} from '../../utils/number';
import {categoryRankSchema} from '../../validations/parameters.validation';
import {SettingRow} from './components/SettingRow';
import {SettingsSection} from './components/SettingsSection';

const PLACEHOLDER_ROW_COUNT = 8;

export function CategoryRanksScreen({
  navigation,
}: RootScreenProps<'CategoryRanks'>) {
  const dispatch = useAppDispatch();
  const {queries} = useCatalog();
  const {maxRank, maxRankByCategory} = useAppSelector(selectParameters);
  const {data, error, refetch} = useQuery(queries.getCategoriesQuery());
  const categories = data && [
    ...new Set([...data.categories, ...Object.keys(maxRankByCategory)]),
  ];

  return (
    <Screen title="Rank by category" onBack={navigation.goBack}>
      {error && !categories ? (
        <ErrorState
          title="Couldn't load categories"
          error={error}
          onRetry={refetch}
        />
      ) : (
        <ScreenScrollView>
          <AppText variant="caption" color="textMuted">
            {`A rank that's good in Books can be slow in Grocery. Leave a category empty to use your maximum of ${formatNumber(maxRank)}.`}
          </AppText>
          <SettingsSection title="Maximum rank">
            {categories?.map(category => (
              <SettingRow
                key={category}
                label={category}
                inputType="rank"
                placeholder="Default"
                schema={categoryRankSchema}
                value={maxRankByCategory[category] ?? null}
                formatValue={rank => (rank === null ? '' : formatNumber(rank))}
                onSave={rank => dispatch(setCategoryMaxRank(category, rank))}
              />
            ))}
            {!categories &&
              Array.from({length: PLACEHOLDER_ROW_COUNT}, (_, index) => (
                <Placeholder key={index} height={size.input} />
              ))}
          </SettingsSection>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
