import {StyleSheet, View} from 'react-native';

import {Chart} from '../../../components/chart/Chart';
import {AppText} from '../../../components/ui/AppText';
import {Card} from '../../../components/ui/Card';
import {Row} from '../../../components/ui/Row';
import {useColors} from '../../../context/appearance.context';
import type {
  SpendingGroup,
  SpendingReport,
} from '../../../models/buyLists/spending';
import {CURRENCY_SYMBOLS, formatMoney} from '../../../models/pricing/money';
import type {ColorName} from '../../../theme/colors';
import {spacing} from '../../../theme/layout';
import type {Currency} from '../../../types/api';
import {joinDetails} from '../../../utils/text';
import {BAR_COLORS, MonthBars, type MonthPoint} from './MonthBars';

const SHORT_MONTH_LENGTH = 3;

export function MonthChart({report}: {report: SpendingReport}) {
  const {months, currency} = report;
  const points = months.map<MonthPoint>((month, index) => ({
    position: (index + 0.5) / months.length,
    text: describeMonth(month, currency),
    cost: month.totals.cost.toNumber(),
    profit: month.totals.profit?.toNumber() ?? 0,
  }));
  const hasLoss = points.some(point => point.profit < 0);

  return (
    <Card style={styles.card}>
      <Row gap={spacing.gutter}>
        <LegendEntry label="Cost" color={BAR_COLORS.cost} />
        <LegendEntry label="Projected profit" color={BAR_COLORS.profit} />
        {hasLoss && <LegendEntry label="Loss" color={BAR_COLORS.loss} />}
      </Row>
      <Chart
        label="Cost and projected profit by month"
        points={points}
        values={[0, ...points.flatMap(point => [point.cost, point.profit])]}
        tickPrefix={CURRENCY_SYMBOLS[currency]}
        xLabels={months.map(month => month.name.charAt(0))}
        hasColumns
        renderPlot={plot => <MonthBars plot={plot} />}
      />
    </Card>
  );
}

function LegendEntry({label, color}: {label: string; color: ColorName}) {
  const colors = useColors();
  return (
    <Row gap={6}>
      <View style={[styles.swatch, {backgroundColor: colors[color]}]} />
      <AppText variant="footnoteStrong" color="textMuted">
        {label}
      </AppText>
    </Row>
  );
}

function describeMonth(
  {name, totals}: SpendingGroup,
  currency: Currency,
): string {
  const shortName = name.slice(0, SHORT_MONTH_LENGTH);
  if (totals.itemCount === 0) {
    return joinDetails([shortName, 'No purchases']);
  }
  return joinDetails([
    shortName,
    `Cost ${formatMoney(totals.cost, currency)}`,
    `Profit ${formatMoney(totals.profit, currency)}`,
  ]);
}

const styles = StyleSheet.create({
  card: {gap: spacing.gutter},
  swatch: {width: 10, height: 10, borderRadius: 3},
});
