import {useQuery} from '@tanstack/react-query';
import {StyleSheet} from 'react-native';

import {Card} from '../../../../components/ui/Card';
import {PercentBar} from '../../../../components/ui/PercentBar';
import {SummaryRow} from '../../../../components/ui/SummaryRow';
import {
  findBlockingPriceSheet,
  getLookupProgress,
  isLookupActive,
} from '../../../../models/priceSheets/priceSheetProgress';
import {useAppSelector} from '../../../../store/hooks';
import {selectCurrency} from '../../../../store/profile.slice';
import {spacing} from '../../../../theme/layout';
import type {PriceSheet} from '../../../../types/api';
import {formatTimestamp} from '../../../../utils/calendarDate';
import {joinDetails} from '../../../../utils/text';
import {usePriceSheetApi} from '../../hooks/usePriceSheetApi';
import {
  describeProgress,
  describeTimeLeft,
  getPriceSheetName,
} from '../../priceSheetText';
import {LookupButton} from './LookupButton';

const STAGE_LABELS = {
  figures: 'Getting prices',
  checks: 'Checking you can sell',
};

export function ProgressCard({priceSheet}: {priceSheet: PriceSheet}) {
  const accountCurrency = useAppSelector(selectCurrency);
  const {data: priceSheets = []} = useQuery(usePriceSheetApi().listQuery);
  const {status, currency} = priceSheet;
  const subtitle =
    currency === accountCurrency
      ? describeStatus(priceSheet, priceSheets)
      : `Needs the store that sells in ${currency}`;

  if (status === 'completed') {
    return (
      <Card>
        <SummaryRow title="Finished" subtitle={subtitle}>
          <LookupButton
            key="restart"
            priceSheet={priceSheet}
            action="restart"
          />
        </SummaryRow>
      </Card>
    );
  }
  const action = isLookupActive(priceSheet) ? 'cancel' : 'resume';
  const {finishedRowCount, totalRowCount} = getLookupProgress(priceSheet);
  return (
    <Card style={styles.card}>
      <SummaryRow
        title={describeProgress(priceSheet)}
        maxTitleLines={2}
        subtitle={subtitle}>
        <LookupButton key={action} priceSheet={priceSheet} action={action} />
      </SummaryRow>
      <PercentBar
        percent={(100 * finishedRowCount) / totalRowCount}
        color={action === 'cancel' ? 'accent' : 'textMuted'}
        accessible
        role="progressbar"
        aria-label="Rows checked"
        aria-valuemin={0}
        aria-valuemax={totalRowCount}
        aria-valuenow={finishedRowCount}
      />
    </Card>
  );
}

function describeStatus(
  priceSheet: PriceSheet,
  priceSheets: PriceSheet[],
): string {
  const blockingPriceSheet = findBlockingPriceSheet(priceSheet, priceSheets);
  if (blockingPriceSheet) {
    return `Waiting for ${getPriceSheetName(blockingPriceSheet)}`;
  }
  if (priceSheet.isRetrying) {
    return 'Interrupted. Trying again…';
  }
  switch (priceSheet.status) {
    case 'completed':
      return `Prices as of ${formatTimestamp(priceSheet.startedAt ?? priceSheet.createdAt)}`;
    case 'failed':
      return "Stopped: Amazon wasn't answering";
    case 'cancelled':
      return 'Cancelled';
    case 'link_required':
      return 'Paused';
    default:
      return joinDetails([
        STAGE_LABELS[getLookupProgress(priceSheet).stage],
        describeTimeLeft(priceSheet),
      ]);
  }
}

const styles = StyleSheet.create({
  card: {gap: spacing.gap},
});
