import type Big from 'big.js';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/ui/AppText';
import {CardRow} from '../../../components/ui/GroupedCard';
import {PercentBar} from '../../../components/ui/PercentBar';
import {Row} from '../../../components/ui/Row';
import {formatMoney} from '../../../models/pricing/money';
import type {ColorName} from '../../../theme/colors';
import {spacing} from '../../../theme/layout';
import type {Currency} from '../../../types/api';

interface ComparisonRowProps {
  title: string;
  amount: Big;
  /** The highest amount of all rows, whose bar is full. */
  maxAmount: Big;
  currency: Currency;
  amountColor?: ColorName;
  caption: string;
}

/** A row that compares its amount with the other rows' by a bar. A loss has an empty bar. */
export function ComparisonRow({
  title,
  amount,
  maxAmount,
  currency,
  amountColor,
  caption,
}: ComparisonRowProps) {
  const percent = amount.gt(0)
    ? amount.div(maxAmount).times(100).toNumber()
    : 0;
  return (
    <CardRow accessible role="listitem" style={styles.row}>
      <Row gap={spacing.gap}>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="bodyStrong" color={amountColor}>
          {formatMoney(amount, currency)}
        </AppText>
      </Row>
      <PercentBar color="accentOutline" percent={percent} />
      <AppText variant="footnote" color="textMuted">
        {caption}
      </AppText>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  row: {gap: 6},
  title: {flex: 1},
});
