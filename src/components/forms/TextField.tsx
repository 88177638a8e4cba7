import {
  type ComponentRef,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useState,
} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';

import {useAppearance, useColors} from '../../context/appearance.context';
import type {FieldProps} from '../../hooks/useForm';
import {size, spacing} from '../../theme/layout';
import {MAX_FONT_SCALE, typography} from '../../theme/typography';
import {Field, type FieldLayoutProps} from './Field';
import {useAutoFocus} from './useAutoFocus';

export type TextInputHandle = ComponentRef<typeof TextInput>;

export interface TextFieldProps
  extends
    FieldLayoutProps,
    FieldProps<string>,
    Omit<TextInputProps, 'value' | 'onChange' | 'onBlur' | 'onFocus'> {
  ref?: Ref<TextInputHandle | null>;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  ref,
  autoFocus = false,
  label,
  isLabelHidden,
  isWide,
  isOnBackground,
  error,
  isInvalid,
  isCompact,
  leading,
  trailing,
  onChange,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const {colorScheme} = useAppearance();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useAutoFocus(autoFocus);
  useImperativeHandle<TextInputHandle | null, TextInputHandle | null>(
    ref,
    () => inputRef.current,
  );

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      isWide={isWide}
      isOnBackground={isOnBackground}
      error={error}
      isInvalid={isInvalid}
      isCompact={isCompact}
      isActive={isFocused}>
      {leading}
      <TextInput
        ref={inputRef}
        aria-label={label}
        autoComplete="off"
        returnKeyType="done"
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          isCompact && styles.compact,
          inputProps.value === '' && styles.empty,
          {color: colors.text},
          style,
        ]}
        {...inputProps}
      />
      {trailing}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.control,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.small,
  },
  // The input extends past its outline, to keep a full-size touch target.
  compact: {
    minHeight: size.touchTarget,
    marginVertical: -spacing.tiny,
    fontSize: typography.body.fontSize,
  },
  empty: {fontSize: typography.body.fontSize, fontWeight: '500'},
});
