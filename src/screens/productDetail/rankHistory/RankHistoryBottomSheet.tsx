import {useQuery} from '@tanstack/react-query';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {BottomSheet} from '../../../components/bottomSheet/BottomSheet';
import {ChipGroup} from '../../../components/forms/ChipGroup';
import {ErrorState} from '../../../components/sync/ErrorState';
import {OfflineNotice} from '../../../components/sync/OfflineNotice';
import {Badge} from '../../../components/ui/Badge';
import {EmptyState} from '../../../components/ui/feedback/EmptyState';
import {Row} from '../../../components/ui/Row';
import {useCatalog} from '../../../hooks/useCatalog';
import {
  buildHistorySeries,
  type HistoryMetric,
  type HistorySeries,
} from '../../../models/product/historySeries';
import {spacing} from '../../../theme/layout';
import type {Product} from '../../../types/api';
import {formatCount} from '../../../utils/number';
import {HistoryFigures} from './HistoryFigures';
import {METRIC_TEXT} from './metricText';

/** The height of `HistoryFigures`, which the empty and error states match. */
const BODY_MIN_HEIGHT = 339;

const METRIC_OPTIONS = [
  {value: 'rank', label: 'Rank'},
  {value: 'price', label: 'Price'},
] as const;

export function RankHistoryBottomSheet({product}: {product: Product}) {
  const queries = useCatalog();
  const {
    data: history,
    error,
    refetch,
  } = useQuery(queries.getRankHistoryQuery(product.asin));
  const [metric, setMetric] = useState<HistoryMetric>('rank');
  const series = useMemo(
    () => history && buildHistorySeries(history, metric),
    [history, metric],
  );

  return (
    <BottomSheet title="90-day rank" subtitle={describeMetric(metric, product)}>
      <Row style={styles.controls}>
        <ChipGroup
          label="Chart"
          options={METRIC_OPTIONS}
          value={metric}
          onChange={setMetric}
        />
        {series?.isLimited && (
          <Badge
            tone="warning"
            icon="time-outline"
            label={`Limited history (${formatCount(series.points.length, 'day')})`}
          />
        )}
      </Row>
      {series && <OfflineNotice detail="This may be out of date." />}
      <View style={styles.body}>
        <HistoryBody
          metric={metric}
          series={series}
          error={error}
          onRetry={() => {
            void refetch();
          }}
        />
      </View>
    </BottomSheet>
  );
}

interface HistoryBodyProps {
  metric: HistoryMetric;
  series: HistorySeries | undefined;
  error: Error | null;
  onRetry: () => void;
}

function HistoryBody({metric, series, error, onRetry}: HistoryBodyProps) {
  if (error && !series) {
    return (
      <ErrorState
        title="Couldn't load the history"
        error={error}
        onRetry={onRetry}
      />
    );
  }
  if (series?.points.length === 0) {
    const {emptyTitle, emptyText} = METRIC_TEXT[metric];
    return (
      <EmptyState
        icon="analytics-outline"
        title={emptyTitle}
        text={emptyText}
      />
    );
  }
  return <HistoryFigures metric={metric} series={series} />;
}

function describeMetric(metric: HistoryMetric, {category}: Product): string {
  return metric === 'rank'
    ? `${category ?? 'Sales rank'} · best rank on top`
    : 'Buy box price · new condition';
}

const styles = StyleSheet.create({
  controls: {flexWrap: 'wrap', justifyContent: 'space-between'},
  body: {minHeight: BODY_MIN_HEIGHT, gap: spacing.gap},
});
