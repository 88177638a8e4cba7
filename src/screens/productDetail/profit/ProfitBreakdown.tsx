import Big from 'big.js';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {ScrollTarget} from '../../../components/forms/FormScrollView';
import {
  getProfitBasis,
  markApproximation,
} from '../../../components/product/costText';
import {AppText} from '../../../components/ui/AppText';
import {Divider} from '../../../components/ui/Divider';
import {Icon} from '../../../components/ui/Icon';
import {LabeledFigure} from '../../../components/ui/LabeledFigure';
import {Row} from '../../../components/ui/Row';
import {Touchable} from '../../../components/ui/Touchable';
import {formatMoney} from '../../../models/pricing/money';
import type {Verdict} from '../../../models/verdict/verdict';
import {size, spacing} from '../../../theme/layout';
import {formatNumber} from '../../../utils/number';
import {formatBreakEvenPrice, listDeductions} from './breakdownLines';

interface ProfitBreakdownProps {
  verdict: Verdict;
  quantity: number;
}

/** The card's last line, which expands into every amount behind the profit. */
export function ProfitBreakdown({verdict, quantity}: ProfitBreakdownProps) {
  const {fees, totalUnitCosts} = verdict.evaluation;
  const {currency} = verdict.listing.product;
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}>
        <Row gap={spacing.tightGap} style={styles.totals}>
          <LabeledFigure
            label="Fees"
            value={markApproximation(
              formatMoney(fees?.total ?? null, currency),
              fees?.isExact,
            )}
          />
          <LabeledFigure
            label="Your costs"
            value={formatMoney(totalUnitCosts, currency)}
          />
        </Row>
        <AppText variant="captionStrong" color="accent">
          Breakdown
        </AppText>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={14}
          color="accent"
        />
      </Touchable>
      {isExpanded && (
        <ScrollTarget>
          <AmountLines verdict={verdict} quantity={quantity} />
        </ScrollTarget>
      )}
    </>
  );
}

function AmountLines({verdict, quantity}: ProfitBreakdownProps) {
  const {sellPrice, profit, costAdjustment} = verdict.evaluation;
  const {currency} = verdict.listing.product;
  return (
    <View style={styles.lines}>
      <Divider />
      <AmountLine label="Sell price" value={formatMoney(sellPrice, currency)} />
      {listDeductions(verdict).map(({label, amount}) => (
        <AmountLine
          key={label}
          label={label}
          value={formatMoney(
            amount === null ? null : new Big(amount).neg(),
            currency,
          )}
        />
      ))}
      <Divider />
      <AmountLine
        label={`Profit ${getProfitBasis(costAdjustment)}`}
        value={formatMoney(profit?.profitPerUnit ?? null, currency)}
        isTotal
      />
      {profit && quantity > 1 && (
        <AmountLine
          label={`Profit for ${formatNumber(quantity)}`}
          value={formatMoney(profit.profitPerUnit.times(quantity), currency)}
        />
      )}
      <AmountLine
        label="Break-even price"
        value={formatBreakEvenPrice(verdict)}
      />
    </View>
  );
}

interface AmountLineProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

function AmountLine({label, value, isTotal}: AmountLineProps) {
  return (
    <Row accessible>
      <AppText
        variant={isTotal ? 'bodyStrong' : 'caption'}
        color={isTotal ? 'text' : 'textMuted'}
        style={styles.label}>
        {label}
      </AppText>
      <AppText
        variant={isTotal ? 'bodyStrong' : 'captionStrong'}
        style={styles.amount}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Negative margins give a full touch target the height of one line of text.
  toggle: {
    minHeight: size.touchTarget,
    paddingVertical: spacing.gap,
    marginVertical: -spacing.gap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  totals: {flex: 1, flexWrap: 'wrap', rowGap: 0, marginRight: spacing.small},
  lines: {gap: spacing.small, paddingBottom: 2},
  label: {flex: 1},
  amount: {fontVariant: ['tabular-nums']},
});
