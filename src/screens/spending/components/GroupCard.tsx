import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {LabeledFigure} from '../../../components/LabeledFigure';
import {MissingProfitCaption} from '../../../components/MissingProfitCaption';
import {PercentBar} from '../../../components/PercentBar';
import {getProfitTone} from '../../../components/profitTone';
import {Row} from '../../../components/Row';
import {formatMoney} from '../../../models/money';
import {formatCount, formatPercent} from '../../../models/number';
import {calculatePercent} from '../../../models/profit';
import type {SpendingGroup, SpendingReport} from '../../../models/spending';
import {joinDetails} from '../../../models/text';
import {spacing} from '../../../theme/layout';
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
          {name}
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
