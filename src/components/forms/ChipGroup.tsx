import {ScrollView, StyleSheet} from 'react-native';

import {useColors} from '../../context/appearance.context';
import {radius, size, spacing} from '../../theme/layout';
import {AppText} from '../ui/AppText';
import {Icon, type IconName} from '../ui/Icon';
import {Row} from '../ui/Row';
import {Touchable} from '../ui/Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  role: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  /** For a chip directly on the screen, outside any card or bottom sheet. */
  isOnBackground?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  icon,
  role,
  isSelected,
  isOnBackground,
  onPress,
}: ChipProps) {
  const colors = useColors();
  const contentColor = isSelected ? 'onPrimary' : 'text';
  const idleColor = isOnBackground ? colors.surface : colors.surfaceRaised;
  const backgroundColor = isSelected ? colors.primary : idleColor;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchTarget}>
      <Row gap={spacing.tiny} style={[styles.chip, {backgroundColor}]}>
        {icon && <Icon name={icon} size={16} color={contentColor} />}
        <AppText variant="captionStrong" color={contentColor} numberOfLines={1}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

interface ChipGroupProps<Value> extends Pick<ChipProps, 'isOnBackground'> {
  label: string;
  options: readonly {value: Value; label: string; icon?: IconName}[];
  value: Value;
  onChange: (value: Value) => void;
  /** Keeps the chips on one line that scrolls, instead of wrapping them. */
  isScrollable?: boolean;
  /** The parent's horizontal padding, which the scrolling chips extend across. */
  parentPadding?: number;
}

/** A single choice among chips. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isOnBackground,
  isScrollable,
  parentPadding = 0,
}: ChipGroupProps<Value>) {
  const chips = (
    <Row
      role="radiogroup"
      aria-label={label}
      gap={6}
      style={!isScrollable && styles.wrap}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          isOnBackground={isOnBackground}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (!isScrollable) {
    return chips;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, {marginHorizontal: -parentPadding}]}
      contentContainerStyle={{paddingHorizontal: parentPadding}}>
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: {minHeight: size.touchTarget, justifyContent: 'center'},
  chip: {
    minHeight: 36,
    maxWidth: 240,
    paddingHorizontal: 13,
    borderRadius: radius.pill,
  },
  wrap: {flexWrap: 'wrap', rowGap: 0},
  scrollView: {flexGrow: 0},
});
