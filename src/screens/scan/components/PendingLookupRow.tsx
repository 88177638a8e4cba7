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
import type {PendingLookup} from '../../../models/scans/scan';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {
  removePendingLookup,
  savePendingLookup,
} from '../../../store/pendingLookups.thunks';
import {selectPurchaseCurrency} from '../../../store/scans.selectors';
import {spacing} from '../../../theme/layout';
import {formatTimestamp} from '../../../utils/calendarDate';

interface PendingLookupRowProps {
  lookup: PendingLookup;
  onEditPurchase: (lookup: PendingLookup) => void;
}

export function PendingLookupRow({
  lookup,
  onEditPurchase,
}: PendingLookupRowProps) {
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const showError = useShowError();
  const currency = useAppSelector(state =>
    selectPurchaseCurrency(state, lookup.purchase),
  );
  const {purchase} = lookup;
  const code = formatGtin(lookup.id);
  const needsListing = lookup.matches !== null;
  // A single match waits for the user only when it is a multipack.
  const isPackUnconfirmed = lookup.matches?.length === 1;
  const question = isPackUnconfirmed
    ? 'Listed as a multipack'
    : 'Needs a listing';

  async function removeLookup(): Promise<void> {
    await dispatch(removePendingLookup(lookup));
    showToast({
      text: purchase ? 'Scan and purchase removed' : 'Scan removed',
      action: {
        label: 'Undo',
        onPress: () =>
          dispatch(savePendingLookup(lookup, lookup)).catch(showError),
      },
    });
  }

  return (
    <Card style={styles.card}>
      <Row gap={0} style={styles.summary}>
        <Touchable
          onPress={() => onEditPurchase(lookup)}
          style={styles.details}>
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
                : `Scanned ${formatTimestamp(lookup.scannedAt)}`
            }>
            {purchase ? (
              <TrailingFigure
                value={`${purchase.quantity} × ${formatMoney(purchase.buyCost, currency)}`}
                caption="Bought"
              />
            ) : (
              <AppText variant="captionStrong" color="accent" align="right">
                {'Record\npurchase'}
              </AppText>
            )}
          </SummaryRow>
        </Touchable>
        <IconButton
          icon="close"
          label={`Remove ${code}`}
          onPress={() => removeLookup().catch(showError)}
        />
      </Row>
      {needsListing && (
        <Button
          label={isPackUnconfirmed ? 'Check the pack size' : 'Choose a listing'}
          variant="secondary"
          isCompact
          onPress={() =>
            navigation.navigate('ListingPicker', {lookupId: lookup.id})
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
