import {useState} from 'react';

import {BottomSheetModal} from '../../../components/bottomSheet/BottomSheetModal';
import {ErrorState} from '../../../components/sync/ErrorState';
import {RecordsGate} from '../../../components/sync/RecordsGate';
import {ScreenScrollView} from '../../../components/ui/screen/ScreenContent';
import {useToday} from '../../../hooks/useToday';
import {listPeriods, RECENT_PERIOD} from '../../../models/sales/periods';
import type {SalesResults} from '../../../models/sales/salesOverview';
import {ChartHeaderPlaceholder} from '../components/ChartHeaderPlaceholder';
import {ReportFrame, type ReportViewProps} from '../components/ReportFrame';
import {SalesExportBottomSheet} from '../components/SalesExportBottomSheet';
import {SalesGate} from '../components/SalesGate';
import {ScopeBottomSheet} from '../components/ScopeBottomSheet';
import {ProfitHeader} from './ProfitHeader';
import {ProfitList} from './ProfitList';
import {StatementPlaceholder} from './ProfitStatement';
import {formatPeriod} from './profitText';
import {useSummary} from './useSummary';

export function ProfitView({viewSwitch}: ReportViewProps) {
  return (
    <SalesGate
      viewSwitch={viewSwitch}
      headerPlaceholder={
        <ChartHeaderPlaceholder label={formatPeriod(RECENT_PERIOD)} />
      }
      placeholder={<StatementPlaceholder />}>
      {results => (
        <LoadedProfitView viewSwitch={viewSwitch} results={results} />
      )}
    </SalesGate>
  );
}

function LoadedProfitView({
  viewSwitch,
  results,
}: ReportViewProps & {results: SalesResults}) {
  const periods = listPeriods(results.firstDate, useToday());
  const [periodLabel, setPeriodLabel] = useState(formatPeriod(RECENT_PERIOD));
  const period =
    periods.find(option => formatPeriod(option) === periodLabel) ??
    RECENT_PERIOD;
  const [currency, setCurrency] = useState(results.currency);
  const [isScopeOpen, setIsScopeOpen] = useState(false);
  const {summary, error, refetch} = useSummary(results, period, currency);
  const openScope = () => setIsScopeOpen(true);

  return (
    <ReportFrame
      viewSwitch={viewSwitch}
      headerContent={
        <ProfitHeader
          period={period}
          summary={summary}
          hasFailed={error !== null}
          onPeriodPress={openScope}
        />
      }
      exportContent={<SalesExportBottomSheet results={results} />}>
      {summary ? (
        <RecordsGate placeholder={<StatementPlaceholder />}>
          <ProfitList summary={summary} onPeriodPress={openScope} />
        </RecordsGate>
      ) : (
        <ScreenScrollView>
          {error ? (
            <ErrorState
              title="Couldn't load this period"
              error={error}
              onRetry={refetch}
            />
          ) : (
            <StatementPlaceholder />
          )}
        </ScreenScrollView>
      )}
      <BottomSheetModal
        isOpen={isScopeOpen}
        onClose={() => setIsScopeOpen(false)}>
        <ScopeBottomSheet
          periodLabels={periods.map(formatPeriod)}
          periodLabel={periodLabel}
          onPeriodChange={setPeriodLabel}
          currencies={results.currencies}
          currency={currency}
          onCurrencyChange={setCurrency}
        />
      </BottomSheetModal>
    </ReportFrame>
  );
}
