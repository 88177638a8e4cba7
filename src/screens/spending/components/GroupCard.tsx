import {StyleSheet} from 'react-native';

import {MissingProfitCaption} from '../../../components/purchase/MissingProfitCaption';
import {getProfitTone} from '../../../components/purchase/profitTone';
import {AppText} from '../../../components/ui/AppText';
import {Card} from '../../../components/ui/Card';
import {LabeledFigure} from '../../../components/ui/LabeledFigure';
import {PercentBar} from '../../../components/ui/PercentBar';
import {Row} from '../../../components/ui/Row';
import type {
  SpendingGroup,
  SpendingReport,
} from '../../../models/buyLists/spending';
import {formatMoney} from '../../../models/pricing/money';
import {calculatePercent} from '../../../models/pricing/profit';
import {spacing} from '../../../theme/layout';
import {formatCount, formatPercent} from '../../../utils/number';
import {joinDetails} from '../../../utils/text';
import {BAR_COLORS} from './MonthBars';

interface GroupCardProps {
  group: SpendingGroup;
  report: SpendingReport;
}

/** The totals of a month or a supplier, with its share of the year's cost. */
export function GroupCard({group: {name, totals}, report}: GroupCardProps) {
  const sharePercent = calculatePercent(totals.cost, report.totals.cost);
  return (
    <Card accessible role="listitem" style={styles.card}>
      <Row gap={spacing.gap}>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {name || 'No supplier'}
        </AppText>
        <AppText variant="bodyStrong">
          {formatMoney(totals.cost, report.currency)}
        </AppText>
      </Row>
      <PercentBar
        color={BAR_COLORS.cost}
        percent={sharePercent?.toNumber() ?? 0}
      />
      <Row style={styles.details}>
        <AppText variant="caption" color="textMuted">
          {joinDetails([
            formatCount(totals.unitCount, 'unit'),
            sharePercent && `${formatPercent(sharePercent)} of cost`,
          ])}
        </AppText>
        <LabeledFigure
          label="Profit"
          value={formatMoney(totals.profit, report.currency)}
          color={getProfitTone(totals.profit)}
        />
      </Row>
      <MissingProfitCaption itemCount={totals.missingProfitCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.small},
  name: {flex: 1},
  details: {flexWrap: 'wrap', justifyContent: 'space-between'},
});
