import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useDoubleTapGuard} from '../../../components/bottomSheet/useDoubleTapGuard';
import {Button} from '../../../components/ui/Button';
import {Notice} from '../../../components/ui/feedback/Notice';
import {Row} from '../../../components/ui/Row';
import {PurchaseFields, type PurchaseFieldsProps} from './PurchaseFields';
import {useAddedPurchase} from './useAddedPurchase';

export interface CardPurchaseProps extends PurchaseFieldsProps {
  /** The purchase that was last added for this scan, on this card or an earlier one. */
  purchaseId: string | undefined;
}

/** The bottom of the card. A confirmation replaces its fields after Add, so a double tap adds once. */
export function CardPurchase({purchaseId, ...fieldProps}: CardPurchaseProps) {
  const isFocused = useIsFocused();
  const addedPurchase = useAddedPurchase(purchaseId);
  const [dismissedPurchaseId, setDismissedPurchaseId] = useState(purchaseId);

  if (addedPurchase === null || purchaseId === dismissedPurchaseId) {
    // The key reloads the fields on return from Product Detail, which edits the same inputs.
    return <PurchaseFields key={String(isFocused)} {...fieldProps} />;
  }
  return (
    <Row>
      <View style={styles.confirmation}>
        <Notice
          tone="success"
          icon={null}
          text={addedPurchase.text}
          action={addedPurchase.undoAction}
        />
      </View>
      <AddMoreButton onPress={() => setDismissedPurchaseId(purchaseId)} />
    </Row>
  );
}

/** Appears where Add was, so it ignores the second tap of a double tap. */
function AddMoreButton({onPress}: {onPress: () => void}) {
  const isGuarded = useDoubleTapGuard();
  return (
    <Button
      label="Add more"
      variant="secondary"
      isCompact
      isDisabled={isGuarded}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  confirmation: {flex: 1},
});
