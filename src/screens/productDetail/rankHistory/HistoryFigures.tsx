import {StyleSheet, View} from 'react-native';

import {ChartPlaceholder} from '../../../components/chart/Chart';
import {AppText} from '../../../components/ui/AppText';
import {Badge} from '../../../components/ui/Badge';
import {Card} from '../../../components/ui/Card';
import {EmptyState} from '../../../components/ui/feedback/EmptyState';
import {Placeholder} from '../../../components/ui/feedback/Placeholder';
import {Metric, MetricRow} from '../../../components/ui/Metric';
import {Row} from '../../../components/ui/Row';
import {formatMoney} from '../../../models/pricing/money';
import {MIN_HISTORY_DAYS} from '../../../models/product/history';
import {typography} from '../../../theme/typography';
import type {RankHistory} from '../../../types/api';
import {formatCount, formatRank} from '../../../utils/number';
import {HistoryChart} from './HistoryChart';
import type {HistoryMetric} from './historyDays';
import {METRIC_TEXT} from './metricText';

/** A longer maximum makes the three figures smaller, to fit a small phone's width. */
const MAX_FULL_SIZE_LENGTH = 8;

interface HistoryFiguresProps {
  metric: HistoryMetric;
  /** Undefined while loading. */
  history: RankHistory | undefined;
}

/** The average, chart, minimum, maximum and day count of one metric. */
export function HistoryFigures({metric, history}: HistoryFiguresProps) {
  const {minLabel, maxLabel, emptyTitle, emptyText} = METRIC_TEXT[metric];
  const statistics = history && formatStatistics(history, metric);
  const isCompact = statistics && statistics.max.length > MAX_FULL_SIZE_LENGTH;

  if (statistics?.dayCount === 0) {
    return (
      <EmptyState
        icon="analytics-outline"
        title={emptyTitle}
        text={emptyText}
      />
    );
  }
  return (
    <>
      <Row style={styles.summary}>
        <View accessible>
          <AppText variant="label" color="textMuted">
            Average
          </AppText>
          {statistics ? (
            <AppText variant="display">{statistics.average}</AppText>
          ) : (
            <Placeholder width={140} height={typography.display.lineHeight} />
          )}
        </View>
        {statistics && statistics.dayCount < MIN_HISTORY_DAYS && (
          <Badge
            tone="warning"
            icon="time-outline"
            label={`Limited history (${formatCount(statistics.dayCount, 'day')})`}
          />
        )}
      </Row>
      {history ? (
        <HistoryChart history={history} metric={metric} />
      ) : (
        <ChartPlaceholder />
      )}
      <Card isInset>
        <MetricRow>
          <Metric
            label={minLabel}
            value={statistics?.min}
            isCompact={isCompact}
          />
          <Metric
            label={maxLabel}
            value={statistics?.max}
            isCompact={isCompact}
          />
          <Metric
            label="Days of data"
            value={statistics?.dayCount.toString()}
            isCompact={isCompact}
          />
        </MetricRow>
      </Card>
    </>
  );
}

function formatStatistics(history: RankHistory, metric: HistoryMetric) {
  if (metric === 'rank') {
    return {
      dayCount: history.dayCount,
      average: formatRank(history.averageRank),
      min: formatRank(history.minRank),
      max: formatRank(history.maxRank),
    };
  }
  return {
    dayCount: history.priceDayCount,
    average: formatMoney(history.averagePrice, history.currency),
    min: formatMoney(history.minPrice, history.currency),
    max: formatMoney(history.maxPrice, history.currency),
  };
}

const styles = StyleSheet.create({
  summary: {flexWrap: 'wrap', justifyContent: 'space-between'},
});
