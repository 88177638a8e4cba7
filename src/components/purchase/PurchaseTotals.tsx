import {StyleSheet} from 'react-native';

import {useColors} from '../../context/appearance.context';
import type {Totals} from '../../models/buyLists/totals';
import {formatMoney} from '../../models/pricing/money';
import {radius, size, spacing} from '../../theme/layout';
import type {Currency} from '../../types/api';
import {AppText} from '../ui/AppText';
import {Row} from '../ui/Row';
import {getProfitTone} from './profitTone';
import {describeProjectedProfit} from './projectedProfitText';

const MISSING_INPUT_TEXT = {
  weightLb: 'Profit needs the weight',
  postage: 'Profit needs the postage',
};

interface PurchaseTotalsProps {
  /** Null while the quantity or the cost is missing or invalid. */
  totals: Totals | null;
  currency: Currency;
  missingInput: keyof typeof MISSING_INPUT_TEXT | null;
  isLoadingFees: boolean;
}

export function PurchaseTotals({
  totals,
  currency,
  missingInput,
  isLoadingFees,
}: PurchaseTotalsProps) {
  const colors = useColors();
  const profit = totals?.profit ?? null;
  const tone = getProfitTone(profit);

  function describeProfit(): string {
    if (profit) {
      return describeProjectedProfit(profit, currency);
    }
    if (missingInput) {
      return MISSING_INPUT_TEXT[missingInput];
    }
    return isLoadingFees ? 'Checking fees…' : 'No profit figure yet';
  }

  return (
    <Row style={[styles.bar, {backgroundColor: colors[`${tone}Tint`]}]}>
      <AppText variant="captionStrong" color={tone}>
        {totals
          ? `${formatMoney(totals.cost, currency)} cost`
          : 'Enter the quantity and cost'}
      </AppText>
      {totals && (
        <AppText
          variant="captionStrong"
          color={tone}
          isFitted
          style={styles.profit}>
          {describeProfit()}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.touchTarget,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.small,
    borderRadius: radius.input,
  },
  profit: {flexShrink: 1},
});
