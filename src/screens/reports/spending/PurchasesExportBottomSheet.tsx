import {BottomSheet} from '../../../components/bottomSheet/BottomSheet';
import {useBottomSheetControls} from '../../../components/bottomSheet/BottomSheetModal';
import {ExportButtons} from '../../../components/export/ExportButtons';
import {
  buildPurchasesFile,
  formatExportTitle,
} from '../../../components/export/purchasesExport';
import {PendingPurchasesNotice} from '../../../components/purchase/PendingPurchasesNotice';
import {AppText} from '../../../components/ui/AppText';
import {Card} from '../../../components/ui/Card';
import {Notice} from '../../../components/ui/feedback/Notice';
import {SummaryRow} from '../../../components/ui/SummaryRow';
import type {
  ReportScope,
  SpendingReport,
} from '../../../models/buyLists/spending';
import {formatMoney} from '../../../models/pricing/money';
import {formatCount} from '../../../utils/number';
import {joinDetails} from '../../../utils/text';

interface PurchasesExportBottomSheetProps {
  report: SpendingReport;
  scopes: readonly ReportScope[];
}

export function PurchasesExportBottomSheet({
  report,
  scopes,
}: PurchasesExportBottomSheetProps) {
  const {year, currency, totals} = report;
  const {requestClose} = useBottomSheetControls();
  const title = formatExportTitle(report);
  const otherCurrencyScope = scopes.find(
    scope => scope.year === year && scope.currency !== currency,
  );

  return (
    <BottomSheet
      title={`Export ${year}`}
      subtitle="One CSV of the year, for tax time"
      footer={
        <ExportButtons
          title={title}
          buildFiles={() => [buildPurchasesFile(report)]}
          onExported={requestClose}
        />
      }>
      <Card isInset>
        <SummaryRow
          icon="document-text-outline"
          title={title}
          subtitle={joinDetails([
            formatCount(totals.itemCount, 'row'),
            `${formatMoney(totals.cost, currency)} total cost`,
          ])}
        />
      </Card>
      <AppText variant="caption" color="textMuted">
        Each row has the date, supplier, product, quantity and cost. Your lists
        won't be marked as exported.
      </AppText>
      <PendingPurchasesNotice />
      {otherCurrencyScope && (
        <Notice
          tone="accent"
          icon="information-circle"
          text={`You also bought in ${otherCurrencyScope.currency} in ${year}. Switch the report's currency to export those.`}
        />
      )}
    </BottomSheet>
  );
}
