import {differenceBy, intersectionBy} from 'es-toolkit';
import {memo, useDeferredValue} from 'react';

import {ProductImage} from '../../../components/product/ProductImage';
import {
  describeRankAndPrice,
  ProductRow,
} from '../../../components/product/ProductRow';
import {useScanNavigation} from '../../../components/product/useScanNavigation';
import {AppText} from '../../../components/ui/AppText';
import {GroupedCard} from '../../../components/ui/GroupedCard';
import {IconTile} from '../../../components/ui/IconTile';
import {ListRow} from '../../../components/ui/ListRow';
import {SectionTitle} from '../../../components/ui/SectionTitle';
import {TextButton} from '../../../components/ui/TextButton';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {useToday} from '../../../hooks/useToday';
import {formatScanCode, type Scan} from '../../../models/scans/scan';
import {useAppSelector} from '../../../store/hooks';
import {selectScanResult} from '../../../store/products/verdicts.selectors';
import {selectScans} from '../../../store/scans/scans.selectors';
import {formatShortDate, toCalendarDate} from '../../../utils/calendarDate';
import {joinDetails} from '../../../utils/text';
import {useAddedPurchase} from '../card/useAddedPurchase';
import {PendingLookupRow, type PendingLookupRowProps} from './PendingLookupRow';

const MAX_RECENT_SCANS = 10;

interface RecentScansProps extends Pick<
  PendingLookupRowProps,
  'onOpenBottomSheet'
> {
  cardScan: Scan | undefined;
  pendingScans: Scan[];
  /** The purchase that the card last added for each scan. */
  purchaseIdsByScan: Partial<Record<string, string>>;
}

/** Lists the newest scans other than `cardScan` and `pendingScans`. */
export function RecentScans({
  cardScan,
  pendingScans,
  purchaseIdsByScan,
  onOpenBottomSheet,
}: RecentScansProps) {
  const navigation = useRootNavigation();
  const currentScans = useAppSelector(selectScans);
  // Deferred, so that a scan's result is drawn before its row.
  const deferredScans = useDeferredValue(currentScans);
  // A removed scan stays in `deferredScans` for one more render.
  const existingScans = intersectionBy(
    deferredScans,
    currentScans,
    scan => scan.id,
  );
  const scans = differenceBy(existingScans, pendingScans, scan => scan.id)
    .filter(scan => scan.id !== cardScan?.id)
    .slice(0, MAX_RECENT_SCANS);
  const isBelowCard = cardScan !== undefined && pendingScans.length === 0;

  if (scans.length === 0) {
    return null;
  }
  return (
    <>
      {!isBelowCard && (
        <SectionTitle
          title="Recent scans"
          action={{
            label: 'See all',
            onPress: () => navigation.navigate('ScanHistory'),
          }}
        />
      )}
      <GroupedCard>
        {scans.map(scan => (
          <RecentScanRow
            key={scan.id}
            scan={scan}
            purchaseId={purchaseIdsByScan[scan.id]}
            onOpenBottomSheet={onOpenBottomSheet}
          />
        ))}
      </GroupedCard>
    </>
  );
}

interface RecentScanRowProps extends PendingLookupRowProps {
  purchaseId: string | undefined;
}

const RecentScanRow = memo(
  ({scan, purchaseId, onOpenBottomSheet}: RecentScanRowProps) => {
    const {openScan, searchByTitle} = useScanNavigation();
    const {verdict} = useAppSelector(state => selectScanResult(state, scan));
    const addedPurchase = useAddedPurchase(purchaseId);
    const isFromToday = toCalendarDate(new Date(scan.checkedAt)) === useToday();

    if (scan.asins === null) {
      return (
        <PendingLookupRow scan={scan} onOpenBottomSheet={onOpenBottomSheet} />
      );
    }
    if (verdict === null) {
      return (
        <ListRow
          leading={<IconTile icon="search-outline" tone="neutral" size={48} />}
          title="No listing found"
          subtitle={joinDetails([formatScanCode(scan), 'Search by title'])}
          onPress={() => searchByTitle(scan)}
        />
      );
    }
    const {product} = verdict.listing;
    if (addedPurchase) {
      return (
        <ListRow
          leading={<ProductImage url={product.imageUrl} />}
          title={product.title}
          detail={
            <AppText variant="captionStrong" color="success">
              {addedPurchase.text}
            </AppText>
          }>
          <TextButton {...addedPurchase.undoAction} />
        </ListRow>
      );
    }
    return (
      <ProductRow
        product={product}
        verdict={verdict}
        caption={joinDetails([
          !isFromToday && formatShortDate(scan.checkedAt),
          verdict.reasons.length === 0 &&
            describeRankAndPrice(product, verdict),
        ])}
        maxTitleLines={1}
        onPress={() => openScan(scan)}
      />
    );
  },
);
