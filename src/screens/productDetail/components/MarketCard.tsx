import {useQuery} from '@tanstack/react-query';

import {
  type PriceDetail,
  ProductMetrics,
} from '../../../components/product/ProductMetrics';
import {Card} from '../../../components/ui/Card';
import {useCatalog} from '../../../hooks/useCatalog';
import {MIN_HISTORY_DAYS} from '../../../models/verdict/marketSignals';
import type {Product} from '../../../types/api';
import {formatRank} from '../../../utils/number';

interface MarketCardProps {
  product: Product;
  detail: PriceDetail | undefined;
  isLoadingDetail: boolean;
}

export function MarketCard(props: MarketCardProps) {
  const queries = useCatalog();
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
