import {StyleSheet} from 'react-native';

import {CONDITION_LABELS} from '../../../components/product/conditionText';
import {
  CHANNEL_LABELS,
  getPackLabel,
} from '../../../components/product/costText';
import {DropdownChip} from '../../../components/ui/Badge';
import {Row} from '../../../components/ui/Row';
import type {Verdict} from '../../../models/verdict/verdict';
import {spacing} from '../../../theme/layout';
import type {ProductBottomSheetName} from './ProductBottomSheet';
import {RestrictionStatus} from './RestrictionStatus';

interface ProductChipsProps {
  verdict: Verdict;
  onOpenBottomSheet: (name: ProductBottomSheetName) => void;
  onRetry: () => void;
}

/** The restriction badge, and the condition, pack size and channel that the figures assume. */
export function ProductChips({
  verdict,
  onOpenBottomSheet,
  onRetry,
}: ProductChipsProps) {
  const {listing, inputs, evaluation} = verdict;
  return (
    <Row gap={spacing.tiny} style={styles.row}>
      <RestrictionStatus
        verdict={verdict}
        onLink={() => onOpenBottomSheet('sellerLink')}
        onRetry={onRetry}
      />
      <Row gap={spacing.tiny} style={styles.choices}>
        <DropdownChip
          label="Condition"
          valueText={CONDITION_LABELS[inputs.condition]}
          onPress={() => onOpenBottomSheet('condition')}
        />
        <DropdownChip
          label="Pack size"
          valueText={
            getPackLabel(
              listing.product.packSize,
              evaluation.costAdjustment.unitsPerListing,
            ) ?? 'Single'
          }
          onPress={() => onOpenBottomSheet('pack')}
        />
        <DropdownChip
          label="Shipping"
          valueText={CHANNEL_LABELS[inputs.fulfillmentChannel]}
          onPress={() => onOpenBottomSheet('channel')}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.tightGap,
  },
  choices: {flexShrink: 1, flexWrap: 'wrap'},
});
