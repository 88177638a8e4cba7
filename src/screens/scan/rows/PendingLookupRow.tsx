import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/ui/AppText';
import {Button} from '../../../components/ui/Button';
import {Card} from '../../../components/ui/Card';
import {CardRow} from '../../../components/ui/GroupedCard';
import {Icon} from '../../../components/ui/Icon';
import {IconButton} from '../../../components/ui/IconButton';
import {IconTile} from '../../../components/ui/IconTile';
import {Row} from '../../../components/ui/Row';
import {SummaryRow} from '../../../components/ui/SummaryRow';
import {Touchable} from '../../../components/ui/Touchable';
import {useShowToast} from '../../../context/toast.context';
import {useIsLargeText} from '../../../hooks/useFontScale';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {useShowError} from '../../../hooks/useShowError';
import {
  formatScanCode,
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
import {radius, size, spacing} from '../../../theme/layout';
import {formatTimestamp} from '../../../utils/calendarDate';
import {formatCount} from '../../../utils/number';
import type {OpenBottomSheet} from '../bottomSheets/ScanBottomSheet';
import {formatAmounts} from '../card/useAddedPurchase';

export interface PendingLookupRowProps {
  scan: Scan;
  onOpenBottomSheet: (bottomSheet: OpenBottomSheet) => void;
}

/** A code that waits for its lookup or for the user's choice of listing, with its purchases. */
export function PendingLookupRow({
  scan,
  onOpenBottomSheet,
}: PendingLookupRowProps) {
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const showError = useShowError();
  const purchases = useAppSelector(selectPendingPurchasesByScan)[scan.id] ?? [];
  const code = formatScanCode(scan);
  const question = getQuestion(scan);
  // A code in large text needs the icon's width.
  const isIconVisible = !useIsLargeText();

  async function removeLookup(): Promise<void> {
    const removedScan = await dispatch(removeScan(scan));
    showToast({
      text:
        purchases.length > 0
          ? `Scan and ${formatCount(purchases.length, 'purchase')} removed`
          : 'Scan removed',
      action: {
        label: 'Undo',
        onPress: () => dispatch(restoreScan(removedScan)).catch(showError),
      },
    });
  }

  return (
    <CardRow style={styles.row}>
      <Row gap={0} style={styles.summary}>
        <Touchable
          onPress={() => onOpenBottomSheet({name: 'purchase', scan})}
          style={styles.fill}>
          <SummaryRow
            leading={
              isIconVisible && (
                <IconTile
                  icon={question ? 'help' : 'hourglass-outline'}
                  tone={question ? 'warning' : 'neutral'}
                  size={size.touchTarget}
                />
              )
            }
            title={code}
            subtitle={
              question?.text ?? `Scanned ${formatTimestamp(scan.scannedAt)}`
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
        <PurchaseButton
          key={purchase.id}
          purchase={purchase}
          onPress={() => onOpenBottomSheet({name: 'purchase', scan, purchase})}
        />
      ))}
      {question && (
        <Button
          label={question.actionLabel}
          variant="secondary"
          isCompact
          onPress={() =>
            navigation.navigate('ListingPicker', {scanId: scan.id})
          }
        />
      )}
    </CardRow>
  );
}

/** Returns what the user must decide, or null before the lookup. A single match waits only if it is a multipack. */
function getQuestion(scan: Scan) {
  if (scan.asins === null) {
    return null;
  }
  return getScanAsin(scan) === null
    ? {text: 'Needs a listing', actionLabel: 'Choose a listing'}
    : {text: 'Listed as a multipack', actionLabel: 'Check the pack size'};
}

interface PurchaseButtonProps {
  purchase: PendingPurchase;
  onPress: () => void;
}

function PurchaseButton({purchase, onPress}: PurchaseButtonProps) {
  const currency = useAppSelector(state =>
    selectPurchaseCurrency(state, purchase),
  );
  return (
    <Touchable onPress={onPress}>
      <Card isInset style={styles.purchase}>
        <AppText variant="captionStrong" color="success">
          {`Bought ${formatAmounts(purchase, currency)}`}
        </AppText>
        <View style={styles.fill}>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {purchase.supplier}
          </AppText>
        </View>
        <Icon name="create-outline" size={18} color="accent" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.small},
  summary: {marginRight: -spacing.gap},
  fill: {flex: 1},
  purchase: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: 0,
    borderRadius: radius.input,
  },
});
