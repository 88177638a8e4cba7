import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';

import {spacing} from '../../theme/layout';

interface RowProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
}

export function Row({
  gap = spacing.small,
  align = 'center',
  style,
  ...viewProps
}: RowProps) {
  return (
    <View
      style={[
        styles.row,
        {columnGap: gap, rowGap: gap, alignItems: align},
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
});
