import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/ui/AppText';
import {Placeholder} from '../../../components/ui/feedback/Placeholder';
import {Icon} from '../../../components/ui/Icon';
import {Row} from '../../../components/ui/Row';
import {formatMoney} from '../../../models/pricing/money';
import {isLoadingFigures, type Verdict} from '../../../models/verdict/verdict';
import {spacing} from '../../../theme/layout';
import {typography} from '../../../theme/typography';
import {formatPercent} from '../../../utils/number';
import {
  describeMissingFigure,
  formatRoi,
  getThresholdStatus,
  markApproximation,
} from './profitText';

const FIGURE_HEIGHT = typography.verdict.lineHeight;

/** The top of the profit card. Its height is the same in every state, so that the fields stay in position. */
export function ProfitSummary({verdict}: {verdict: Verdict}) {
  const {tone, icon, text} = getThresholdStatus(verdict);
  const marginPercent = verdict.evaluation.profit?.marginPercent ?? null;

  return (
    <Row gap={spacing.gap} align="flex-end">
      <View style={styles.main}>
        <Row gap={spacing.tiny}>
          <Icon name={icon} size={16} color={tone} />
          <AppText
            variant="captionStrong"
            color={tone}
            isFitted
            style={styles.shrink}>
            {text}
          </AppText>
        </Row>
        <ProfitFigure verdict={verdict} />
      </View>
      <Ratio label="ROI" value={formatRoi(verdict)} />
      <Ratio label="Margin" value={formatPercent(marginPercent)} />
    </Row>
  );
}

function ProfitFigure({verdict}: {verdict: Verdict}) {
  const {listing, evaluation} = verdict;
  const {profit, fees} = evaluation;

  if (fees === null && isLoadingFigures(verdict)) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label="Checking price and fees"
        style={styles.placeholder}>
        <Placeholder width={120} height={24} />
      </View>
    );
  }
  if (profit === null) {
    return (
      <AppText variant="title" isFitted style={styles.missingFigure}>
        {describeMissingFigure(verdict)}
      </AppText>
    );
  }
  const isLoss = profit.profitPerUnit.lt(0);
  const amountText = formatMoney(
    profit.profitPerUnit,
    listing.product.currency,
  );
  return (
    <Row accessible gap={5} align="flex-end">
      <AppText
        variant="verdict"
        color={isLoss ? 'danger' : getThresholdStatus(verdict).tone}
        isFitted
        style={styles.shrink}>
        {markApproximation(amountText, fees?.isExact)}
      </AppText>
      <AppText variant="caption" color="textMuted" style={styles.caption}>
        {isLoss ? 'loss each' : 'profit each'}
      </AppText>
    </Row>
  );
}

function Ratio({label, value}: {label: string; value: string}) {
  return (
    <View accessible aria-label={`${label} ${value}`} style={styles.ratio}>
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      <AppText variant="value">{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  main: {flex: 1},
  shrink: {flexShrink: 1},
  // Beside a long amount, the caption wraps within the amount's height.
  caption: {flex: 1, minWidth: 36, lineHeight: 14, paddingBottom: 5},
  placeholder: {height: FIGURE_HEIGHT, justifyContent: 'center'},
  missingFigure: {lineHeight: FIGURE_HEIGHT},
  ratio: {minWidth: 40, alignItems: 'flex-end', paddingBottom: 2},
});
