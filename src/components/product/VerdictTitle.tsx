import {StyleSheet, View} from 'react-native';

import {
  getRecommendedMaxPrice,
  isUnsellable,
  type Verdict,
} from '../../models/verdict/verdict';
import {joinDetails} from '../../utils/text';
import {AppText} from '../ui/AppText';
import {Icon} from '../ui/Icon';
import {Row} from '../ui/Row';
import {getProfitBasis} from './costText';
import {
  formatRoi,
  formatVerdictAmount,
  getMaxPriceLabel,
  getVerdictAppearance,
} from './verdictText';

interface VerdictTitleProps {
  verdict: Verdict;
  /** Shows the profit in place of "Pay up to" once a cost is known. */
  isProfitPreferred?: boolean;
}

/** The verdict's word and its main figure, in one row, for use on its gradient. */
export function VerdictTitle({verdict, isProfitPreferred}: VerdictTitleProps) {
  const {label, icon} = getVerdictAppearance(verdict);
  const figure =
    (isProfitPreferred && getProfitFigure(verdict)) ||
    getMaxPriceFigure(verdict);

  return (
    <Row gap={6} style={styles.row}>
      <Icon name={icon} size={30} color="text" />
      <AppText variant="verdict" role="heading" testID="verdict" isFitted>
        {label}
      </AppText>
      {figure && (
        <View
          accessible
          aria-label={`${figure.label} ${formatVerdictAmount(figure.amount, verdict)}`}
          style={styles.figure}>
          <AppText variant="label" isFitted>
            {figure.label}
          </AppText>
          <AppText variant="headline" isFitted style={styles.amount}>
            {formatVerdictAmount(figure.amount, verdict)}
          </AppText>
        </View>
      )}
    </Row>
  );
}

function getProfitFigure(verdict: Verdict) {
  const {profit, costAdjustment} = verdict.evaluation;
  if (profit === null || isUnsellable(verdict)) {
    return null;
  }
  const roiText = profit.roiPercent && `${formatRoi(verdict)} ROI`;
  return {
    label: joinDetails([roiText, `Profit ${getProfitBasis(costAdjustment)}`]),
    amount: profit.profitPerUnit,
  };
}

function getMaxPriceFigure(verdict: Verdict) {
  const amount = getRecommendedMaxPrice(verdict);
  return amount && {label: getMaxPriceLabel(verdict), amount};
}

const styles = StyleSheet.create({
  row: {flexGrow: 1, flexShrink: 1, minHeight: 44},
  figure: {flex: 1, alignItems: 'flex-end'},
  amount: {fontWeight: '900', lineHeight: 28},
});
