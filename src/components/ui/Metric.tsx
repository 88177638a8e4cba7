import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {useIsLargeText} from '../../hooks/useFontScale';
import type {ColorName} from '../../theme/colors';
import {typography} from '../../theme/typography';
import {AppText} from './AppText';
import {Placeholder} from './feedback/Placeholder';
import {Icon, type IconName} from './Icon';
import {Row} from './Row';

interface MetricProps {
  label: string;
  /** Undefined while loading. */
  value: string | undefined;
  caption?: string;
  /** A second caption, which stays muted. */
  note?: string;
  color?: ColorName;
  captionColor?: ColorName;
  icon?: IconName;
  /** Uses a smaller font for `value`, in a row of long figures. */
  isCompact?: boolean;
}

/** A labeled figure with optional captions, for a `MetricRow`. */
export function Metric({
  label,
  value,
  caption,
  note,
  color,
  captionColor = color ?? 'textMuted',
  icon,
  isCompact,
}: MetricProps) {
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={styles.metric}>
      <AppText variant="label" color="textMuted" isFitted>
        {label}
      </AppText>
      {value === undefined ? (
        <Placeholder width={56} height={typography.value.lineHeight} />
      ) : (
        <Row gap={3}>
          {icon && <Icon name={icon} size={14} color={color} />}
          <AppText
            variant="value"
            color={color}
            isFitted
            style={[
              styles.value,
              (isCompact || isLargeText) && styles.compact,
            ]}>
            {value}
          </AppText>
        </Row>
      )}
      {caption !== undefined && (
        <AppText variant="footnote" color={captionColor}>
          {caption}
        </AppText>
      )}
      {note !== undefined && (
        <AppText variant="footnote" color="textMuted">
          {note}
        </AppText>
      )}
    </View>
  );
}

/** Lays out metrics on one line. If they do not fit, captions wrap and figures shrink. */
export function MetricRow({children}: PropsWithChildren) {
  return <Row align="flex-start">{children}</Row>;
}

const styles = StyleSheet.create({
  metric: {flexGrow: 1, flexShrink: 1, gap: 1},
  value: {flexShrink: 1},
  compact: {fontSize: typography.body.fontSize},
});
