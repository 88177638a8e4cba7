import {calculateTotals} from '../../models/buyLists/totals';
import {formatMoney} from '../../models/pricing/money';
import type {OwnedProduct} from '../../models/sales/ownedProduct';
import {RECENT_DAY_COUNT} from '../../models/sales/salesOverview';
import {useAppSelector} from '../../store/hooks';
import {selectCurrency} from '../../store/profile.slice';
import {selectListRecord} from '../../store/records.selectors';
import {selectIsStockKnown} from '../../store/sales/sales.selectors';
import type {BuyItem, ProductSales} from '../../types/api';
import {formatCount, formatNumber, toBigOrNull} from '../../utils/number';
import {joinDetails} from '../../utils/text';
import {BottomSheet} from '../bottomSheet/BottomSheet';
import {getProfitTone} from '../purchase/profitTone';
import {AppText} from '../ui/AppText';
import {Card} from '../ui/Card';
import {GroupedCard} from '../ui/GroupedCard';
import {ListRow} from '../ui/ListRow';
import {Metric, MetricRow} from '../ui/Metric';
import {describePurchase} from './ownedProductText';

const MAX_PURCHASE_ROWS = 20;

interface OwnershipBottomSheetProps {
  product: OwnedProduct;
  onOpenList: (listId: string) => void;
}

/** The user's stock, sales and latest purchases of a product. */
export function OwnershipBottomSheet({
  product: {purchases, sales},
  onOpenList,
}: OwnershipBottomSheetProps) {
  const currency = useAppSelector(selectCurrency);
  const {unitCount, cost} = calculateTotals(purchases);
  const hiddenCount = purchases.length - MAX_PURCHASE_ROWS;

  return (
    <BottomSheet
      title="Your history"
      subtitle={
        unitCount > 0
          ? `Bought ${formatCount(unitCount, 'unit')} for ${formatMoney(cost, currency)}`
          : 'No purchase of it is in your lists'
      }>
      {sales && <SalesCard sales={sales} />}
      {purchases.length > 0 && (
        <GroupedCard isInset>
          {purchases.slice(0, MAX_PURCHASE_ROWS).map(item => (
            <PurchaseRow
              key={item.id}
              item={item}
              onPress={() => onOpenList(item.listId)}
            />
          ))}
        </GroupedCard>
      )}
      {hiddenCount > 0 && (
        <AppText variant="footnote" color="textMuted" align="center">
          And {formatCount(hiddenCount, 'earlier purchase')}
        </AppText>
      )}
    </BottomSheet>
  );
}

function SalesCard({sales}: {sales: ProductSales}) {
  const currency = useAppSelector(selectCurrency);
  const isStockKnown = useAppSelector(selectIsStockKnown);
  const profitPerUnit = toBigOrNull(sales.recentProfitPerUnit);
  return (
    <Card isInset>
      <MetricRow>
        {isStockKnown && (
          <Metric
            label="In stock"
            value={formatNumber(sales.inStockCount)}
            caption={`${formatNumber(sales.inboundCount)} inbound`}
          />
        )}
        <Metric
          label={`Sold in ${RECENT_DAY_COUNT} days`}
          value={formatNumber(sales.recentSoldCount)}
          caption={`${formatNumber(sales.soldCount)} in all`}
        />
        <Metric
          label="Profit each"
          value={formatMoney(profitPerUnit, currency)}
          color={getProfitTone(profitPerUnit)}
          note={`last ${RECENT_DAY_COUNT} days`}
        />
      </MetricRow>
    </Card>
  );
}

function PurchaseRow({item, onPress}: {item: BuyItem; onPress: () => void}) {
  const currency = useAppSelector(selectCurrency);
  const list = useAppSelector(state => selectListRecord(state, item.listId));
  return (
    <ListRow
      title={describePurchase(item, currency)}
      subtitle={joinDetails([item.supplier, list?.name])}
      maxSubtitleLines={1}
      onPress={onPress}
    />
  );
}
