import {StyleSheet, View} from 'react-native';
import Animated, {FadeInUp} from 'react-native-reanimated';

import {Card} from '../../../components/ui/Card';
import {useCurrentScanResult} from '../../../hooks/products/useCurrentScanResult';
import type {Scan} from '../../../models/scans/scan';
import {spacing, TRANSITION_DURATION_MS} from '../../../theme/layout';
import {CardPurchase, type CardPurchaseProps} from './CardPurchase';
import {CodeSummary} from './CodeSummary';
import {ListingSummary} from './ListingSummary';

const SLIDE_IN = FadeInUp.duration(TRANSITION_DURATION_MS);

interface ScanCardProps extends Omit<CardPurchaseProps, 'result'> {
  scan: Scan;
  onLinkSeller: () => void;
}

/** The result of a continuous scan, with the fields that add it to a buy list. */
export function ScanCard({
  scan,
  onLinkSeller,
  ...purchaseProps
}: ScanCardProps) {
  const result = useCurrentScanResult(scan);
  return (
    <Animated.View entering={SLIDE_IN}>
      <Card testID="scan-card" style={styles.card}>
        {result.verdict ? (
          <ListingSummary
            scan={scan}
            verdict={result.verdict}
            onLinkSeller={onLinkSeller}
          />
        ) : (
          <CodeSummary scan={scan} />
        )}
        <View style={styles.purchase}>
          <CardPurchase result={result} {...purchaseProps} />
        </View>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0, overflow: 'hidden'},
  purchase: {gap: spacing.small, padding: spacing.card, paddingTop: 0},
});
