import {ActivityIndicator, StyleSheet} from 'react-native';

import {useColors} from '../../context/appearance.context';
import {useIsLargeText} from '../../hooks/useFontScale';
import type {ColorName} from '../../theme/colors';
import {radius, size, spacing} from '../../theme/layout';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

type ButtonVariant =
  'primary' | 'secondary' | 'destructive' | 'secondaryDestructive' | 'contrast';

const VARIANT_COLORS: Record<
  ButtonVariant,
  {content: ColorName; fill: ColorName}
> = {
  primary: {content: 'onPrimary', fill: 'primary'},
  secondary: {content: 'accent', fill: 'accentTint'},
  destructive: {content: 'onPrimary', fill: 'destructive'},
  secondaryDestructive: {content: 'danger', fill: 'dangerTint'},
  contrast: {content: 'background', fill: 'text'},
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Takes the free width of its row. */
  isWide?: boolean;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isWide,
  isCompact,
  isDisabled,
  isLoading,
}: ButtonProps) {
  const colors = useColors();
  // A large label needs the icon's width, but a sign-in button must keep its logo.
  const isIconVisible = !useIsLargeText() || variant === 'contrast';
  const {content, fill} = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isWide && styles.wide,
        isCompact && styles.compact,
        {backgroundColor: colors[fill]},
      ]}>
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {icon && isIconVisible && !isLoading && (
        <Icon name={icon} color={content} />
      )}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'control'}
        color={content}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    borderRadius: radius.button,
  },
  wide: {flex: 1, paddingHorizontal: spacing.small},
  compact: {minHeight: size.touchTarget, borderRadius: radius.input},
  label: {flexShrink: 1},
});
