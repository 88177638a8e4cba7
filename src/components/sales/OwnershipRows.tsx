import {useAppSelector} from '../../store/hooks';
import {selectCurrency} from '../../store/profile.slice';
import {selectSalesOverview} from '../../store/sales/sales.selectors';
import type {BuyItem, ProductSales} from '../../types/api';
import {formatShortDate, isToday} from '../../utils/calendarDate';
import {joinDetails} from '../../utils/text';
import {ListRow} from '../ui/ListRow';
import {SummaryCard} from '../ui/SummaryRow';
import {
  describePurchase,
  describeSales,
  describeStock,
} from './ownedProductText';

interface OwnStockCardProps {
  sales: ProductSales;
  onPress: () => void;
}

/** The user's stock and recent sales of a product. */
export function OwnStockCard({sales, onPress}: OwnStockCardProps) {
  const currency = useAppSelector(selectCurrency);
  const stockTime = useAppSelector(
    state => selectSalesOverview(state)?.salesImport.inventoryImportedAt,
  );
  return (
    <SummaryCard
      icon="cube"
      title={stockTime ? `Yours: ${describeStock(sales)}` : 'Your sales'}
      subtitle={joinDetails([
        describeSales(sales, currency),
        stockTime &&
          !isToday(stockTime) &&
          `As of ${formatShortDate(stockTime)}`,
      ])}
      maxTitleLines={2}
      onPress={onPress}
    />
  );
}

interface OwnPurchasesRowProps {
  lastPurchase: BuyItem;
  onPress: () => void;
}

/** The user's last purchase of a product, as a row of a `GroupedCard`. */
export function OwnPurchasesRow({lastPurchase, onPress}: OwnPurchasesRowProps) {
  const currency = useAppSelector(selectCurrency);
  return (
    <ListRow
      icon="bag-handle-outline"
      title="Your purchases"
      subtitle={joinDetails([
        describePurchase(lastPurchase, currency),
        lastPurchase.supplier,
      ])}
      onPress={onPress}
    />
  );
}
