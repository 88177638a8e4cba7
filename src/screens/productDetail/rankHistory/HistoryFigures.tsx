import {StyleSheet, View} from 'react-native';

import {Chart, ChartPlaceholder} from '../../../components/chart/Chart';
import {AppText} from '../../../components/ui/AppText';
import {Card} from '../../../components/ui/Card';
import {Placeholder} from '../../../components/ui/feedback/Placeholder';
import {Metric, MetricRow} from '../../../components/ui/Metric';
import {Row} from '../../../components/ui/Row';
import type {
  HistoryMetric,
  HistorySeries,
} from '../../../models/product/historySeries';
import {typography} from '../../../theme/typography';
import {HistoryPlot} from './HistoryPlot';
import {METRIC_TEXT} from './metricText';

interface HistoryFiguresProps {
  metric: HistoryMetric;
  /** Undefined while loading. Otherwise it has at least one point. */
  series: HistorySeries | undefined;
}

export function HistoryFigures({metric, series}: HistoryFiguresProps) {
  const {chartLabel, minLabel, maxLabel} = METRIC_TEXT[metric];
  return (
    <>
      <View accessible>
        <AppText variant="label" color="textMuted">
          Average
        </AppText>
        <Row style={styles.average}>
          {series ? (
            <AppText variant="display">{series.averageText}</AppText>
          ) : (
            <Placeholder width={140} height={30} />
          )}
          {series?.isLimited && (
            <AppText
              variant="footnote"
              color="textMuted"
              align="right"
              style={styles.hint}>
              We add a point daily
            </AppText>
          )}
        </Row>
      </View>
      {series ? (
        <Chart
          key={metric}
          label={chartLabel}
          points={series.points}
          values={series.points.map(point => point.value)}
          tickPrefix={series.tickPrefix}
          isInverted={metric === 'rank'}
          xLabels={series.dayLabels}
          renderPlot={plot => <HistoryPlot plot={plot} />}
        />
      ) : (
        <ChartPlaceholder />
      )}
      <Card isInset>
        <MetricRow>
          <Metric label={minLabel} value={series?.minText} />
          <Metric label={maxLabel} value={series?.maxText} />
          <Metric
            label="Days of data"
            value={series?.points.length.toString()}
          />
        </MetricRow>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  average: {minHeight: typography.display.lineHeight},
  hint: {flex: 1},
});
