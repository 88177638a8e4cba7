import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {useIsLargeText} from '../../hooks/useFontScale';
import type {ColorName} from '../../theme/colors';
import {spacing} from '../../theme/layout';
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

/** Lays out metrics in columns that never wrap or, with large text, one below another. */
export function MetricRow({children}: PropsWithChildren) {
  return useIsLargeText() ? (
    <View style={styles.stack}>{children}</View>
  ) : (
    <Row align="flex-start">{children}</Row>
  );
}

/** A labeled figure with optional captions, for a `MetricRow`. */
export function Metric(props: MetricProps) {
  if (!useIsLargeText()) {
    return <ColumnMetric {...props} />;
  }
  return (
    <View accessible>
      <Row>
        <AppText variant="label" style={styles.label}>
          {props.label}
        </AppText>
        <Value {...props} isCompact={false} />
      </Row>
      <Captions {...props} />
    </View>
  );
}

/** A metric as a narrow column, whose text has no spare width for font scaling. */
export function ColumnMetric(props: MetricProps) {
  return (
    <View accessible style={styles.column}>
      <AppText variant="label" color="textMuted" hasFixedSize isFitted>
        {props.label}
      </AppText>
      <Value {...props} hasFixedSize />
      <Captions {...props} hasFixedSize />
    </View>
  );
}

interface MetricPartProps extends MetricProps {
  hasFixedSize?: boolean;
}

function Value({value, color, icon, isCompact, hasFixedSize}: MetricPartProps) {
  if (value === undefined) {
    return <Placeholder width={56} height={typography.value.lineHeight} />;
  }
  return (
    <Row gap={3}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText
        variant="value"
        color={color}
        hasFixedSize={hasFixedSize}
        isFitted
        style={[styles.value, isCompact && styles.compact]}>
        {value}
      </AppText>
    </Row>
  );
}

function Captions({
  caption,
  note,
  color,
  captionColor = color ?? 'textMuted',
  hasFixedSize,
}: MetricPartProps) {
  return (
    <>
      {caption !== undefined && (
        <AppText
          variant="footnote"
          color={captionColor}
          hasFixedSize={hasFixedSize}
          style={styles.caption}>
          {caption}
        </AppText>
      )}
      {note !== undefined && (
        <AppText
          variant="footnote"
          color="textMuted"
          hasFixedSize={hasFixedSize}
          style={styles.caption}>
          {note}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stack: {gap: spacing.tiny},
  label: {flex: 1},
  column: {flexGrow: 1, flexShrink: 1, gap: 1},
  value: {flexShrink: 1},
  caption: {letterSpacing: -0.2},
  compact: {fontSize: typography.body.fontSize},
});
