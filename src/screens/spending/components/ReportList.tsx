import {useState} from 'react';

import {ChipGroup} from '../../../components/forms/ChipGroup';
import {PendingPurchasesNotice} from '../../../components/purchase/PendingPurchasesNotice';
import {TotalsCard} from '../../../components/purchase/TotalsCard';
import {OfflineNotice} from '../../../components/sync/OfflineNotice';
import {ScreenList} from '../../../components/ui/screen/ScreenContent';
import type {
  ReportScope,
  SpendingReport,
} from '../../../models/buyLists/spending';
import {GroupCard} from './GroupCard';
import {MonthChart} from './MonthChart';
import {ScopePicker} from './ScopePicker';

const GROUPING_OPTIONS = [
  {value: 'month', label: 'By month', icon: 'calendar-outline'},
  {value: 'supplier', label: 'By supplier', icon: 'storefront-outline'},
] as const;

interface ReportListProps {
  report: SpendingReport;
  scopes: readonly ReportScope[];
  onScopeChange: (scope: ReportScope) => void;
}

export function ReportList({report, scopes, onScopeChange}: ReportListProps) {
  const [grouping, setGrouping] = useState<'month' | 'supplier'>('month');
  const groups =
    grouping === 'month'
      ? report.months.filter(month => month.totals.itemCount > 0).reverse()
      : report.suppliers;

  return (
    <ScreenList
      header={
        <>
          <ScopePicker
            scopes={scopes}
            value={report}
            onChange={onScopeChange}
          />
          <OfflineNotice detail="Showing saved purchases." />
          <TotalsCard totals={report.totals} currency={report.currency} />
          <PendingPurchasesNotice />
          <MonthChart report={report} />
          <ChipGroup
            label="Breakdown"
            options={GROUPING_OPTIONS}
            value={grouping}
            onChange={setGrouping}
          />
        </>
      }
      data={groups}
      keyExtractor={group => group.id}
      renderItem={({item: group}) => (
        <GroupCard group={group} report={report} />
      )}
    />
  );
}
