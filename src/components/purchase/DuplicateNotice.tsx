import {sumBy} from 'es-toolkit';
import {useMemo} from 'react';

import type {Purchase} from '../../models/buyLists/buyItem';
import {useAppSelector} from '../../store/hooks';
import {selectItems} from '../../store/records.selectors';
import {formatCount} from '../../utils/number';
import {AppText} from '../ui/AppText';
import {Notice} from '../ui/feedback/Notice';
import {
  type ProductIdentity,
  usePendingPurchasesOf,
} from './usePendingPurchases';

interface DuplicateNoticeProps {
  product: ProductIdentity;
  listId: string | null;
  purchaseDate: string;
  /** Shows one line of text instead of a `Notice`. */
  isCompact?: boolean;
}

/** Warns that the purchase being entered may already be recorded. */
export function DuplicateNotice({
  product,
  listId,
  purchaseDate,
  isCompact,
}: DuplicateNoticeProps) {
  const pendingPurchases = usePendingPurchasesOf(product);
  const allItems = useAppSelector(selectItems);
  const items = useMemo(
    () => allItems.filter(item => item.asin === product.asin),
    [allItems, product.asin],
  );
  const descriptions = [
    describeUnits(
      items.filter(item => item.listId === listId),
      'in this list',
    ),
    describeUnits(
      items.filter(
        item => item.listId !== listId && item.purchaseDate === purchaseDate,
      ),
      'from the same day in another list',
    ),
    describeUnits(pendingPurchases, 'waiting for a listing on the Scan tab'),
  ].filter(Boolean);

  if (descriptions.length === 0) {
    return null;
  }
  const text = `Already recorded: ${descriptions.join(' and ')}`;
  if (isCompact) {
    return (
      <AppText aria-live="polite" variant="footnoteStrong" color="warning">
        {text}
      </AppText>
    );
  }
  return (
    <Notice
      tone="warning"
      icon="copy-outline"
      text={`${text}. Saving adds more.`}
    />
  );
}

function describeUnits(
  purchases: Purchase[],
  locationText: string,
): string | null {
  const unitCount = sumBy(purchases, purchase => purchase.quantity);
  return unitCount > 0
    ? `${formatCount(unitCount, 'unit')} ${locationText}`
    : null;
}
