import {StyleSheet, View, type ViewProps} from 'react-native';

import {useColors} from '../../context/appearance.context';
import {radius, shadow, spacing} from '../../theme/layout';

export interface CardProps extends ViewProps {
  /** For a card inside a bottom sheet or another card. */
  isInset?: boolean;
}

export function Card({isInset, style, ...viewProps}: CardProps) {
  const colors = useColors();
  const surfaceStyle = isInset
    ? {backgroundColor: colors.input}
    : {backgroundColor: colors.surface, boxShadow: shadow.card};
  return <View style={[styles.card, surfaceStyle, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {padding: spacing.card, borderRadius: radius.card},
});
