import {Text, type TextProps, type TextStyle} from 'react-native';

import {useColors} from '../../context/appearance.context';
import type {ColorName} from '../../theme/colors';
import {
  MAX_FONT_SCALE,
  type TextVariant,
  typography,
} from '../../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Reduces the font size until the text fits on one line. */
  isFitted?: boolean;
  /** Ignores the user's text size. It defaults to true for variants larger than `title`. */
  hasFixedSize?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isFitted,
  hasFixedSize = typography[variant].fontSize > typography.title.fontSize,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      allowFontScaling={!hasFixedSize}
      adjustsFontSizeToFit={isFitted}
      numberOfLines={isFitted ? 1 : undefined}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
