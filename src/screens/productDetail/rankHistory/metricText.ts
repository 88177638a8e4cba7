import type {HistoryMetric} from './historyDays';

export const METRIC_TEXT = {
  rank: {
    title: '90-day rank',
    minLabel: 'Min (best)',
    maxLabel: 'Max (worst)',
    emptyTitle: 'No rank history yet',
    emptyText:
      "Amazon hasn't ranked this product lately. We check every day and will chart it once it has a rank.",
  },
  price: {
    title: '90-day price',
    minLabel: 'Lowest',
    maxLabel: 'Highest',
    emptyTitle: 'No price history yet',
    emptyText:
      'We record the price on each day that this product has both a rank and a buy box.',
  },
} satisfies Record<HistoryMetric, Record<string, string>>;
