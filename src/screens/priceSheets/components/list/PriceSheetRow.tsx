import {Badge, type BadgeProps} from '../../../../components/ui/Badge';
import {ListRow} from '../../../../components/ui/ListRow';
import {useRootNavigation} from '../../../../hooks/useRootNavigation';
import type {PriceSheet, PriceSheetStatus} from '../../../../types/api';
import {formatShortDate} from '../../../../utils/calendarDate';
import {formatCount, formatNumber} from '../../../../utils/number';
import {joinDetails} from '../../../../utils/text';
import {useRowResults} from '../../hooks/useRowResults';
import {
  describeProgress,
  describeTimeLeft,
  getPriceSheetName,
} from '../../priceSheetText';

export const RECENT_PRICE_SHEET_COUNT = 2;

const STATUS_BADGES: Record<
  Exclude<PriceSheetStatus, 'running'>,
  BadgeProps
> = {
  draft: {label: 'Not started', tone: 'neutral'},
  queued: {label: 'Waiting', tone: 'accent'},
  link_required: {label: 'Paused', tone: 'warning'},
  failed: {label: 'Stopped', tone: 'danger'},
  cancelled: {label: 'Cancelled', tone: 'neutral'},
  completed: {label: 'Done', tone: 'success'},
};

interface PriceSheetRowProps {
  priceSheet: PriceSheet;
  /** Counting the rows to buy downloads results, so only recent price sheets do. */
  isRecent: boolean;
}

export function PriceSheetRow({priceSheet, isRecent}: PriceSheetRowProps) {
  const navigation = useRootNavigation();
  const {id: priceSheetId, status} = priceSheet;
  const rowProps = {
    title: getPriceSheetName(priceSheet),
    onPress: () => navigation.navigate('PriceSheetDetail', {priceSheetId}),
  };

  if (status === 'running') {
    return (
      <ListRow
        {...rowProps}
        icon="sync-outline"
        subtitle={joinDetails([
          describeProgress(priceSheet),
          describeTimeLeft(priceSheet),
        ])}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      icon="document-text-outline"
      tone={STATUS_BADGES[status].tone}
      subtitle={joinDetails([
        formatCount(priceSheet.rowCount, 'row'),
        formatShortDate(priceSheet.startedAt ?? priceSheet.createdAt),
      ])}>
      {status === 'completed' && isRecent ? (
        <BuyCountBadge priceSheet={priceSheet} />
      ) : (
        <Badge {...STATUS_BADGES[status]} />
      )}
    </ListRow>
  );
}

function BuyCountBadge({priceSheet}: {priceSheet: PriceSheet}) {
  const {counts, hasUnloadedRows} = useRowResults(priceSheet, {
    checkedOnly: true,
  });
  return hasUnloadedRows || counts.buy === 0 ? (
    <Badge {...STATUS_BADGES.completed} />
  ) : (
    <Badge label={`${formatNumber(counts.buy)} to buy`} tone="success" />
  );
}
