import {StyleSheet, View} from 'react-native';

import {fixedColors} from '../../theme/colors';
import {radius, shadow, spacing} from '../../theme/layout';
import {Icon} from './Icon';
import type {IconAction} from './IconButton';
import {Touchable} from './Touchable';

const DIAMETER = 60;

export function FloatingButton({icon, label, onPress}: IconAction) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={30} color="onPrimary" />
    </Touchable>
  );
}

/** Ends a list, so that its last row can scroll clear of the button. */
export function FloatingButtonSpacer() {
  return <View style={styles.spacer} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: fixedColors.primary,
    boxShadow: shadow.floating,
  },
  spacer: {height: DIAMETER},
});
