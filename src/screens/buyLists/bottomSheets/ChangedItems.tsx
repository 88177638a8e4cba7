import {useMutation} from '@tanstack/react-query';
import type {PropsWithChildren} from 'react';

import {useDoubleTapGuard} from '../../../components/bottomSheet/useDoubleTapGuard';
import {CHANNEL_LABELS} from '../../../components/product/costText';
import {ProductImage} from '../../../components/product/ProductImage';
import {ErrorNotice} from '../../../components/sync/ErrorNotice';
import {AppText} from '../../../components/ui/AppText';
import {Button} from '../../../components/ui/Button';
import {GroupedCard} from '../../../components/ui/GroupedCard';
import {ListRow} from '../../../components/ui/ListRow';
import {
  getExportedValues,
  listChangedFields,
  type TrackedField,
} from '../../../models/buyLists/exportStatus';
import {formatMoney} from '../../../models/pricing/money';
import {recordRowRemoval} from '../../../store/edits.thunks';
import {useAppDispatch} from '../../../store/hooks';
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
  return (
    <ItemSection
      title="Changed since export."
      advice="A row has the full quantity, so replace the earlier row in your shipment tool."
      items={items}
      describeItem={item => describeChanges(item, currency)}
    />
  );
}

/** Lists the `items` that left the list after their export, until the user has removed their rows. */
export function RemovedItems({items, currency}: ChangedItemsProps) {
  const dispatch = useAppDispatch();
  const isGuarded = useDoubleTapGuard();
  const removal = useMutation({
    // Only the items that the user saw. The next ones are then listed.
    mutationFn: () =>
      dispatch(recordRowRemoval(items.slice(0, MAX_LISTED_ITEMS))),
  });
  return (
    <ItemSection
      title="Removed since export."
      advice="A new file can't take a row out, so remove these in your shipment tool too."
      items={items}
      describeItem={item => describeRemoval(item, currency)}>
      <ErrorNotice error={removal.error} />
      <Button
        label="Mark as removed"
        icon="checkmark"
        variant="secondary"
        isDisabled={isGuarded}
        isLoading={removal.isPending}
        onPress={removal.mutate}
      />
    </ItemSection>
  );
}

interface ItemSectionProps extends PropsWithChildren {
  title: string;
  advice: string;
  items: BuyItem[];
  describeItem: (item: BuyItem) => string;
}

function ItemSection({
  title,
  advice,
  items,
  describeItem,
  children,
}: ItemSectionProps) {
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <AppText variant="caption" color="textMuted">
        <AppText variant="captionStrong" color="warning">
          {title}
        </AppText>
        {` ${advice}`}
      </AppText>
      <GroupedCard isInset>
        {items.slice(0, MAX_LISTED_ITEMS).map(item => (
          <ListRow
            key={item.id}
            leading={<ProductImage url={item.imageUrl} size={40} />}
            title={item.title}
            maxTitleLines={2}
            subtitle={describeItem(item)}
          />
        ))}
        {items.length > MAX_LISTED_ITEMS && (
          <ListRow
            title={`And ${formatNumber(items.length - MAX_LISTED_ITEMS)} more`}
          />
        )}
      </GroupedCard>
      {children}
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

function describeRemoval(item: BuyItem, currency: Currency): string {
  const {quantity, buyCost} = getExportedValues(item);
  return joinDetails([
    item.deleted ? 'Deleted' : 'Moved to another list',
    `${formatNumber(quantity)} × ${formatMoney(buyCost, currency)}`,
  ]);
}
