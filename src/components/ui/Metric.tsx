import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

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
}

export function Metric({
  label,
  value,
  caption,
  note,
  color,
  captionColor = color ?? 'textMuted',
  icon,
}: MetricProps) {
  return (
    <View accessible style={styles.metric}>
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      {value === undefined ? (
        <Placeholder width={72} height={typography.value.lineHeight} />
      ) : (
        <Row gap={3}>
          {icon && <Icon name={icon} size={14} color={color} />}
          <AppText variant="value" color={color} isFitted style={styles.value}>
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

/** Lays out metrics in even columns. A long figure widens its own column. */
export function MetricRow({children}: PropsWithChildren) {
  return (
    <Row align="flex-start" style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {flexWrap: 'wrap'},
  metric: {flexGrow: 1, minWidth: '20%', gap: 1},
  value: {flexShrink: 1},
});
