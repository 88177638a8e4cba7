import {StyleSheet, View} from 'react-native';

import {useToday} from '../../hooks/useToday';
import {
  hasShortShelfLife,
  MIN_SHELF_LIFE_DAYS,
} from '../../models/buyLists/buyItem';
import {formatShortDate} from '../../utils/calendarDate';
import {Notice} from '../ui/feedback/Notice';
import {TextButton} from '../ui/TextButton';
import type {PurchaseForm} from './usePurchaseForm';

/** Warns of an expiration date that has passed or is near, and lets the user remove it. */
export function ExpirationNotice({form}: {form: PurchaseForm}) {
  const today = useToday();
  const {expirationDate, fulfillmentChannel} = form.values;
  if (expirationDate === null) {
    return null;
  }
  const isExpired = expirationDate < today;
  const isTooShortForFba =
    fulfillmentChannel === 'amazon' && hasShortShelfLife(expirationDate, today);

  return (
    <>
      <View style={styles.removeButton}>
        <TextButton
          label="Remove expiration date"
          onPress={() => form.setValues({expirationDate: null})}
        />
      </View>
      {isExpired && (
        <Notice
          tone="danger"
          text={`Already expired on ${formatShortDate(expirationDate)}. You can't sell it on Amazon.`}
        />
      )}
      {isTooShortForFba && !isExpired && (
        <Notice
          tone="warning"
          text={`Under ${MIN_SHELF_LIFE_DAYS} days of shelf life left. FBA may refuse it.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  removeButton: {alignSelf: 'flex-end'},
});
