import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {StyleSheet} from 'react-native';

import {ChartPlaceholder} from '../../../components/chart/Chart';
import {ChartLegend} from '../../../components/chart/ChartLegend';
import {AppText} from '../../../components/ui/AppText';
import {BadgeButton} from '../../../components/ui/Badge';
import {Card} from '../../../components/ui/Card';
import {Notice} from '../../../components/ui/feedback/Notice';
import {Row} from '../../../components/ui/Row';
import {useCatalog} from '../../../hooks/products/useCatalog';
import {useOpenLink} from '../../../hooks/useOpenLink';
import {buildHistoryUrls} from '../../../models/product/history';
import {spacing} from '../../../theme/layout';
import type {Product, RankHistory} from '../../../types/api';
import {HistoryChart, METRIC_COLORS} from './HistoryChart';

/** A line needs two points. */
const MIN_CHART_DAYS = 2;

const LEGEND_ENTRIES = [
  {label: 'Rank', color: METRIC_COLORS.rank},
  {label: 'Price', color: METRIC_COLORS.price},
];

/** The rank and price of the last 90 days, with links to longer histories. */
export function HistoryCard({product}: {product: Product}) {
  const openLink = useOpenLink();
  const queries = useCatalog();
  const historyQuery = useQuery(queries.getRankHistoryQuery(product.asin));
  const hasChart = (historyQuery.data?.dayCount ?? 0) >= MIN_CHART_DAYS;
  const {keepaUrl, camelUrl} = buildHistoryUrls(product);

  return (
    <Card style={styles.card}>
      <Row style={styles.spread}>
        <AppText role="heading" variant="bodyStrong">
          Last 90 days
        </AppText>
        {hasChart && <ChartLegend entries={LEGEND_ENTRIES} />}
      </Row>
      <HistoryBody query={historyQuery} />
      <Row style={styles.spread}>
        <AppText variant="caption" color="textMuted">
          Longer history
        </AppText>
        <Row gap={6}>
          <BadgeButton
            label="Keepa"
            icon="open-outline"
            onPress={() => openLink(keepaUrl)}
          />
          <BadgeButton
            label="CamelCamelCamel"
            icon="open-outline"
            onPress={() => openLink(camelUrl)}
          />
        </Row>
      </Row>
    </Card>
  );
}

function HistoryBody({query}: {query: UseQueryResult<RankHistory>}) {
  const {data: history, isError, refetch} = query;

  if (history) {
    return history.dayCount < MIN_CHART_DAYS ? (
      <Notice
        tone="neutral"
        icon="analytics-outline"
        text="No history yet. We add a point each day that it has a rank."
      />
    ) : (
      <HistoryChart history={history} />
    );
  }
  return isError ? (
    <Notice
      tone="neutral"
      icon="cloud-offline-outline"
      text="Couldn't load the history."
      action={{label: 'Reload', onPress: refetch}}
    />
  ) : (
    <ChartPlaceholder />
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.tightGap},
  spread: {flexWrap: 'wrap', justifyContent: 'space-between'},
});
