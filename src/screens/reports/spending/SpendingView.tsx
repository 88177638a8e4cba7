import {uniq} from 'es-toolkit';
import {useState} from 'react';

import {BottomSheetModal} from '../../../components/bottomSheet/BottomSheetModal';
import {HeaderBarChart} from '../../../components/chart/HeaderBarChart';
import {PendingPurchasesNotice} from '../../../components/purchase/PendingPurchasesNotice';
import {RecordsGate} from '../../../components/sync/RecordsGate';
import {EmptyState} from '../../../components/ui/feedback/EmptyState';
import {HeaderFigures} from '../../../components/ui/screen/HeaderFigures';
import {ScreenScrollView} from '../../../components/ui/screen/ScreenContent';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import type {SpendingReport} from '../../../models/buyLists/spending';
import {formatMoney} from '../../../models/pricing/money';
import {useAppSelector} from '../../../store/hooks';
import {selectRecordsLoadStatus} from '../../../store/records.selectors';
import {joinDetails} from '../../../utils/text';
import {ChartHeaderPlaceholder} from '../components/ChartHeaderPlaceholder';
import {ReportFrame, type ReportViewProps} from '../components/ReportFrame';
import {ScopeBottomSheet} from '../components/ScopeBottomSheet';
import {StatementPlaceholder} from '../profit/ProfitStatement';
import {PurchasesExportBottomSheet} from './PurchasesExportBottomSheet';
import {SpendingList} from './SpendingList';
import {useSpendingReport} from './useSpendingReport';

export function SpendingView({viewSwitch}: ReportViewProps) {
  const {report, scopes, setPreferredScope} = useSpendingReport();
  const isLoading = useAppSelector(selectRecordsLoadStatus) === 'loading';
  const [isScopeOpen, setIsScopeOpen] = useState(false);

  return (
    <ReportFrame
      viewSwitch={viewSwitch}
      headerContent={
        report ? (
          <SpendingHeader
            report={report}
            onYearPress={() => setIsScopeOpen(true)}
          />
        ) : (
          isLoading && <ChartHeaderPlaceholder label="Spent" />
        )
      }
      exportContent={
        report && <PurchasesExportBottomSheet report={report} scopes={scopes} />
      }>
      <RecordsGate placeholder={<StatementPlaceholder />}>
        {report ? <SpendingList report={report} /> : <NoPurchases />}
      </RecordsGate>
      {report && (
        <BottomSheetModal
          isOpen={isScopeOpen}
          onClose={() => setIsScopeOpen(false)}>
          <ScopeBottomSheet
            periodLabels={scopes
              .filter(({currency}) => currency === report.currency)
              .map(({year}) => year)}
            periodLabel={report.year}
            onPeriodChange={year =>
              setPreferredScope({year, currency: report.currency})
            }
            currencies={uniq(scopes.map(({currency}) => currency))}
            currency={report.currency}
            onCurrencyChange={currency =>
              setPreferredScope({year: report.year, currency})
            }
          />
        </BottomSheetModal>
      )}
    </ReportFrame>
  );
}

interface SpendingHeaderProps {
  report: SpendingReport;
  onYearPress: () => void;
}

function SpendingHeader({
  report: {year, currency, totals, months},
  onYearPress,
}: SpendingHeaderProps) {
  const bars = months.map(({name, totals: {cost}}) => ({
    value: cost.toNumber(),
    text: joinDetails([name, formatMoney(cost, currency)]),
  }));
  return (
    <>
      <HeaderFigures
        main={{
          label: `Spent in ${year}`,
          value: formatMoney(totals.cost, currency),
          onPress: onYearPress,
        }}
      />
      <HeaderBarChart
        key={year}
        label="Spending by month"
        bars={bars}
        startLabel="Jan"
        endLabel="Dec"
      />
    </>
  );
}

function NoPurchases() {
  const navigation = useRootNavigation();
  const openScanTab = () => navigation.navigate('Tabs', {screen: 'Scan'});
  return (
    <ScreenScrollView>
      <PendingPurchasesNotice />
      <EmptyState
        icon="wallet-outline"
        title="No purchases yet"
        text="Add what you buy to a list to see your spending by month and supplier."
        action={{label: 'Start scanning', onPress: openScanTab}}
      />
    </ScreenScrollView>
  );
}
