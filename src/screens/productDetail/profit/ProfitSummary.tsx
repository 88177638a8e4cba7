import {StyleSheet, View} from 'react-native';

import {getProfitBasis} from '../../../components/product/costText';
import {
  formatRoi,
  formatVerdictAmount,
} from '../../../components/product/verdictText';
import {AppText} from '../../../components/ui/AppText';
import {Placeholder} from '../../../components/ui/feedback/Placeholder';
import {Icon} from '../../../components/ui/Icon';
import {Row} from '../../../components/ui/Row';
import {useFontScale, useIsLargeText} from '../../../hooks/useFontScale';
import {isLoadingFigures, type Verdict} from '../../../models/verdict/verdict';
import {spacing} from '../../../theme/layout';
import {typography} from '../../../theme/typography';
import {formatPercent} from '../../../utils/number';
import {describeMissingFigure, getThresholdStatus} from './profitText';

const FIGURE_HEIGHT = typography.verdict.lineHeight;
const MAX_FULL_SIZE_AMOUNT_LENGTH = 7;
/** The width at which the caption still fits on two lines, by profit basis. */
const MIN_CAPTION_WIDTHS = {each: 36, 'per pack': 56};

/** The top of the profit card. Its height is the same in every state, so that the fields stay in position. */
export function ProfitSummary({verdict}: {verdict: Verdict}) {
  // In large text, the status needs the card's full width.
  const isLargeText = useIsLargeText();
  const marginPercent = verdict.evaluation.profit?.marginPercent ?? null;

  return (
    <View>
      {isLargeText && <ThresholdStatus verdict={verdict} />}
      <Row gap={spacing.gap} align="flex-end">
        <View style={styles.main}>
          {!isLargeText && <ThresholdStatus verdict={verdict} />}
          <ProfitFigure verdict={verdict} />
        </View>
        <Ratio label="ROI" value={formatRoi(verdict)} />
        <Ratio label="Margin" value={formatPercent(marginPercent)} />
      </Row>
    </View>
  );
}

function ThresholdStatus({verdict}: {verdict: Verdict}) {
  const {tone, icon, text} = getThresholdStatus(verdict);
  return (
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
  );
}

function ProfitFigure({verdict}: {verdict: Verdict}) {
  const {profit, fees, costAdjustment} = verdict.evaluation;
  const basis = getProfitBasis(costAdjustment);
  const captionMinWidth = MIN_CAPTION_WIDTHS[basis] * useFontScale();

  if (fees === null && isLoadingFigures(verdict)) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label="Checking price and fees"
        style={styles.figure}>
        <Placeholder width={120} height={24} />
      </View>
    );
  }
  if (profit === null) {
    return (
      <View style={styles.figure}>
        <AppText variant="title" isFitted>
          {describeMissingFigure(verdict)}
        </AppText>
      </View>
    );
  }
  const isLoss = profit.profitPerUnit.lt(0);
  const amountText = formatVerdictAmount(profit.profitPerUnit.abs(), verdict);
  return (
    <Row accessible gap={spacing.tiny} align="flex-end" style={styles.figure}>
      <AppText
        variant="verdict"
        color={isLoss ? 'danger' : getThresholdStatus(verdict).tone}
        isFitted
        style={[
          styles.shrink,
          amountText.length > MAX_FULL_SIZE_AMOUNT_LENGTH && styles.longAmount,
        ]}>
        {amountText}
      </AppText>
      <AppText
        variant="caption"
        color="textMuted"
        style={[styles.caption, {minWidth: captionMinWidth}]}>
        {`${isLoss ? 'loss' : 'profit'} ${basis}`}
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
  longAmount: {fontSize: 24},
  // Beside a long amount, the caption wraps within the amount's height.
  caption: {flex: 1, lineHeight: 13, paddingBottom: 5},
  figure: {height: FIGURE_HEIGHT, justifyContent: 'center'},
  ratio: {minWidth: 40, alignItems: 'flex-end', paddingBottom: 2},
});
