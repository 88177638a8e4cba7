import {
  describeRankAndPrice,
  ProductRow,
} from '../../../components/product/ProductRow';
import {ListRow} from '../../../components/ui/ListRow';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {formatGtin} from '../../../models/barcode/barcode';
import {formatMoney} from '../../../models/pricing/money';
import {getScanAsin} from '../../../models/scans/scan';
import type {ScanResult} from '../../../store/products/verdicts.selectors';
import {joinDetails} from '../../../utils/text';

/** One scan with its number, the cost that was typed, and its verdict as of its lookup. */
export function HistoryRow({result: {scan, verdict}}: {result: ScanResult}) {
  const navigation = useRootNavigation();

  function openScan(): void {
    const asin = getScanAsin(scan);
    if (asin === null) {
      navigation.navigate('ProductResults', {scanId: scan.id});
    } else {
      navigation.navigate('ProductDetail', {asin, scanId: scan.id});
    }
  }

  function searchByTitle(): void {
    navigation.popTo('Tabs', {screen: 'Search', params: {scanId: scan.id}});
  }

  if (!verdict) {
    const code = formatGtin(scan.gtins[0] ?? '');
    return scan.asins === null ? (
      <ListRow
        icon="hourglass-outline"
        tone="warning"
        title={code}
        subtitle={joinDetails(['Not looked up yet'])}
      />
    ) : (
      <ListRow
        icon="help"
        tone="neutral"
        title={code}
        subtitle={joinDetails(['No listing. Search by title'])}
        onPress={searchByTitle}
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
        shelfPrice !== null &&
          `Cost ${formatMoney(shelfPrice, product.currency)}`,
        verdict.reasons.length === 0 && describeRankAndPrice(product, null),
      ])}
      onPress={openScan}
    />
  );
}
