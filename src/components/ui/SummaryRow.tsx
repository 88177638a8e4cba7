import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useIsLargeText} from '../../hooks/useFontScale';
import type {ColorName, Tone} from '../../theme/colors';
import {spacing} from '../../theme/layout';
import {AppText} from './AppText';
import {CardRow, GroupedCard} from './GroupedCard';
import {Chevron, type IconName} from './Icon';
import {IconTile} from './IconTile';
import {Row} from './Row';
import {Touchable} from './Touchable';

export interface SummaryRowProps extends PropsWithChildren {
  title: string;
  subtitle?: ReactNode;
  /** A third line, below `subtitle`. */
  detail?: ReactNode;
  /** Drawn on a tile in the color of `tone`. */
  icon?: IconName;
  tone?: Tone;
  /** An image, instead of `icon`. */
  leading?: ReactNode;
  titleColor?: ColorName;
  maxTitleLines?: number;
  maxSubtitleLines?: number;
}

/**
 * An image or icon, lines of text, and `children` at the trailing edge. With
 * large text, the title may always wrap and the subtitle may take one more line.
 */
export function SummaryRow({
  title,
  subtitle,
  detail,
  icon,
  tone,
  leading,
  titleColor,
  maxTitleLines = 1,
  maxSubtitleLines = 2,
  children,
}: SummaryRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <Row gap={isLargeText ? spacing.small : spacing.gap}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          color={titleColor}
          numberOfLines={
            isLargeText ? Math.max(maxTitleLines, 2) : maxTitleLines
          }>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText
            variant="caption"
            color="textMuted"
            numberOfLines={
              isLargeText ? maxSubtitleLines + 1 : maxSubtitleLines
            }>
            {subtitle}
          </AppText>
        )}
        {detail}
      </View>
      {children}
    </Row>
  );
}

/** A `SummaryRow` as a pressable card. It ends in a chevron by default. */
export function SummaryCard({
  onPress,
  children = <Chevron />,
  ...rowProps
}: SummaryRowProps & {onPress: () => void}) {
  return (
    <Touchable onPress={onPress}>
      <GroupedCard>
        <CardRow>
          <SummaryRow {...rowProps}>{children}</SummaryRow>
        </CardRow>
      </GroupedCard>
    </Touchable>
  );
}

interface TrailingFigureProps {
  value: string;
  caption?: string;
  color?: ColorName;
  captionColor?: ColorName;
}

export function TrailingFigure({
  value,
  caption,
  color,
  captionColor,
}: TrailingFigureProps) {
  return (
    <View style={styles.figure}>
      <AppText variant="bodyStrong" color={color}>
        {value}
      </AppText>
      {caption !== undefined && (
        <AppText
          variant={captionColor ? 'footnoteStrong' : 'footnote'}
          color={captionColor ?? 'textMuted'}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1, gap: 1},
  figure: {alignItems: 'flex-end', gap: 2},
});
