import {StyleSheet} from 'react-native';

import {useColors} from '../../context/appearance.context';
import {radius, size, spacing} from '../../theme/layout';
import {AppText} from '../ui/AppText';
import {Row} from '../ui/Row';
import {Touchable} from '../ui/Touchable';

const TRACK_PADDING = 3;
const SEGMENT_HEIGHT = 32;
const VERTICAL_SLOP = (size.touchTarget - SEGMENT_HEIGHT) / 2;
const HIT_SLOP = {top: VERTICAL_SLOP, bottom: VERTICAL_SLOP};

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes each segment to its label instead of sharing the full width. */
  isCompact?: boolean;
}

/** A single choice among two or three options. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isCompact,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap={0}
      hitSlop={HIT_SLOP}
      style={[styles.track, {backgroundColor: colors.surfaceRaised}]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hitSlop={HIT_SLOP}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !isCompact && styles.wide,
              isSelected && {backgroundColor: colors.selectedSegment},
            ]}>
            <AppText
              variant="captionStrong"
              color={isSelected ? 'onSelectedSegment' : 'textMuted'}
              isFitted>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {padding: TRACK_PADDING, borderRadius: radius.input},
  segment: {
    minWidth: size.touchTarget,
    minHeight: SEGMENT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.tightGap,
    borderRadius: radius.input - TRACK_PADDING,
  },
  wide: {flex: 1},
});
