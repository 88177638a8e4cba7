import type Big from 'big.js';
import {clamp} from 'es-toolkit';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/ui/AppText';
import {CardRow} from '../../../components/ui/GroupedCard';
import {PercentBar} from '../../../components/ui/PercentBar';
import {Row} from '../../../components/ui/Row';
import type {ColorName} from '../../../theme/colors';
import {spacing} from '../../../theme/layout';

interface ShareRowProps {
  title: string;
  amount: string;
  amountColor?: ColorName;
  barPercent: Big | null;
  caption: string;
}

/** A row that compares its amount with the other rows' by a bar. */
export function ShareRow({
  title,
  amount,
  amountColor,
  barPercent,
  caption,
}: ShareRowProps) {
  return (
    <CardRow accessible role="listitem" style={styles.row}>
      <Row gap={spacing.gap}>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="bodyStrong" color={amountColor}>
          {amount}
        </AppText>
      </Row>
      <PercentBar
        color="accentOutline"
        percent={clamp(barPercent?.toNumber() ?? 0, 0, 100)}
      />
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
