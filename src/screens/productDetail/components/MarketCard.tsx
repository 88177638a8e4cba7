import {useQuery} from '@tanstack/react-query';

import {Card} from '../../../components/Card';
import {ProductMetrics} from '../../../components/ProductMetrics';
import {useCatalog} from '../../../hooks/useCatalog';
import {MIN_HISTORY_DAYS} from '../../../models/marketSignals';
import {formatRank} from '../../../models/number';
import type {Product, ProductDetail} from '../../../types/api';

interface MarketCardProps {
  product: Product;
  detail: ProductDetail | undefined;
  isLoadingDetail: boolean;
}

export function MarketCard(props: MarketCardProps) {
  const {queries} = useCatalog();
  const {data: history} = useQuery(
    queries.getRankHistoryQuery(props.product.asin),
  );
  const averageCaption =
    history && history.dayCount >= MIN_HISTORY_DAYS
      ? `${history.spanDays}-day ${formatRank(history.averageRank)}`
      : undefined;

  return (
    <Card>
      <ProductMetrics rankCaption={averageCaption} {...props} />
    </Card>
  );
}
