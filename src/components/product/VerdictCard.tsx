import type {ReactNode, Ref} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {useColors} from '../../context/appearance.context';
import type {Tone} from '../../theme/colors';
import {radius, spacing} from '../../theme/layout';
import type {ViewHandle} from '../forms/FormScrollView';

interface VerdictCardProps extends ViewProps {
  ref?: Ref<ViewHandle>;
  tone: Tone;
  header: ReactNode;
}

/** A card that is outlined in `tone`, with a header in its tint. */
export function VerdictCard({
  tone,
  header,
  children,
  ...viewProps
}: VerdictCardProps) {
  const colors = useColors();
  const colorStyle = {
    backgroundColor: colors.surface,
    borderColor: colors[`${tone}Outline`],
  };
  return (
    <View style={[styles.card, colorStyle]} {...viewProps}>
      <View style={[styles.section, {backgroundColor: colors[`${tone}Tint`]}]}>
        {header}
      </View>
      <View style={[styles.section, styles.body]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: radius.card, borderWidth: 1.5, overflow: 'hidden'},
  section: {paddingHorizontal: spacing.gap, paddingVertical: 10},
  body: {gap: spacing.small},
});
