import {StyleSheet, View} from 'react-native';

import {spacing} from '../../theme/layout';
import {Icon, type IconName} from '../ui/Icon';

/** An icon for the `leading` slot of a `TextField`. */
export function FieldIcon({name}: {name: IconName}) {
  return (
    <View style={styles.icon}>
      <Icon name={name} size={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {marginLeft: spacing.gap, marginRight: -spacing.tiny},
});
