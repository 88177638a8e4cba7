import type Big from 'big.js';
import {maxBy} from 'es-toolkit';
import {useState} from 'react';

import {MissingProfitNotice} from '../../../components/purchase/MissingProfitNotice';
import {PendingPurchasesNotice} from '../../../components/purchase/PendingPurchasesNotice';
import {getProfitTone} from '../../../components/purchase/profitTone';
import {describeProjectedProfit} from '../../../components/purchase/projectedProfitText';
import {OfflineNotice} from '../../../components/sync/OfflineNotice';
import {Card} from '../../../components/ui/Card';
import {Metric, MetricRow} from '../../../components/ui/Metric';
import {ScreenList} from '../../../components/ui/screen/ScreenContent';
import {SectionTitle} from '../../../components/ui/SectionTitle';
import type {
  SpendingGroup,
  SpendingReport,
} from '../../../models/buyLists/spending';
import {formatMoney} from '../../../models/pricing/money';
import type {Currency} from '../../../types/api';
import {formatCount, formatNumber, formatPercent} from '../../../utils/number';
import {joinDetails} from '../../../utils/text';
import {ComparisonRow} from '../components/ComparisonRow';

const GROUPING_LABELS = {month: 'By month', supplier: 'By supplier'};

export function SpendingList({report}: {report: SpendingReport}) {
  const [grouping, setGrouping] =
    useState<keyof typeof GROUPING_LABELS>('month');
  const otherGrouping = grouping === 'month' ? 'supplier' : 'month';
  const groups =
    grouping === 'month'
      ? report.months.filter(month => month.totals.itemCount > 0).reverse()
      : report.suppliers;
  const topGroup = maxBy(groups, group => group.totals.cost.toNumber());

  return (
    <ScreenList
      isGrouped
      header={
        <>
          <OfflineNotice detail="Showing saved purchases." />
          <YearTotalsCard report={report} />
          <MissingProfitNotice itemCount={report.totals.missingProfitCount} />
          <PendingPurchasesNotice />
          <SectionTitle
            title={GROUPING_LABELS[grouping]}
            action={{
              label: GROUPING_LABELS[otherGrouping],
              onPress: () => setGrouping(otherGrouping),
            }}
          />
        </>
      }
      data={groups}
      keyExtractor={group => group.id}
      renderItem={({item: group}) => (
        <GroupRow
          group={group}
          maxCost={(topGroup ?? group).totals.cost}
          currency={report.currency}
        />
      )}
    />
  );
}

function YearTotalsCard({
  report: {totals, currency},
}: {
  report: SpendingReport;
}) {
  const {itemCount, unitCount, cost, profit, roiPercent} = totals;
  return (
    <Card>
      <MetricRow>
        <Metric
          label="Units"
          value={formatNumber(unitCount)}
          note={formatCount(itemCount, 'item')}
        />
        <Metric
          label="Average cost"
          value={formatMoney(cost.div(unitCount), currency)}
          note="a unit"
        />
        <Metric
          label="Projected profit"
          value={formatMoney(profit, currency)}
          note={`${formatPercent(roiPercent)} ROI`}
          color={getProfitTone(profit)}
        />
      </MetricRow>
    </Card>
  );
}

interface GroupRowProps {
  group: SpendingGroup;
  maxCost: Big;
  currency: Currency;
}

/** The totals of a month or a supplier. */
function GroupRow({group: {name, totals}, maxCost, currency}: GroupRowProps) {
  const {unitCount, cost, profit, missingProfitCount} = totals;
  return (
    <ComparisonRow
      title={name || 'No supplier'}
      amount={cost}
      maxAmount={maxCost}
      currency={currency}
      caption={joinDetails([
        formatCount(unitCount, 'unit'),
        profit && describeProjectedProfit(profit, currency),
        missingProfitCount > 0 &&
          `${formatCount(missingProfitCount, 'item')} with no profit figure`,
      ])}
    />
  );
}
