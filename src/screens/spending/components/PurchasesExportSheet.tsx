import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ExportButtons} from '../../../components/ExportButtons';
import {IconTile} from '../../../components/IconTile';
import {Notice} from '../../../components/Notice';
import {PendingPurchasesNotice} from '../../../components/PendingPurchasesNotice';
import {Sheet} from '../../../components/sheet/Sheet';
import {SummaryRow} from '../../../components/SummaryRow';
import {formatMoney} from '../../../models/money';
import {formatCount} from '../../../models/number';
import {
  buildPurchasesFile,
  formatExportTitle,
  type ReportScope,
  type SpendingReport,
} from '../../../models/spending';
import {joinDetails} from '../../../models/text';

interface PurchasesExportSheetProps {
  report: SpendingReport;
  scopes: readonly ReportScope[];
  onClose: () => void;
}

export function PurchasesExportSheet({
  report,
  scopes,
  onClose,
}: PurchasesExportSheetProps) {
  const {year, currency, totals} = report;
  const title = formatExportTitle(report);
  const otherCurrencyScope = scopes.find(
    scope => scope.year === year && scope.currency !== currency,
  );

  return (
    <Sheet
      title={`Export ${year}`}
      subtitle="One CSV of the year, for tax time"
      footer={
        <ExportButtons
          title={title}
          buildFiles={() => [buildPurchasesFile(report)]}
          onExported={onClose}
        />
      }>
      <Card isInset>
        <SummaryRow
          leading={<IconTile icon="document-text-outline" />}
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
    </Sheet>
  );
}
