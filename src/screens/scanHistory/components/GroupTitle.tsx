import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/ui/AppText';
import {Row} from '../../../components/ui/Row';
import {TextButton} from '../../../components/ui/TextButton';
import {useShowError} from '../../../hooks/useShowError';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {checkScansAgain} from '../../../store/scans/scans.thunks';
import {selectTripsById} from '../../../store/trips/trips.selectors';
import {spacing} from '../../../theme/layout';
import {formatShortDate, formatTimestamp} from '../../../utils/calendarDate';
import {joinDetails} from '../../../utils/text';
import type {ScanGroup} from '../historyEntries';

/** Names a trip or day, says how old its figures are, and offers to check them again. */
export function GroupTitle({group}: {group: ScanGroup}) {
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const tripsById = useAppSelector(selectTripsById);
  const storeName = group.tripId && tripsById[group.tripId]?.storeName;
  const scans = group.results.map(result => result.scan);
  const [oldestCheckedAt] = scans
    .filter(scan => scan.asins !== null)
    .map(scan => scan.checkedAt)
    .sort();

  function checkAgain(): void {
    dispatch(checkScansAgain(scans.map(scan => scan.id))).catch(showError);
  }

  return (
    <Row style={styles.row}>
      <View style={styles.text}>
        <AppText role="heading" variant="section">
          {joinDetails([storeName, formatShortDate(group.date)])}
        </AppText>
        {oldestCheckedAt !== undefined && (
          <AppText variant="footnote" color="textMuted">
            {`Figures from ${formatTimestamp(oldestCheckedAt)}`}
          </AppText>
        )}
      </View>
      <TextButton label="Check again" onPress={checkAgain} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.tiny},
  text: {flex: 1},
});
