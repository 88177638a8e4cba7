import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/ui/AppText';
import {Button} from '../../../components/ui/Button';
import {Card} from '../../../components/ui/Card';
import {IconButton} from '../../../components/ui/IconButton';
import {IconTile} from '../../../components/ui/IconTile';
import {Row} from '../../../components/ui/Row';
import {SummaryRow, TrailingFigure} from '../../../components/ui/SummaryRow';
import {Touchable} from '../../../components/ui/Touchable';
import {useShowToast} from '../../../context/toast.context';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {useShowError} from '../../../hooks/useShowError';
import {formatGtin} from '../../../models/barcode/barcode';
import {formatMoney} from '../../../models/pricing/money';
import {
  getScanAsin,
  type PendingPurchase,
  type Scan,
} from '../../../models/scans/scan';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {
  selectPendingPurchasesByScan,
  selectPurchaseCurrency,
} from '../../../store/scans/scans.selectors';
import {removeScan, restoreScan} from '../../../store/scans/scans.thunks';
import {spacing} from '../../../theme/layout';
import {formatTimestamp} from '../../../utils/calendarDate';

interface PendingLookupRowProps {
  scan: Scan;
  /** Called without `purchase` to record a new one. */
  onEditPurchase: (purchase?: PendingPurchase) => void;
}

export function PendingLookupRow({
  scan,
  onEditPurchase,
}: PendingLookupRowProps) {
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const showError = useShowError();
  const purchases = useAppSelector(selectPendingPurchasesByScan)[scan.id] ?? [];
  const currency = useAppSelector(state =>
    selectPurchaseCurrency(state, purchases[0]),
  );
  const code = formatGtin(scan.gtins[0] ?? '');
  const needsListing = scan.asins !== null;
  // A single match waits for the user only when it is a multipack.
  const isPackUnconfirmed = getScanAsin(scan) !== null;
  const question = isPackUnconfirmed
    ? 'Listed as a multipack'
    : 'Needs a listing';

  async function removeLookup(): Promise<void> {
    const removedScan = await dispatch(removeScan(scan));
    showToast({
      text: purchases.length > 0 ? 'Scan and purchase removed' : 'Scan removed',
      action: {
        label: 'Undo',
        onPress: () => dispatch(restoreScan(removedScan)).catch(showError),
      },
    });
  }

  return (
    <Card style={styles.card}>
      <Row gap={0} style={styles.summary}>
        <Touchable onPress={() => onEditPurchase()} style={styles.details}>
          <SummaryRow
            leading={
              needsListing ? (
                <IconTile icon="help" tone="warning" />
              ) : (
                <IconTile icon="hourglass-outline" tone="neutral" />
              )
            }
            title={code}
            subtitle={
              needsListing
                ? question
                : `Scanned ${formatTimestamp(scan.scannedAt)}`
            }>
            <AppText variant="captionStrong" color="accent" align="right">
              {'Record\npurchase'}
            </AppText>
          </SummaryRow>
        </Touchable>
        <IconButton
          icon="close"
          label={`Remove ${code}`}
          onPress={() => removeLookup().catch(showError)}
        />
      </Row>
      {purchases.map(purchase => (
        <Touchable key={purchase.id} onPress={() => onEditPurchase(purchase)}>
          <TrailingFigure
            value={`${purchase.quantity} × ${formatMoney(purchase.buyCost, currency)}`}
            caption="Bought"
          />
        </Touchable>
      ))}
      {needsListing && (
        <Button
          label={isPackUnconfirmed ? 'Check the pack size' : 'Choose a listing'}
          variant="secondary"
          isCompact
          onPress={() =>
            navigation.navigate('ListingPicker', {scanId: scan.id})
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.small, paddingVertical: 10},
  summary: {marginRight: -spacing.gap},
  details: {flex: 1},
});
