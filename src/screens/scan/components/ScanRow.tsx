import {memo} from 'react';

import {ProductImage} from '../../../components/product/ProductImage';
import {RestrictionBadge} from '../../../components/product/RestrictionBadge';
import {ProfitFigure} from '../../../components/purchase/ProfitFigure';
import {AppText} from '../../../components/ui/AppText';
import {Badge} from '../../../components/ui/Badge';
import {Icon} from '../../../components/ui/Icon';
import {IconTile} from '../../../components/ui/IconTile';
import {SummaryCard, TrailingFigure} from '../../../components/ui/SummaryRow';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {formatGtin} from '../../../models/barcode/barcode';
import {meetsThresholds} from '../../../models/pricing/evaluation';
import {formatMoney} from '../../../models/pricing/money';
import {getOnlyMatch, type ScanRecord} from '../../../models/scans/scan';
import type {Product} from '../../../types/api';
import {formatRank} from '../../../utils/number';
import {type ScanResult, useScanResult} from '../useScanResult';

export const ScanRow = memo(({scan}: {scan: ScanRecord}) => {
  const product = getOnlyMatch(scan.products);
  return product ? (
    <ProductScanRow scan={scan} product={product} />
  ) : (
    <UnresolvedScanRow gtin={scan.gtin ?? ''} products={scan.products} />
  );
});

function ProductScanRow({scan, product}: {scan: ScanRecord; product: Product}) {
  const result = useScanResult(scan, product);
  const {listing, evaluation} = result;
  const hasRankFailed = evaluation.failedThresholds.includes('maxRank');

  return (
    <SummaryCard
      leading={<ProductImage url={listing.imageUrl} size={46} />}
      title={listing.title}
      subtitle={
        <>
          <AppText
            variant="caption"
            color={hasRankFailed ? 'danger' : 'textMuted'}>
            {formatRank(listing.currentRank)}
          </AppText>
          {listing.price &&
            ` · ${formatMoney(listing.price, listing.currency)}`}
          {listing.packSize !== null &&
            ` · Pack\u00a0of\u00a0${listing.packSize}`}
          {result.isRestrictionMissing && ' · Not\u00a0checked'}
          {result.restriction?.status === 'approval_available' && (
            <AppText variant="caption" color="warning">
              {' · Needs\u00a0approval'}
            </AppText>
          )}
        </>
      }
      onPress={result.openProduct}>
      <ScanOutcome result={result} />
    </SummaryCard>
  );
}

function ScanOutcome({result}: {result: ScanResult}) {
  const {verdict, evaluation, listing} = result;
  const {profit, maxShelfPrice} = evaluation;
  if (verdict === 'restricted') {
    return <RestrictionBadge status="restricted" />;
  }
  if (profit) {
    return (
      <ProfitFigure
        profit={profit.profitPerUnit}
        roiPercent={profit.roiPercent}
        currency={listing.currency}
        meetsThresholds={
          meetsThresholds(evaluation) && !result.isRestrictionMissing
        }
      />
    );
  }
  if (maxShelfPrice === null) {
    return <Icon name="chevron-forward" size={18} />;
  }
  if (verdict === 'skip') {
    return <Badge label="Skip" tone="warning" />;
  }
  return (
    <TrailingFigure
      value={formatMoney(maxShelfPrice, listing.currency)}
      caption="Pay up to"
    />
  );
}

/** A scan that found no listing, or several. */
function UnresolvedScanRow({
  gtin,
  products,
}: {
  gtin: string;
  products: Product[];
}) {
  const navigation = useRootNavigation();
  if (products.length === 0) {
    return (
      <SummaryCard
        leading={<IconTile icon="search-outline" tone="neutral" size={46} />}
        title="No listing found"
        subtitle={`${formatGtin(gtin)} · Search by title`}
        onPress={() => navigation.popTo('Tabs', {screen: 'Search'})}
      />
    );
  }
  return (
    <SummaryCard
      leading={<IconTile icon="copy-outline" size={46} />}
      title={`${products.length} listings match`}
      subtitle={`Choose yours: ${products[0]?.title}`}
      maxSubtitleLines={1}
      onPress={() => navigation.navigate('ProductResults', {gtin, products})}
    />
  );
}
