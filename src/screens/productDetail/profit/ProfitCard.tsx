import type {Ref} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ViewHandle} from '../../../components/forms/FormScrollView';
import {CostDerivation} from '../../../components/product/CostDerivation';
import {AppText} from '../../../components/ui/AppText';
import {Card} from '../../../components/ui/Card';
import {Icon} from '../../../components/ui/Icon';
import {Touchable} from '../../../components/ui/Touchable';
import {useColors} from '../../../context/appearance.context';
import {isCostAdjusted} from '../../../models/pricing/shelfPrice';
import type {Verdict} from '../../../models/verdict/verdict';
import {spacing} from '../../../theme/layout';
import {toBigOrNull} from '../../../utils/number';
import {ProfitBreakdown} from './ProfitBreakdown';
import {ProfitFields} from './ProfitFields';
import {ProfitSummary} from './ProfitSummary';
import {describeFailedThreshold, getThresholdStatus} from './profitText';
import type {ProfitForm} from './useProfitForm';

interface ProfitCardProps {
  ref: Ref<ViewHandle>;
  verdict: Verdict;
  form: ProfitForm;
  quantity: number;
  onEditDiscount: () => void;
}

export function ProfitCard({
  ref,
  verdict,
  form,
  quantity,
  onEditDiscount,
}: ProfitCardProps) {
  const colors = useColors();
  const {costAdjustment, failedThresholds} = verdict.evaluation;
  const borderColor = colors[`${getThresholdStatus(verdict).tone}Outline`];

  return (
    <View ref={ref} collapsable={false}>
      <Card testID="profit-card" style={[styles.card, {borderColor}]}>
        <ProfitSummary verdict={verdict} />
        <ProfitFields verdict={verdict} form={form} />
        {isCostAdjusted(costAdjustment) && (
          <Touchable
            accessibilityHint="Changes the discount and tax"
            hitSlop={spacing.gap}
            onPress={onEditDiscount}
            style={styles.derivation}>
            <View style={styles.formula}>
              <CostDerivation
                shelfPrice={toBigOrNull(verdict.inputs.shelfPrice)}
                adjustment={costAdjustment}
                currency={verdict.listing.product.currency}
              />
            </View>
            <Icon name="create-outline" size={16} color="accent" />
          </Touchable>
        )}
        {failedThresholds.length > 0 && (
          <View>
            {failedThresholds.map(threshold => (
              <AppText key={threshold} variant="caption" color="warning">
                {describeFailedThreshold(threshold, verdict)}
              </AppText>
            ))}
          </View>
        )}
        <ProfitBreakdown verdict={verdict} quantity={quantity} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.tightGap, paddingVertical: spacing.gap, borderWidth: 1.5},
  derivation: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  formula: {flex: 1},
});
