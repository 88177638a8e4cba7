import {ProductImage} from '../../../components/product/ProductImage';
import {ProfitFigure} from '../../../components/purchase/ProfitFigure';
import {AppText} from '../../../components/ui/AppText';
import {Card} from '../../../components/ui/Card';
import {SummaryRow, TrailingFigure} from '../../../components/ui/SummaryRow';
import {hasShortShelfLife} from '../../../models/buyLists/buyItem';
import {calculateItemProfit} from '../../../models/buyLists/itemProfit';
import {calculateTotals} from '../../../models/buyLists/totals';
import {formatMoney} from '../../../models/pricing/money';
import {listFailedProfitThresholds} from '../../../models/pricing/thresholds';
import {CONDITION_LABELS} from '../../../models/product/condition';
import {useAppSelector} from '../../../store/hooks';
import {selectParameters} from '../../../store/records.selectors';
import type {BuyItem, Currency} from '../../../types/api';
import {formatShortDate, getToday} from '../../../utils/calendarDate';
import {formatNumber} from '../../../utils/number';
import {SwipeRow} from './SwipeRow';

interface ItemRowProps {
  item: BuyItem;
  currency: Currency;
  onEdit: (item: BuyItem) => void;
  onDelete: (item: BuyItem) => void;
}

export function ItemRow({item, currency, onEdit, onDelete}: ItemRowProps) {
  const editItem = () => onEdit(item);

  return (
    <SwipeRow
      // FlashList recycles rows, and a recycled one would stay swiped open.
      key={item.id}
      onPress={editItem}
      actions={[
        {
          label: 'Edit',
          icon: 'create-outline',
          fill: 'primary',
          onPress: editItem,
        },
        {
          label: 'Delete',
          icon: 'trash-outline',
          fill: 'destructive',
          onPress: () => onDelete(item),
        },
      ]}>
      <Card>
        <SummaryRow
          leading={<ProductImage url={item.imageUrl} />}
          title={item.title}
          // A supplier may be cut short, and an expiration warning may not.
          maxSubtitleLines={item.expirationDate === null ? 1 : 2}
          subtitle={
            <>
              {`${formatNumber(item.quantity)} × ${formatMoney(item.buyCost, currency)}`}
              <ItemDetail item={item} />
            </>
          }>
          <ItemProfit item={item} currency={currency} />
        </SummaryRow>
      </Card>
    </SwipeRow>
  );
}

/** The one most useful of an item's expiration, condition and supplier. */
function ItemDetail({item}: {item: BuyItem}) {
  const {expirationDate, condition, supplier} = item;
  const today = getToday();
  if (expirationDate !== null && hasShortShelfLife(expirationDate, today)) {
    const verb = expirationDate < today ? 'Expired' : 'Expires';
    return (
      <AppText variant="caption" color="warning">
        {` · ${verb} ${expirationDate === today ? 'today' : formatShortDate(expirationDate)}`}
      </AppText>
    );
  }
  const detail = condition === 'new' ? supplier : CONDITION_LABELS[condition];
  return detail && ` · ${detail}`;
}

function ItemProfit({item, currency}: Pick<ItemRowProps, 'item' | 'currency'>) {
  const parameters = useAppSelector(selectParameters);
  const {profit, roiPercent} = calculateTotals([item]);
  const profitPerUnit = calculateItemProfit(item);
  if (profit === null || profitPerUnit === null) {
    return <TrailingFigure value="—" caption="No figure" color="textMuted" />;
  }
  const failedThresholds = listFailedProfitThresholds(
    {profitPerUnit, roiPercent},
    parameters,
  );
  return (
    <ProfitFigure
      profit={profit}
      roiPercent={roiPercent}
      currency={currency}
      meetsThresholds={failedThresholds.length === 0}
    />
  );
}
