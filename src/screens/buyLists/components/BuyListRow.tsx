import dayjs from 'dayjs';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {getProfitTone} from '../../../components/purchase/profitTone';
import {AppText} from '../../../components/ui/AppText';
import {ListRow} from '../../../components/ui/ListRow';
import {Row} from '../../../components/ui/Row';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {useToday} from '../../../hooks/useToday';
import {useCurrentTrip} from '../../../hooks/useTrip';
import {groupByExportStatus} from '../../../models/buyLists/exportStatus';
import type {Totals} from '../../../models/buyLists/totals';
import {formatMoney, formatSignedMoney} from '../../../models/pricing/money';
import type {ColorName} from '../../../theme/colors';
import type {BuyItem, BuyList} from '../../../types/api';
import {formatShortDate} from '../../../utils/calendarDate';
import {formatCount, formatNumber} from '../../../utils/number';
import {joinDetails} from '../../../utils/text';
import type {OpenBottomSheet} from '../bottomSheets/BuyListBottomSheet';
import {useArchiveAction} from '../useArchiveAction';
import {useListItems} from '../useListItems';
import {ListThumbnail} from './ListThumbnail';
import {SwipeRow} from './SwipeRow';

const MIN_WIDTH_FOR_UNIT_COUNT = 380;
const NO_BREAK_SPACE = '\u00a0';
const TRIP_STATUS = {text: 'Current trip', color: 'accent'} as const;

interface BuyListRowProps {
  list: BuyList;
  onOpenBottomSheet: (bottomSheet: OpenBottomSheet) => void;
}

export function BuyListRow({list, onOpenBottomSheet}: BuyListRowProps) {
  const navigation = useRootNavigation();
  const archiveAction = useArchiveAction(list);
  const {items, removedItems, totals} = useListItems(list.id);
  const {itemCount, cost, profit, missingProfitCount} = totals;
  const profitText = profit
    ? `${formatSignedMoney(profit, list.currency)} proj.`
    : 'No profit figure';

  return (
    <SwipeRow
      // FlashList recycles rows, and a recycled one would stay swiped open.
      key={list.id}
      onPress={() => navigation.navigate('ListDetail', {listId: list.id})}
      onLongPress={() => onOpenBottomSheet({name: 'listMenu', list})}
      actions={[
        {
          label: 'Rename',
          icon: 'create-outline',
          tone: 'accent',
          onPress: () => onOpenBottomSheet({name: 'renameList', list}),
        },
        {...archiveAction, tone: 'neutral'},
        {
          label: 'Delete',
          icon: 'trash-outline',
          tone: 'danger',
          onPress: () => onOpenBottomSheet({name: 'deleteList', list}),
        },
      ]}>
      <ListRow
        leading={<ListThumbnail items={items} />}
        title={list.name}
        maxTitleLines={2}
        detail={
          <>
            <Row align="baseline">
              <ListSubtitle list={list} totals={totals} />
              <AppText variant="bodyStrong">
                {formatMoney(cost, list.currency)}
              </AppText>
            </Row>
            <Row align="flex-start">
              <View style={styles.fill}>
                <ListStatus
                  listId={list.id}
                  items={items}
                  removedCount={removedItems.length}
                />
              </View>
              {itemCount > 0 && (
                <AppText variant="footnoteStrong" color={getProfitTone(profit)}>
                  {profitText}
                </AppText>
              )}
            </Row>
            {profit && missingProfitCount > 0 && (
              <AppText variant="footnote" color="textMuted" align="right">
                {`Profit leaves out ${formatCount(missingProfitCount, 'item')}`}
              </AppText>
            )}
          </>
        }
      />
    </SwipeRow>
  );
}

function ListSubtitle({list, totals}: {list: BuyList; totals: Totals}) {
  const {itemCount, unitCount} = totals;
  const {width, fontScale} = useWindowDimensions();
  const today = useToday();
  const createdAt = dayjs(list.createdAt);
  const dateText = createdAt.isSame(today, 'day')
    ? 'today'
    : formatShortDate(list.createdAt);
  // The unit count does not fit on a narrow phone, or beside a date with its year.
  const isUnitCountShown =
    unitCount > itemCount &&
    width >= MIN_WIDTH_FOR_UNIT_COUNT * fontScale &&
    createdAt.isSame(today, 'year');
  return (
    <AppText variant="caption" color="textMuted" style={styles.fill}>
      {joinDetails([
        formatCount(itemCount, 'item'),
        isUnitCountShown && formatCount(unitCount, 'unit'),
        dateText.replace(/ /g, NO_BREAK_SPACE),
      ])}
    </AppText>
  );
}

interface ListStatusProps {
  listId: string;
  items: readonly BuyItem[];
  removedCount: number;
}

function ListStatus({listId, items, removedCount}: ListStatusProps) {
  const isTripList = useCurrentTrip()?.listId === listId;
  if (items.length === 0 && removedCount === 0 && !isTripList) {
    return null;
  }
  const {text, color} = isTripList
    ? TRIP_STATUS
    : describeExportStatus(items, removedCount);
  return (
    <AppText variant="footnoteStrong" color={color}>
      {text}
    </AppText>
  );
}

function describeExportStatus(
  items: readonly BuyItem[],
  removedCount: number,
): {
  text: string;
  color: ColorName;
} {
  const {newItems, changedItems, exportedItems} = groupByExportStatus(items);
  if (removedCount === 0 && newItems.length === items.length) {
    return {text: 'Not exported', color: 'textMuted'};
  }
  if (removedCount === 0 && exportedItems.length === items.length) {
    return {text: 'Exported', color: 'success'};
  }
  const counts = [
    newItems.length > 0 && `${formatNumber(newItems.length)} new`,
    changedItems.length > 0 && `${formatNumber(changedItems.length)} changed`,
    removedCount > 0 && `${formatNumber(removedCount)} removed`,
  ];
  return {
    text: `${counts.filter(Boolean).join(', ')} since export`,
    color: 'warning',
  };
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
