import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/ui/AppText';
import {EmptyState} from '../../../components/ui/feedback/EmptyState';
import {PercentBar} from '../../../components/ui/PercentBar';
import {useSession} from '../../../context/session.context';
import {spacing} from '../../../theme/layout';
import type {SalesImport} from '../../../types/api';
import {formatCount} from '../../../utils/number';
import {joinDetails} from '../../../utils/text';
import {ImportNotices} from './ImportStatus';

const POLL_INTERVAL_MS = 2000;

/** The progress of the first import, which it polls while it is on screen. */
export function ImportProgress({salesImport}: {salesImport: SalesImport}) {
  const {progressPercent, transactionCount} = salesImport;
  const {syncSales} = useSession();
  const isFocused = useIsFocused();

  useEffect(() => {
    const timer = isFocused
      ? setInterval(syncSales, POLL_INTERVAL_MS)
      : undefined;
    return () => clearInterval(timer);
  }, [isFocused, syncSales]);

  return (
    <>
      <ImportNotices />
      <EmptyState
        icon="cloud-download-outline"
        title="Importing your sales"
        text="We're reading your last 18 months from Amazon. You can keep scanning, or close the app.">
        <View style={styles.progress}>
          <PercentBar
            accessible
            role="progressbar"
            aria-label="Import progress"
            aria-valuenow={progressPercent}
            percent={progressPercent}
            color="accentOutline"
          />
          <AppText variant="caption" color="textMuted" align="center">
            {joinDetails([
              `${progressPercent}%`,
              formatCount(transactionCount, 'transaction'),
            ])}
          </AppText>
        </View>
      </EmptyState>
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    alignSelf: 'stretch',
    gap: spacing.small,
    marginTop: spacing.gutter,
  },
});
