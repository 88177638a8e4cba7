import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {BottomSheet} from '../../../components/bottomSheet/BottomSheet';
import {SegmentedControl} from '../../../components/forms/SegmentedControl';
import {ErrorState} from '../../../components/sync/ErrorState';
import {OfflineNotice} from '../../../components/sync/OfflineNotice';
import {useCatalog} from '../../../hooks/products/useCatalog';
import {spacing} from '../../../theme/layout';
import type {Product} from '../../../types/api';
import type {HistoryMetric} from './historyDays';
import {HistoryFigures} from './HistoryFigures';
import {METRIC_TEXT} from './metricText';

/** The height of `HistoryFigures`, which the empty and error states match. */
const BODY_MIN_HEIGHT = 301;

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

  return (
    <BottomSheet
      title={METRIC_TEXT[metric].title}
      subtitle={describeMetric(metric, product)}>
      <SegmentedControl
        label="Chart"
        options={METRIC_OPTIONS}
        value={metric}
        onChange={setMetric}
      />
      {history && <OfflineNotice detail="This may be out of date." />}
      <View style={styles.body}>
        {error && !history ? (
          <ErrorState
            title="Couldn't load the history"
            error={error}
            onRetry={refetch}
          />
        ) : (
          <HistoryFigures metric={metric} history={history} />
        )}
      </View>
    </BottomSheet>
  );
}

function describeMetric(metric: HistoryMetric, {category}: Product): string {
  return metric === 'rank'
    ? `${category ?? 'Sales rank'} · best rank on top`
    : 'Buy box price · new condition';
}

const styles = StyleSheet.create({
  body: {minHeight: BODY_MIN_HEIGHT, gap: spacing.gap},
});
