import {StyleSheet, View} from 'react-native';

import {useColors} from '../../context/appearance.context';
import type {ColorName, Tone} from '../../theme/colors';
import type {GradientName} from '../../theme/gradients';
import {radius, size, spacing} from '../../theme/layout';
import {AppText} from './AppText';
import {GradientView} from './GradientView';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const HEIGHT = 26;
const VERTICAL_SLOP = (size.touchTarget - HEIGHT) / 2;
const HIT_SLOP = {top: VERTICAL_SLOP, bottom: VERTICAL_SLOP};

interface BadgeContentProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
}

export interface BadgeProps extends BadgeContentProps {
  tone: Tone;
}

export function Badge({tone, ...contentProps}: BadgeProps) {
  const colors = useColors();
  return (
    <View style={[styles.badge, {backgroundColor: colors[`${tone}Tint`]}]}>
      <BadgeContent color={tone} {...contentProps} />
    </View>
  );
}

/** A badge with more emphasis than the tinted `Badge`. */
export function GradientBadge({
  gradient,
  ...contentProps
}: BadgeContentProps & {gradient: GradientName}) {
  return (
    <GradientView gradient={gradient} style={styles.badge}>
      <BadgeContent color="text" {...contentProps} />
    </GradientView>
  );
}

interface BadgeButtonProps extends BadgeContentProps {
  tone?: Tone;
  accessibilityLabel?: string;
  onPress: () => void;
}

export function BadgeButton({
  tone = 'accent',
  accessibilityLabel,
  onPress,
  ...contentProps
}: BadgeButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? contentProps.label}
      hitSlop={HIT_SLOP}
      onPress={() => onPress()}>
      <Badge tone={tone} {...contentProps} />
    </Touchable>
  );
}

interface DropdownChipProps {
  /** Names the choice for screen readers. */
  label: string;
  valueText: string;
  onPress: () => void;
}

/** Shows the current value of a choice whose picker the parent opens. */
export function DropdownChip({label, valueText, onPress}: DropdownChipProps) {
  return (
    <BadgeButton
      label={valueText}
      accessibilityLabel={`${label}: ${valueText}`}
      trailingIcon="chevron-down"
      onPress={onPress}
    />
  );
}

function BadgeContent({
  label,
  icon,
  trailingIcon,
  color,
}: BadgeContentProps & {color: ColorName}) {
  return (
    <>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText
        variant="footnoteStrong"
        color={color}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={13} color={color} />}
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.small,
    borderRadius: radius.badge,
  },
  label: {flexShrink: 1},
});
