import {type ReactElement, useState} from 'react';

import {Notice} from '../../../components/ui/feedback/Notice';
import {ListRow} from '../../../components/ui/ListRow';
import {ScreenList} from '../../../components/ui/screen/ScreenContent';
import {SectionTitle} from '../../../components/ui/SectionTitle';
import {
  RESTOCK_THRESHOLD_DAYS,
  STALE_THRESHOLD_DAYS,
  type StockReport,
} from '../../../models/sales/stockReport';
import {formatCount, formatNumber} from '../../../utils/number';
import {ImportNotices, ImportTime} from '../components/ImportStatus';
import {useImportRefresh} from '../useImportRefresh';
import {RestockRow, StaleRow} from './StockRows';

const COLLAPSED_ROW_COUNT = 3;

export function StockList({report}: {report: StockReport}) {
  const restockSection = useCollapsibleSection(
    'Buy again',
    report.restockCandidates.map(candidate => (
      <RestockRow
        key={`restock:${candidate.sales.asin}`}
        candidate={candidate}
      />
    )),
    <ListRow
      key="noRestock"
      icon="repeat"
      title="Nothing is running out"
      subtitle={`Products that meet your targets appear here with under ${RESTOCK_THRESHOLD_DAYS} days of stock.`}
    />,
  );
  const staleSection = useCollapsibleSection(
    'Not selling',
    report.staleInventory.map(product => (
      <StaleRow key={`stale:${product.sales.asin}`} product={product} />
    )),
    <ListRow
      key="noStale"
      icon="checkmark"
      tone="success"
      title="Nothing is stuck"
      subtitle={`Stock appears here after ${STALE_THRESHOLD_DAYS} days without a sale.`}
    />,
  );

  return (
    <ScreenList
      isGrouped
      isSectionTitle={element => element.type === SectionTitle}
      {...useImportRefresh()}
      header={<ImportNotices />}
      data={[...restockSection, ...staleSection]}
      keyExtractor={element => String(element.key)}
      renderItem={({item}) => item}
      footer={
        <>
          {report.uncostedCount > 0 && (
            <Notice
              tone="neutral"
              icon="information-circle"
              text={`Stock at cost leaves out ${formatCount(report.uncostedCount, 'unit')} with no cost.`}
            />
          )}
          <ImportTime field="inventoryImportedAt" />
        </>
      }
    />
  );
}

/** Returns a section's title and rows. Only the first rows are included until "See all". */
function useCollapsibleSection(
  title: string,
  rows: ReactElement[],
  emptyRow: ReactElement,
): ReactElement[] {
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleAction = {
    label: isExpanded ? 'See fewer' : `See all ${formatNumber(rows.length)}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  return [
    <SectionTitle
      key={title}
      title={title}
      action={rows.length > COLLAPSED_ROW_COUNT ? toggleAction : undefined}
    />,
    ...(rows.length > 0 ? visibleRows : [emptyRow]),
  ];
}
