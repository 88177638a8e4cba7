import {useFocusEffect} from '@react-navigation/native';
import {
  type Ref,
  useCallback,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {ActivityIndicator, Keyboard, Platform, StyleSheet} from 'react-native';

import {FieldIcon} from '../../../components/forms/FieldIcon';
import {
  TextField,
  type TextInputHandle,
} from '../../../components/forms/TextField';
import {Icon} from '../../../components/ui/Icon';
import {Row} from '../../../components/ui/Row';
import {TextButton} from '../../../components/ui/TextButton';
import {Touchable} from '../../../components/ui/Touchable';
import {useColors} from '../../../context/appearance.context';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {parseBarcode} from '../../../models/barcode/barcode';
import {fixedColors} from '../../../theme/colors';
import {size, spacing} from '../../../theme/layout';

export interface BarcodeFieldHandle {
  isFocused: () => boolean;
  /** Focuses the field if a hardware scanner is in use, and otherwise closes the keyboard. */
  prepareForNextCode: () => void;
}

interface BarcodeFieldProps {
  ref: Ref<BarcodeFieldHandle>;
  isUnreadable: boolean;
  isLoading: boolean;
  onEdit: () => void;
  onCode: (gtins: string[]) => void;
}

/** Takes a code from the keypad, or from a hardware scanner that types digits and Enter. */
export function BarcodeField({
  ref,
  isUnreadable,
  isLoading,
  onEdit,
  onCode,
}: BarcodeFieldProps) {
  const colors = useColors();
  const inputRef = useRef<TextInputHandle>(null);
  const isScannerInUse = useRef(false);
  const hasUnsubmittedText = useRef(false);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [text, setText] = useState('');
  const [selection, setSelection] = useState<{start: number; end: number}>();
  // The number pad has no X, which ends some ISBNs.
  const isMissingFinalX = parseBarcode(`${text}X`).length > 0;

  const prepareForNextCode = useCallback(() => {
    if (isScannerInUse.current) {
      inputRef.current?.focus();
    } else {
      Keyboard.dismiss();
    }
  }, []);

  useImperativeHandle(ref, () => ({
    isFocused: () => inputRef.current?.isFocused() ?? false,
    prepareForNextCode,
  }));
  useFocusEffect(
    useCallback(() => {
      prepareForNextCode();
      return Keyboard.dismiss;
    }, [prepareForNextCode]),
  );

  function changeText(newText: string): void {
    hasUnsubmittedText.current = true;
    setText(newText);
    setSelection(undefined);
    onEdit();
  }

  function handleEnterKey(submittedText: string): void {
    // Android can report one press of a hardware Enter key twice.
    if (!hasUnsubmittedText.current) {
      return;
    }
    hasUnsubmittedText.current = false;
    // Of the on-screen number pads, only Android's has an Enter key.
    isScannerInUse.current = !(Platform.OS === 'android' && isKeyboardVisible);
    if (parseBarcode(submittedText).length === 0) {
      // Selects the unreadable code, so that the scanner's next one replaces it.
      setSelection({start: 0, end: submittedText.length});
    }
    submitText(submittedText);
  }

  function handleButtonPress(): void {
    isScannerInUse.current = false;
    if (parseBarcode(text).length > 0) {
      Keyboard.dismiss();
    }
    submitText(text);
  }

  function submitText(submittedText: string): void {
    if (submittedText.trim() === '') {
      inputRef.current?.focus();
      return;
    }
    const gtins = parseBarcode(submittedText);
    if (gtins.length > 0) {
      setText('');
    }
    onCode(gtins);
  }

  return (
    <TextField
      ref={inputRef}
      label="Barcode"
      placeholder={isLoading ? 'Looking up…' : 'Type a barcode or ISBN'}
      isLabelHidden
      isOnBackground
      keyboardType="number-pad"
      returnKeyType="default"
      submitBehavior="submit"
      autoCorrect={false}
      value={text}
      selection={selection}
      error={isUnreadable ? 'Unreadable code, try again.' : undefined}
      onChange={changeText}
      onPressIn={() => setSelection(undefined)}
      onSubmitEditing={({nativeEvent}) => handleEnterKey(nativeEvent.text)}
      leading={<FieldIcon name="keypad-outline" />}
      trailing={
        <Row gap={spacing.gutter}>
          {isLoading && (
            <ActivityIndicator aria-label="Looking up" color={colors.accent} />
          )}
          {isMissingFinalX && (
            <TextButton label="Add X" onPress={() => changeText(`${text}X`)} />
          )}
          <Touchable
            aria-label="Look up"
            hitSlop={spacing.tiny}
            onPress={handleButtonPress}
            style={styles.button}>
            <Icon name="arrow-forward" color="onPrimary" />
          </Touchable>
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.compactInput,
    height: size.compactInput,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: spacing.tiny,
    borderRadius: 11,
    backgroundColor: fixedColors.primary,
  },
});
