import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/ui/AppText';
import {Placeholder} from '../../../components/ui/feedback/Placeholder';
import {Icon} from '../../../components/ui/Icon';
import {Row} from '../../../components/ui/Row';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {formatMoney} from '../../../models/pricing/money';
import {spacing} from '../../../theme/layout';
import {typography} from '../../../theme/typography';
import {formatPercent} from '../../../utils/number';
import {
  describeFailure,
  describeMissingFigure,
  formatRoi,
  getFigureCaption,
  getHeadline,
  isMaxPriceFeatured,
} from './profitText';
import type {ProfitCalculator} from './useProfitForm';

const MAX_FULL_SIZE_LENGTH = 7;

export function ProfitSummary({calculator}: {calculator: ProfitCalculator}) {
  const {profit, failedThresholds} = calculator.evaluation;
  const {tone, icon, text} = getHeadline(calculator);
  useAnnouncement(profit ? text : undefined);

  return (
    <View style={styles.summary}>
      <Row gap={6}>
        <Icon name={icon} size={17} color={tone} />
        <AppText variant="bodyStrong" color={tone}>
          {text}
        </AppText>
      </Row>
      <Row align="flex-end">
        <View accessible style={styles.mainFigure}>
          <MainFigure calculator={calculator} />
          <AppText variant="caption" color="textMuted">
            {getFigureCaption(calculator)}
          </AppText>
        </View>
        <Row gap={spacing.gutter}>
          <Ratio label="ROI" value={formatRoi(calculator)} />
          <Ratio
            label="Margin"
            value={formatPercent(profit?.marginPercent ?? null)}
          />
        </Row>
      </Row>
      {failedThresholds.map(threshold => (
        <AppText
          key={threshold}
          variant="caption"
          color={tone}
          style={styles.failure}>
          {describeFailure(threshold, calculator)}
        </AppText>
      ))}
    </View>
  );
}

function MainFigure({calculator}: {calculator: ProfitCalculator}) {
  const {profit, maxShelfPrice} = calculator.evaluation;
  const figure = isMaxPriceFeatured(calculator)
    ? maxShelfPrice
    : profit?.profitPerUnit;

  if (calculator.isLoading) {
    return <Placeholder width={120} height={typography.display.lineHeight} />;
  }
  if (!figure) {
    return (
      <AppText variant="title" style={styles.missingFigure}>
        {describeMissingFigure(calculator).text}
      </AppText>
    );
  }
  const text = formatMoney(figure, calculator.product.currency);
  return (
    <AppText
      variant="display"
      color={figure.lt(0) ? 'danger' : getHeadline(calculator).tone}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={text.length > MAX_FULL_SIZE_LENGTH && styles.longFigure}>
      {text}
    </AppText>
  );
}

function Ratio({label, value}: {label: string; value: string}) {
  return (
    <View accessible aria-label={`${label} ${value}`} style={styles.ratio}>
      <AppText variant="title">{value}</AppText>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: 2},
  mainFigure: {flex: 1},
  longFigure: {fontSize: 26},
  missingFigure: {lineHeight: typography.display.lineHeight},
  ratio: {alignItems: 'flex-end'},
  failure: {fontWeight: '600'},
});
