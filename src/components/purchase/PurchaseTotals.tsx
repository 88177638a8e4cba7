import {StyleSheet} from 'react-native';

import {useColors} from '../../context/appearance.context';
import type {Totals} from '../../models/buyLists/totals';
import {formatMoney} from '../../models/pricing/money';
import {radius, spacing} from '../../theme/layout';
import type {Currency} from '../../types/api';
import {AppText} from '../ui/AppText';
import {Icon} from '../ui/Icon';
import {Row} from '../ui/Row';
import {getProfitTone} from './profitTone';

interface PurchaseTotalsProps {
  /** Null while the quantity or the cost is missing or invalid. */
  totals: Totals | null;
  currency: Currency;
  isLoadingFees: boolean;
}

export function PurchaseTotals({
  totals,
  currency,
  isLoadingFees,
}: PurchaseTotalsProps) {
  const colors = useColors();
  const profit = totals?.profit ?? null;
  const tone = getProfitTone(profit);
  const missingProfitText = isLoadingFees
    ? 'Checking fees…'
    : 'No profit figure yet';

  return (
    <Row style={[styles.bar, {backgroundColor: colors[`${tone}Tint`]}]}>
      <Icon
        name={tone === 'danger' ? 'trending-down' : 'trending-up'}
        size={18}
        color={tone}
      />
      <AppText variant="caption" color={tone} style={styles.cost}>
        {totals
          ? `${formatMoney(totals.cost, currency)} cost`
          : 'Enter the quantity and cost'}
      </AppText>
      {totals && (
        <AppText variant="captionStrong" color={tone}>
          {profit
            ? `${formatMoney(profit, currency)} projected profit`
            : missingProfitText}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexWrap: 'wrap',
    paddingHorizontal: spacing.gap,
    paddingVertical: 10,
    borderRadius: radius.input,
  },
  cost: {flexGrow: 1},
});
