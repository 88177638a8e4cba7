import {StyleSheet, View} from 'react-native';

import {ProductImage} from '../../../components/product/ProductImage';
import {ProductMetrics} from '../../../components/product/ProductMetrics';
import {RestrictionBadge} from '../../../components/product/RestrictionBadge';
import {VerdictCard} from '../../../components/product/VerdictCard';
import {AppText} from '../../../components/ui/AppText';
import {Icon} from '../../../components/ui/Icon';
import {Row} from '../../../components/ui/Row';
import {Touchable} from '../../../components/ui/Touchable';
import {formatMoney} from '../../../models/pricing/money';
import {getOnlyMatch, type ScanRecord} from '../../../models/scans/scan';
import {spacing} from '../../../theme/layout';
import type {Product} from '../../../types/api';
import {type ScanResult, useScanResult} from '../useScanResult';
import {NoMatchNotice} from './LookupNotice';
import {ScanRow} from './ScanRow';

const VERDICT_STYLES = {
  candidate: {label: 'Worth a look', tone: 'success', icon: 'checkmark-circle'},
  skip: {label: 'Skip', tone: 'warning', icon: 'alert-circle'},
  restricted: {label: 'Restricted', tone: 'danger', icon: 'lock-closed'},
} as const;

/** The newest result of a continuous scan. */
export function LatestScanCard({scan}: {scan: ScanRecord}) {
  const product = getOnlyMatch(scan.products);
  if (product) {
    return <ProductResultCard scan={scan} product={product} />;
  }
  if (scan.products.length === 0 && scan.gtin !== null) {
    return <NoMatchNotice gtin={scan.gtin} />;
  }
  return <ScanRow scan={scan} />;
}

function ProductResultCard({
  scan,
  product,
}: {
  scan: ScanRecord;
  product: Product;
}) {
  const {listing, detail, restriction, evaluation, verdict, openProduct} =
    useScanResult(scan, product);
  const {label, tone, icon} = VERDICT_STYLES[verdict];
  const isCandidate = verdict === 'candidate';
  const {unitsPerListing} = evaluation.costAdjustment;

  return (
    <Touchable onPress={openProduct}>
      <VerdictCard
        tone={tone}
        header={
          <Row gap={6} style={styles.header}>
            <Icon name={icon} size={18} color={tone} />
            <AppText
              variant={isCandidate ? 'bodyStrong' : 'title'}
              color={tone}
              style={styles.wide}>
              {label}
            </AppText>
            <AppText variant="caption" color="textMuted">
              Pay up to
            </AppText>
            <AppText
              variant={isCandidate ? 'headline' : 'bodyStrong'}
              color={isCandidate ? tone : 'textMuted'}>
              {formatMoney(evaluation.maxShelfPrice, listing.currency)}
            </AppText>
          </Row>
        }>
        <Row gap={spacing.gap}>
          <ProductImage url={listing.imageUrl} size={46} />
          <View style={styles.titleColumn}>
            <AppText variant="bodyStrong" numberOfLines={1}>
              {listing.title}
            </AppText>
            <Row>
              <RestrictionBadge status={restriction?.status ?? 'unknown'} />
            </Row>
          </View>
        </Row>
        <ProductMetrics product={listing} detail={detail} />
        {verdict === 'skip' && (
          <AppText variant="captionStrong" color="warning">
            {describeSkipReason({listing, evaluation})}
          </AppText>
        )}
        {unitsPerListing > 1 && (
          <AppText variant="caption" color="warning">
            {`Pack of ${unitsPerListing}: “Pay up to” is for one shelf unit.`}
          </AppText>
        )}
      </VerdictCard>
    </Touchable>
  );
}

function describeSkipReason({
  listing,
  evaluation,
}: Pick<ScanResult, 'listing' | 'evaluation'>): string {
  if (evaluation.failedThresholds.includes('maxRank')) {
    return listing.currentRank === null
      ? 'It has no sales rank.'
      : 'Its rank is over your maximum.';
  }
  if (listing.price === null) {
    return 'No offers in this condition. Tap for more.';
  }
  if (listing.feeEstimate === null) {
    return 'Amazon gave no fees for it.';
  }
  return evaluation.unitCosts === null
    ? 'Amazon lists no weight. Tap to enter it.'
    : 'No cost meets your targets.';
}

const styles = StyleSheet.create({
  header: {minHeight: 30},
  titleColumn: {flex: 1, gap: 3},
  wide: {flex: 1},
});
