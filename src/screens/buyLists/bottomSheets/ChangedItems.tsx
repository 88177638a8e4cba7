import {CHANNEL_LABELS} from '../../../components/product/costText';
import {ProductImage} from '../../../components/product/ProductImage';
import {AppText} from '../../../components/ui/AppText';
import {GroupedCard} from '../../../components/ui/GroupedCard';
import {ListRow} from '../../../components/ui/ListRow';
import {
  listChangedFields,
  type TrackedField,
} from '../../../models/buyLists/exportStatus';
import {formatMoney} from '../../../models/pricing/money';
import type {BuyItem, Currency} from '../../../types/api';
import {formatNumber} from '../../../utils/number';
import {joinDetails} from '../../../utils/text';

const MAX_LISTED_ITEMS = 50;

interface ChangedItemsProps {
  items: BuyItem[];
  currency: Currency;
}

/** Lists what changed in each of `items` since its export. */
export function ChangedItems({items, currency}: ChangedItemsProps) {
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <AppText variant="caption" color="textMuted">
        <AppText variant="captionStrong" color="warning">
          Changed since export.
        </AppText>
        {
          ' A row has the full quantity, so replace the earlier row in your shipment tool.'
        }
      </AppText>
      <GroupedCard isInset>
        {items.slice(0, MAX_LISTED_ITEMS).map(item => (
          <ListRow
            key={item.id}
            leading={<ProductImage url={item.imageUrl} size={40} />}
            title={item.title}
            maxTitleLines={2}
            subtitle={describeChanges(item, currency)}
          />
        ))}
        {items.length > MAX_LISTED_ITEMS && (
          <ListRow
            title={`And ${formatNumber(items.length - MAX_LISTED_ITEMS)} more`}
          />
        )}
      </GroupedCard>
    </>
  );
}

function describeChanges(item: BuyItem, currency: Currency): string {
  const snapshot = item.exportSnapshot;
  if (snapshot === null) {
    return 'Edited or moved';
  }
  const textByField: Record<TrackedField, string> = {
    quantity: `Quantity ${formatNumber(snapshot.quantity)} → ${formatNumber(item.quantity)}`,
    buyCost: `Cost ${formatMoney(snapshot.buyCost, currency)} → ${formatMoney(item.buyCost, currency)}`,
    fulfillmentChannel: `${CHANNEL_LABELS[snapshot.fulfillmentChannel]} → ${CHANNEL_LABELS[item.fulfillmentChannel]}`,
  };
  return joinDetails(listChangedFields(item).map(field => textByField[field]));
}
