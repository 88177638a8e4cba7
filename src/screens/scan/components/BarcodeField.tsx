import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {
  ActivityIndicator,
  Keyboard,
  Platform,
  StyleSheet,
  View,
} from 'react-native';

import {FieldIcon} from '../../../components/forms/FieldIcon';
import {
  TextField,
  type TextInputHandle,
} from '../../../components/forms/TextField';
import {IconButton} from '../../../components/ui/IconButton';
import {Row} from '../../../components/ui/Row';
import {TextButton} from '../../../components/ui/TextButton';
import {useColors} from '../../../context/appearance.context';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {parseBarcode} from '../../../models/barcode/barcode';
import {size, spacing} from '../../../theme/layout';

interface BarcodeFieldProps {
  isUnreadable: boolean;
  isLoading: boolean;
  onEdit: () => void;
  onCode: (gtins: string[]) => void;
}

/** Takes a code from the keypad, or from a scanner that types digits and Enter. */
export function BarcodeField({
  isUnreadable,
  isLoading,
  onEdit,
  onCode,
}: BarcodeFieldProps) {
  const colors = useColors();
  const inputRef = useRef<TextInputHandle>(null);
  const isScannerInUse = useRef(false);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [text, setText] = useState('');
  const [selection, setSelection] = useState<{start: number; end: number}>();
  // The number pad has no X, which ends some ISBNs.
  const isMissingFinalX = parseBarcode(`${text}X`).length > 0;

  useFocusEffect(
    useCallback(() => {
      if (isScannerInUse.current) {
        inputRef.current?.focus();
      }
      return Keyboard.dismiss;
    }, []),
  );

  function changeText(newText: string): void {
    setText(newText);
    setSelection(undefined);
    onEdit();
  }

  function submitText(
    submittedText: string,
    source: 'enterKey' | 'button',
  ): void {
    // Only Android's on-screen number pad has an Enter key.
    isScannerInUse.current =
      source === 'enterKey' &&
      !(Platform.OS === 'android' && isKeyboardVisible);
    if (submittedText.trim() === '') {
      inputRef.current?.focus();
      return;
    }
    const gtins = parseBarcode(submittedText);
    if (gtins.length > 0) {
      setText('');
    } else if (source === 'enterKey') {
      // The scanner's next code then replaces the bad one instead of joining it.
      setSelection({start: 0, end: submittedText.length});
    }
    onCode(gtins);
  }

  return (
    <Row align="flex-start">
      <TextField
        ref={inputRef}
        label="Barcode"
        placeholder="Type a UPC, EAN or ISBN"
        isLabelHidden
        isOnBackground
        isWide
        keyboardType="number-pad"
        returnKeyType="default"
        submitBehavior="submit"
        autoCorrect={false}
        value={text}
        selection={selection}
        error={isUnreadable ? 'Unreadable code, try again.' : undefined}
        onChange={changeText}
        onPressIn={() => setSelection(undefined)}
        onSubmitEditing={({nativeEvent}) =>
          submitText(nativeEvent.text, 'enterKey')
        }
        leading={<FieldIcon name="keypad" />}
        trailing={
          <View style={styles.trailing}>
            {isLoading && (
              <ActivityIndicator
                aria-label="Looking up"
                color={colors.accent}
              />
            )}
            {isMissingFinalX && (
              <TextButton
                label="Add X"
                onPress={() => changeText(`${text}X`)}
              />
            )}
          </View>
        }
      />
      <IconButton
        icon="arrow-forward"
        label="Look up"
        color="onPrimary"
        fill="primary"
        width={size.input}
        onPress={() => submitText(text, 'button')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  trailing: {position: 'absolute', right: spacing.gap, flexDirection: 'row'},
});
