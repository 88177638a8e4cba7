import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {IconTile} from '../../../components/IconTile';
import {Row} from '../../../components/Row';
import {SummaryRow, TrailingFigure} from '../../../components/SummaryRow';
import {Touchable} from '../../../components/Touchable';
import {useShowToast} from '../../../context/toast.context';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {useShowError} from '../../../hooks/useShowError';
import {formatGtin} from '../../../models/barcode';
import {formatTimestamp} from '../../../models/calendarDate';
import {formatMoney} from '../../../models/money';
import type {PendingLookup} from '../../../models/scan';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {
  removePendingLookup,
  savePendingLookup,
} from '../../../store/pendingLookups.thunks';
import {selectPurchaseCurrency} from '../../../store/scans.selectors';
import {spacing} from '../../../theme/layout';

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
