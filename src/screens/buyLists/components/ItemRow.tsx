import {CONDITION_LABELS} from '../../../components/product/conditionText';
import {ProductImage} from '../../../components/product/ProductImage';
import {useMaxTitleLines} from '../../../components/product/useMaxTitleLines';
import {ProfitFigure} from '../../../components/purchase/ProfitFigure';
import {AppText} from '../../../components/ui/AppText';
import {ListRow} from '../../../components/ui/ListRow';
import {TrailingFigure} from '../../../components/ui/SummaryRow';
import {useToday} from '../../../hooks/useToday';
import {hasShortShelfLife} from '../../../models/buyLists/buyItem';
import {calculateItemProfit} from '../../../models/buyLists/itemProfit';
import {calculateTotals} from '../../../models/buyLists/totals';
import {formatMoney} from '../../../models/pricing/money';
import {listFailedProfitThresholds} from '../../../models/pricing/thresholds';
import {useAppSelector} from '../../../store/hooks';
import {selectParameters} from '../../../store/records.selectors';
import type {BuyItem, BuyList, Currency} from '../../../types/api';
import {formatShortDate} from '../../../utils/calendarDate';
import {formatNumber} from '../../../utils/number';
import {joinDetails} from '../../../utils/text';
import type {OpenBottomSheet} from '../bottomSheets/BuyListBottomSheet';
import {useDeleteItem} from '../useDeleteItem';
import {SwipeRow} from './SwipeRow';

interface ItemRowProps {
  item: BuyItem;
  list: BuyList;
  onOpenBottomSheet: (bottomSheet: OpenBottomSheet) => void;
}

export function ItemRow({item, list, onOpenBottomSheet}: ItemRowProps) {
  const deleteWithUndo = useDeleteItem(item);
  const maxTitleLines = useMaxTitleLines();
  const expirationWarning = getExpirationWarning(item, useToday());
  const editItem = () => onOpenBottomSheet({name: 'editItem', list, item});
  const amountText = `${formatNumber(item.quantity)} × ${formatMoney(item.buyCost, list.currency)}`;
  const offerText = joinDetails([
    item.condition !== 'new' && CONDITION_LABELS[item.condition],
    item.fulfillmentChannel === 'merchant' && 'You ship',
  ]);
  // The supplier is the least important detail, and the only one that may be truncated.
  const isSupplierShown = !offerText && !expirationWarning;

  return (
    <SwipeRow
      // FlashList recycles rows, and a recycled one would stay swiped open.
      key={item.id}
      onPress={editItem}
      actions={[
        {
          label: 'Edit',
          icon: 'create-outline',
          tone: 'accent',
          onPress: editItem,
        },
        {
          label: 'Delete',
          icon: 'trash-outline',
          tone: 'danger',
          onPress: deleteWithUndo,
        },
      ]}>
      <ListRow
        leading={<ProductImage url={item.imageUrl} />}
        title={item.title}
        maxTitleLines={maxTitleLines}
        maxSubtitleLines={isSupplierShown ? 1 : 2}
        subtitle={
          <>
            {joinDetails([
              amountText,
              isSupplierShown ? item.supplier : offerText,
            ])}
            {expirationWarning && (
              <AppText variant="caption" color="warning">
                {` · ${expirationWarning}`}
              </AppText>
            )}
          </>
        }>
        <ItemProfit item={item} currency={list.currency} />
      </ListRow>
    </SwipeRow>
  );
}

/** Returns null unless the item has expired or has a short shelf life. */
function getExpirationWarning(
  {expirationDate}: BuyItem,
  today: string,
): string | null {
  if (expirationDate === null || !hasShortShelfLife(expirationDate, today)) {
    return null;
  }
  if (expirationDate === today) {
    return 'Expires today';
  }
  const verb = expirationDate < today ? 'Expired' : 'Expires';
  return `${verb} ${formatShortDate(expirationDate)}`;
}

function ItemProfit({item, currency}: {item: BuyItem; currency: Currency}) {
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
