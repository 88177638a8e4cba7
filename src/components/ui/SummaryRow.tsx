import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ColorName} from '../../theme/colors';
import {spacing} from '../../theme/layout';
import {AppText} from './AppText';
import {Card} from './Card';
import {Icon} from './Icon';
import {Row} from './Row';
import {Touchable} from './Touchable';

interface SummaryRowProps extends PropsWithChildren {
  leading: ReactNode;
  title: string;
  subtitle: ReactNode;
  maxSubtitleLines?: number;
}

/** An image or icon, two lines of text, and `children` at the trailing edge. */
export function SummaryRow({
  leading,
  title,
  subtitle,
  maxSubtitleLines = 2,
  children,
}: SummaryRowProps) {
  return (
    <Row gap={spacing.gap}>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          color="textMuted"
          numberOfLines={maxSubtitleLines}>
          {subtitle}
        </AppText>
      </View>
      {children}
    </Row>
  );
}

/** A `SummaryRow` as a card that opens something. It ends in a chevron by default. */
export function SummaryCard({
  onPress,
  children = <Icon name="chevron-forward" size={18} />,
  ...rowProps
}: SummaryRowProps & {onPress: () => void}) {
  return (
    <Touchable onPress={onPress}>
      <Card>
        <SummaryRow {...rowProps}>{children}</SummaryRow>
      </Card>
    </Touchable>
  );
}

interface TrailingFigureProps {
  value: string;
  caption: string;
  color?: ColorName;
}

export function TrailingFigure({value, caption, color}: TrailingFigureProps) {
  return (
    <View style={styles.figure}>
      <AppText variant="bodyStrong" color={color}>
        {value}
      </AppText>
      <AppText variant="footnote" color="textMuted">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1, gap: 1},
  figure: {alignItems: 'flex-end', gap: 3},
});
