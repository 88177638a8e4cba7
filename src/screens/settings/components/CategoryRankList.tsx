import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {union} from 'es-toolkit';

import {Notice} from '../../../components/ui/feedback/Notice';
import {GroupedCard} from '../../../components/ui/GroupedCard';
import {useSession} from '../../../context/session.context';
import {getSalesEstimatesQuery} from '../../../services/salesEstimates.service';
import {setCategoryMaxRank} from '../../../store/edits.thunks';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectSellerLink} from '../../../store/profile.slice';
import {selectParameters} from '../../../store/records.selectors';
import {formatCount, formatNumber} from '../../../utils/number';
import {categoryRankSchema} from '../../../validations/parameters.validation';
import {SettingRow} from './SettingRow';

/** Edits each category's maximum rank, beside the monthly sales at that rank. */
export function CategoryRankList({categories}: {categories: string[]}) {
  const {apiClient} = useSession();
  const dispatch = useAppDispatch();
  const {marketplaceId} = useAppSelector(selectSellerLink);
  const {maxRank, maxRankByCategory} = useAppSelector(selectParameters);
  const categoryRanks = union(categories, Object.keys(maxRankByCategory)).map(
    category => ({
      category,
      rank: maxRankByCategory[category] ?? maxRank,
    }),
  );
  const estimates = useQuery({
    ...getSalesEstimatesQuery(apiClient, marketplaceId, categoryRanks),
    placeholderData: keepPreviousData,
  });

  function describeRank(category: string, rank: number): string | undefined {
    const estimate = estimates.data?.find(
      candidate => candidate.category === category && candidate.rank === rank,
    );
    if (estimate) {
      return describeMonthlySales(estimate.salesEstimate);
    }
    return estimates.isError ? undefined : 'Estimating sales…';
  }

  return (
    <>
      {estimates.isError && (
        <Notice
          tone="warning"
          text="Couldn't load the sales estimates. You can still set limits."
          action={{label: 'Retry', onPress: estimates.refetch}}
        />
      )}
      <GroupedCard>
        {categoryRanks.map(({category, rank}) => (
          <SettingRow
            key={category}
            label={category}
            subtitle={describeRank(category, rank)}
            inputType="rank"
            placeholder={formatNumber(maxRank)}
            schema={categoryRankSchema}
            value={maxRankByCategory[category] ?? null}
            formatValue={value => (value === null ? '' : formatNumber(value))}
            onSave={value => dispatch(setCategoryMaxRank(category, value))}
          />
        ))}
      </GroupedCard>
    </>
  );
}

function describeMonthlySales(salesEstimate: number | null): string {
  if (salesEstimate === null) {
    return 'No sales estimate';
  }
  return salesEstimate < 1
    ? 'Under 1 sale a month'
    : `About ${formatCount(salesEstimate, 'sale')} a month`;
}
