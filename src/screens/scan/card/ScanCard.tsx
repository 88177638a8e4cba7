import {StyleSheet, View} from 'react-native';
import Animated, {
  FadeInUp,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import {Card} from '../../../components/ui/Card';
import {useCurrentScanResult} from '../../../hooks/products/useCurrentScanResult';
import type {Scan} from '../../../models/scans/scan';
import {spacing, TRANSITION_DURATION_MS} from '../../../theme/layout';
import {CardPurchase, type CardPurchaseProps} from './CardPurchase';
import {CodeSummary} from './CodeSummary';
import {ListingSummary} from './ListingSummary';
import {SummaryScrollView} from './SummaryScrollView';

const SLIDE_IN = FadeInUp.duration(TRANSITION_DURATION_MS);

interface ScanCardProps extends Omit<CardPurchaseProps, 'result'> {
  scan: Scan;
  /** Above this height the summary scrolls, so that the fields stay visible. */
  maxHeight: SharedValue<number>;
  onLinkSeller: () => void;
}

/** The result of a continuous scan, with the fields that add it to a buy list. */
export function ScanCard({
  scan,
  maxHeight,
  onLinkSeller,
  ...purchaseProps
}: ScanCardProps) {
  const result = useCurrentScanResult(scan);
  const heightStyle = useAnimatedStyle(() => ({maxHeight: maxHeight.get()}));
  return (
    <Animated.View entering={SLIDE_IN} style={heightStyle}>
      <Card testID="scan-card" style={styles.card}>
        <SummaryScrollView>
          {result.verdict ? (
            <ListingSummary
              scan={scan}
              verdict={result.verdict}
              onLinkSeller={onLinkSeller}
            />
          ) : (
            <CodeSummary scan={scan} />
          )}
        </SummaryScrollView>
        <View style={styles.purchase}>
          <CardPurchase result={result} {...purchaseProps} />
        </View>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {flexShrink: 1, padding: 0, overflow: 'hidden'},
  purchase: {
    gap: 6,
    paddingHorizontal: spacing.card,
    paddingTop: spacing.small,
    paddingBottom: spacing.gap,
  },
});
