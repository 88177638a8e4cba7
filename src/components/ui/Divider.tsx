import {StyleSheet, View} from 'react-native';

import {useColors} from '../../context/appearance.context';

export function Divider() {
  const colors = useColors();
  return <View style={[styles.line, {backgroundColor: colors.border}]} />;
}

const styles = StyleSheet.create({
  line: {height: 1},
});
