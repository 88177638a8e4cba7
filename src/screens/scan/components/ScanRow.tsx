import {memo} from 'react';

import {ProductRow} from '../../../components/product/ProductRow';
import {IconTile} from '../../../components/ui/IconTile';
import {SummaryCard} from '../../../components/ui/SummaryRow';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {formatGtin} from '../../../models/barcode/barcode';
import {getScanAsin, type Scan} from '../../../models/scans/scan';
import {useAppSelector} from '../../../store/hooks';
import {selectScanResult} from '../../../store/products/verdicts.selectors';

export const ScanRow = memo(({scan}: {scan: Scan}) => {
  const navigation = useRootNavigation();
  const {verdict} = useAppSelector(state => selectScanResult(state, scan));
  const asin = getScanAsin(scan);

  if (verdict === null) {
    return (
      <SummaryCard
        leading={<IconTile icon="search-outline" tone="neutral" size={46} />}
        title="No listing found"
        subtitle={`${formatGtin(scan.gtins[0] ?? '')} · Search by title`}
        onPress={() => navigation.popTo('Tabs', {screen: 'Search'})}
      />
    );
  }
  return (
    <ProductRow
      product={verdict.listing.product}
      verdict={verdict}
      onPress={() =>
        asin === null
          ? navigation.navigate('ProductResults', {scanId: scan.id})
          : navigation.navigate('ProductDetail', {asin, scanId: scan.id})
      }
    />
  );
});
