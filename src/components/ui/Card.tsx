import {StyleSheet, View, type ViewProps} from 'react-native';

import {useColors} from '../../context/appearance.context';
import {radius, spacing} from '../../theme/layout';

interface CardProps extends ViewProps {
  /** For a card inside a sheet or another card. */
  isInset?: boolean;
}

export function Card({isInset, style, ...viewProps}: CardProps) {
  const colors = useColors();
  const colorStyle = {
    backgroundColor: isInset ? colors.background : colors.surface,
    borderColor: colors.border,
  };
  return <View style={[styles.card, colorStyle, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {padding: spacing.gap, borderRadius: radius.card, borderWidth: 1},
});
