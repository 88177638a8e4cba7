import {StyleSheet} from 'react-native';

import {OfflineNotice} from '../../../components/sync/OfflineNotice';
import {AppText} from '../../../components/ui/AppText';
import {Notice} from '../../../components/ui/feedback/Notice';
import {Row} from '../../../components/ui/Row';
import {TextButton} from '../../../components/ui/TextButton';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useAppSelector} from '../../../store/hooks';
import {
  selectImportStatus,
  selectSalesOverview,
} from '../../../store/sales/sales.selectors';
import {spacing} from '../../../theme/layout';
import {formatTimestamp} from '../../../utils/calendarDate';
import {useImportRefresh} from '../useImportRefresh';
import {RelinkNotice} from './LinkPrompts';

/** Says why the figures are not being updated, if they are not. */
export function ImportNotices() {
  const isOnline = useIsOnline();
  const status = useAppSelector(selectImportStatus);
  const hasPullFailed = useAppSelector(state => state.sales.hasPullFailed);
  const action = {label: 'Retry', onPress: useImportRefresh().onRefresh};

  if (!isOnline) {
    return <OfflineNotice detail="Showing saved figures." />;
  }
  if (status === 'relink_required') {
    return <RelinkNotice />;
  }
  if (hasPullFailed) {
    return (
      <Notice
        tone="warning"
        text="Couldn't update. Showing saved figures."
        action={action}
      />
    );
  }
  if (status === 'failed') {
    return (
      <Notice
        tone="warning"
        text="Amazon isn't answering. We'll keep trying."
        action={action}
      />
    );
  }
  return null;
}

/** Says when the sales or the stock were last read from Amazon. */
export function ImportTime({
  field,
}: {
  field: 'importedAt' | 'inventoryImportedAt';
}) {
  const timestamp = useAppSelector(
    state => selectSalesOverview(state)?.salesImport[field],
  );
  const isRunning = useAppSelector(selectImportStatus) === 'running';
  const {onRefresh} = useImportRefresh();
  if (!timestamp) {
    return null;
  }
  return (
    <Row style={styles.row}>
      <AppText variant="footnote" color="textMuted">
        {isRunning
          ? 'Updating from Amazon…'
          : `From Amazon, ${formatTimestamp(timestamp)}`}
      </AppText>
      {!isRunning && <TextButton label="Refresh" onPress={onRefresh} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {justifyContent: 'center', paddingVertical: spacing.tiny},
});
