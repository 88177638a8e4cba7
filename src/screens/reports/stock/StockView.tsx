import {useMemo} from 'react';

import {ErrorState} from '../../../components/sync/ErrorState';
import {RecordsGate} from '../../../components/sync/RecordsGate';
import {PlaceholderRows} from '../../../components/ui/feedback/PlaceholderRows';
import {HeaderFigures} from '../../../components/ui/screen/HeaderFigures';
import {useToday} from '../../../hooks/useToday';
import {formatMoney} from '../../../models/pricing/money';
import type {SalesResults} from '../../../models/sales/salesOverview';
import {buildStockReport} from '../../../models/sales/stockReport';
import {useAppSelector} from '../../../store/hooks';
import {selectParameters} from '../../../store/records.selectors';
import {
  selectImportedProducts,
  selectIsStockKnown,
} from '../../../store/sales/sales.selectors';
import {formatNumber} from '../../../utils/number';
import {ReportFrame, type ReportViewProps} from '../components/ReportFrame';
import {SalesExportBottomSheet} from '../components/SalesExportBottomSheet';
import {SalesGate} from '../components/SalesGate';
import {useImportRefresh} from '../useImportRefresh';
import {StockList} from './StockList';

const PLACEHOLDER = <PlaceholderRows rowCount={5} />;

export function StockView({viewSwitch}: ReportViewProps) {
  const isStockKnown = useAppSelector(selectIsStockKnown);
  const {onRefresh} = useImportRefresh();
  return (
    <SalesGate
      viewSwitch={viewSwitch}
      headerPlaceholder={
        <HeaderFigures main={{label: 'Stock at cost', value: undefined}} />
      }
      placeholder={PLACEHOLDER}>
      {results =>
        isStockKnown ? (
          <LoadedStockView viewSwitch={viewSwitch} results={results} />
        ) : (
          <ReportFrame viewSwitch={viewSwitch}>
            <ErrorState
              title="Couldn't load your stock"
              error={null}
              text="Amazon didn't answer. We ask again every hour."
              onRetry={onRefresh}
            />
          </ReportFrame>
        )
      }
    </SalesGate>
  );
}

function LoadedStockView({
  viewSwitch,
  results,
}: ReportViewProps & {results: SalesResults}) {
  const products = useAppSelector(selectImportedProducts);
  const parameters = useAppSelector(selectParameters);
  const today = useToday();
  const report = useMemo(
    () => buildStockReport(products, parameters, today),
    [products, parameters, today],
  );
  return (
    <ReportFrame
      viewSwitch={viewSwitch}
      headerContent={
        <HeaderFigures
          main={{
            label: 'Stock at cost',
            value: formatMoney(report.cost, results.currency),
          }}
          others={[
            {label: 'At Amazon', value: formatNumber(report.inStockCount)},
            {label: 'Inbound', value: formatNumber(report.inboundCount)},
          ]}
        />
      }
      exportContent={<SalesExportBottomSheet results={results} />}>
      <RecordsGate placeholder={PLACEHOLDER}>
        <StockList report={report} />
      </RecordsGate>
    </ReportFrame>
  );
}
