import {
  describeRankAndPrice,
  ProductRow,
} from '../../../components/product/ProductRow';
import {useScanNavigation} from '../../../components/product/useScanNavigation';
import {ListRow} from '../../../components/ui/ListRow';
import {formatMoney} from '../../../models/pricing/money';
import {formatScanCode} from '../../../models/scans/scan';
import type {ScanResult} from '../../../store/products/verdicts.selectors';
import {joinDetails} from '../../../utils/text';

/** One scan with its number, the cost that was typed, and its verdict as of its lookup. */
export function HistoryRow({result: {scan, verdict}}: {result: ScanResult}) {
  const {openScan, searchByTitle} = useScanNavigation();
  const numberText =
    scan.sequenceNumber !== null && `Scan ${scan.sequenceNumber}`;

  if (!verdict) {
    const code = formatScanCode(scan);
    return scan.asins === null ? (
      <ListRow
        icon="hourglass-outline"
        tone="warning"
        title={code}
        subtitle={joinDetails([numberText, 'Not looked up yet'])}
      />
    ) : (
      <ListRow
        icon="help"
        tone="neutral"
        title={code}
        subtitle={joinDetails([numberText, 'No listing. Search by title'])}
        onPress={() => searchByTitle(scan)}
      />
    );
  }

  const {product} = verdict.listing;
  const {shelfPrice} = scan.inputs;
  return (
    <ProductRow
      product={product}
      verdict={verdict}
      caption={joinDetails([
        numberText,
        shelfPrice !== null &&
          `Cost ${formatMoney(shelfPrice, product.currency)}`,
        verdict.reasons.length === 0 && describeRankAndPrice(product, null),
      ])}
      onPress={() => openScan(scan)}
    />
  );
}
