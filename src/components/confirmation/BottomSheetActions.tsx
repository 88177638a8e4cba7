import {StyleSheet, View} from 'react-native';

import {useBottomSheetControls} from '../bottomSheet/BottomSheetModal';
import {ErrorNotice} from '../sync/ErrorNotice';
import {Button} from '../ui/Button';
import {Row} from '../ui/Row';

interface BottomSheetActionsProps {
  label: string;
  onPress: () => void;
  isLoading: boolean;
  error: Error | null;
  isDisabled?: boolean;
  isDestructive?: boolean;
}

/** A bottom sheet's Cancel and main buttons, with `error` shown above them. */
export function BottomSheetActions({
  error,
  isDestructive,
  ...buttonProps
}: BottomSheetActionsProps) {
  const {requestClose} = useBottomSheetControls();
  return (
    <>
      <ErrorNotice error={error} />
      <Row>
        <View style={styles.cancel}>
          <Button label="Cancel" variant="secondary" onPress={requestClose} />
        </View>
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          isWide
          {...buttonProps}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  cancel: {minWidth: '34%'},
});
