import {
  describeRankAndPrice,
  ProductRow,
} from '../../../components/product/ProductRow';
import {useScanNavigation} from '../../../components/product/useScanNavigation';
import {IconTile} from '../../../components/ui/IconTile';
import {ListRow} from '../../../components/ui/ListRow';
import {formatMoney} from '../../../models/pricing/money';
import {isCostAdjusted} from '../../../models/pricing/shelfPrice';
import {formatScanCode} from '../../../models/scans/scan';
import {useAppSelector} from '../../../store/hooks';
import type {ScanResult} from '../../../store/products/verdicts.selectors';
import {selectCurrency} from '../../../store/profile.slice';
import type {Currency} from '../../../types/api';
import {joinDetails} from '../../../utils/text';

/** One scan with its number, the cost that was typed, and its verdict as of its lookup. */
export function HistoryRow({result}: {result: ScanResult}) {
  const {scan, verdict} = result;
  const {openScan, searchByTitle} = useScanNavigation();
  const currency = useAppSelector(selectCurrency);
  const scanText = joinDetails([
    scan.sequenceNumber !== null && `Scan ${scan.sequenceNumber}`,
    describeCost(result, currency),
  ]);

  if (!verdict) {
    const code = formatScanCode(scan);
    return scan.asins === null ? (
      <ListRow
        leading={<IconTile icon="hourglass-outline" tone="warning" size={48} />}
        title={code}
        subtitle={joinDetails([scanText, 'Not looked up yet'])}
      />
    ) : (
      <ListRow
        leading={<IconTile icon="help" tone="neutral" size={48} />}
        title={code}
        subtitle={joinDetails([scanText, 'No listing. Search by title'])}
        onPress={() => searchByTitle(scan)}
      />
    );
  }

  const {product} = verdict.listing;
  return (
    <ProductRow
      product={product}
      verdict={verdict}
      caption={joinDetails([
        scanText,
        verdict.reasons.length === 0 && describeRankAndPrice(product, null),
      ])}
      onPress={() => openScan(scan)}
    />
  );
}

/** Returns "Cost $10.00", or "Tag $20.00" if a discount, tax or pack size applies to the typed price. */
function describeCost(
  {scan: {inputs}, verdict}: ScanResult,
  currency: Currency,
): string | null {
  if (inputs.shelfPrice === null) {
    return null;
  }
  const isTagPrice = isCostAdjusted(
    verdict?.evaluation.costAdjustment ?? {...inputs, unitsPerListing: 1},
  );
  return `${isTagPrice ? 'Tag' : 'Cost'} ${formatMoney(inputs.shelfPrice, currency)}`;
}
