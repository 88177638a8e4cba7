import {useMemo, useState} from 'react';

import {getProfitTone} from '../../../components/purchase/profitTone';
import {EmptyState} from '../../../components/ui/feedback/EmptyState';
import {ScreenList} from '../../../components/ui/screen/ScreenContent';
import {SectionTitle} from '../../../components/ui/SectionTitle';
import {SummaryCard, TrailingFigure} from '../../../components/ui/SummaryRow';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {formatMoney} from '../../../models/pricing/money';
import {
  groupProfit,
  type ProfitGroup,
  type ProfitGrouping,
} from '../../../models/sales/profitReport';
import type {PeriodSummary} from '../../../models/sales/salesOverview';
import {useAppSelector} from '../../../store/hooks';
import {selectItemsById} from '../../../store/sales/sales.selectors';
import type {Currency} from '../../../types/api';
import {formatCount} from '../../../utils/number';
import {joinDetails} from '../../../utils/text';
import {ComparisonRow} from '../components/ComparisonRow';
import {ImportNotices, ImportTime} from '../components/ImportStatus';
import {ReportProductRow} from '../components/ReportProductRow';
import {useImportRefresh} from '../useImportRefresh';
import {ExcludedAmounts, ProfitStatement} from './ProfitStatement';
import {describeProjection, describeUnits} from './profitText';

const GROUPING_LABELS = {store: 'By store', product: 'By product'};

interface ProfitListProps {
  summary: PeriodSummary;
  onPeriodPress: () => void;
}

export function ProfitList({summary, onPeriodPress}: ProfitListProps) {
  const itemsById = useAppSelector(selectItemsById);
  const [grouping, setGrouping] = useState<ProfitGrouping>('store');
  const groups = useMemo(
    () => groupProfit(summary, itemsById, grouping),
    [summary, itemsById, grouping],
  );
  const otherGrouping = grouping === 'store' ? 'product' : 'store';
  const GroupRow = grouping === 'store' ? StoreProfitRow : ProductProfitRow;
  const hasActivity = summary.days.length > 0 || summary.skus.length > 0;

  return (
    <ScreenList
      isGrouped
      {...useImportRefresh()}
      header={
        <>
          <ImportNotices />
          {hasActivity ? (
            <ProfitStatement summary={summary} />
          ) : (
            <EmptyState
              icon="receipt-outline"
              title="No sales in this period"
              text="A sale appears once it has shipped, which Amazon can take two days to report."
              action={{label: 'Choose another period', onPress: onPeriodPress}}
            />
          )}
          <SkuCostsCard summary={summary} />
          {groups.length > 0 && (
            <SectionTitle
              title={GROUPING_LABELS[grouping]}
              action={{
                label: GROUPING_LABELS[otherGrouping],
                onPress: () => setGrouping(otherGrouping),
              }}
            />
          )}
        </>
      }
      data={groups}
      keyExtractor={group => group.id}
      renderItem={({item}) => (
        <GroupRow
          group={item}
          topGroup={groups[0] ?? item}
          currency={summary.currency}
        />
      )}
      footer={
        <>
          <ExcludedAmounts summary={summary} />
          <ImportTime field="importedAt" />
        </>
      }
    />
  );
}

/** Leads to the period's sales that match no purchase, if there are any. */
function SkuCostsCard({summary}: {summary: PeriodSummary}) {
  const {from, to, currency, skus, uncostedUnitCount} = summary;
  const navigation = useRootNavigation();
  const openSkuCosts = () =>
    navigation.navigate('SkuCosts', {from, to, currency});

  if (skus.length === 0) {
    return null;
  }
  if (uncostedUnitCount === 0) {
    return (
      <SummaryCard
        icon="create-outline"
        title="Costs you entered"
        subtitle={`For ${formatCount(skus.length, 'SKU')} not in your lists`}
        onPress={openSkuCosts}
      />
    );
  }
  return (
    <SummaryCard
      icon="help"
      tone="warning"
      title={`${formatCount(uncostedUnitCount, 'sale')} ${uncostedUnitCount === 1 ? 'has' : 'have'} no cost`}
      subtitle="Left out above · Add their costs"
      onPress={openSkuCosts}
    />
  );
}

interface GroupRowProps {
  group: ProfitGroup;
  /** The group with the highest profit, whose bar is full. */
  topGroup: ProfitGroup;
  currency: Currency;
}

function StoreProfitRow({group, topGroup, currency}: GroupRowProps) {
  return (
    <ComparisonRow
      title={group.supplier || 'No store'}
      amount={group.profit}
      maxAmount={topGroup.profit}
      currency={currency}
      amountColor={getProfitTone(group.profit)}
      caption={joinDetails([
        describeUnits(group),
        describeProjection(group, currency),
      ])}
    />
  );
}

function ProductProfitRow({group, currency}: GroupRowProps) {
  return (
    <ReportProductRow
      asin={group.asin}
      title={group.title || 'Bought on another phone'}
      imageUrl={group.imageUrl}
      subtitle={describeProjection(group, currency)}>
      <TrailingFigure
        value={formatMoney(group.profit, currency)}
        color={getProfitTone(group.profit)}
        caption={describeUnits(group)}
      />
    </ReportProductRow>
  );
}
