import {StyleSheet, View} from 'react-native';

import {fixedColors} from '../../../theme/colors';
import {radius} from '../../../theme/layout';

const CORNER_POSITIONS = [
  {top: 0, left: 0},
  {top: 0, right: 0},
  {bottom: 0, right: 0},
  {bottom: 0, left: 0},
];

/** The corner marks that the user lines a barcode up in. */
export function ScanFrame({isHighlighted}: {isHighlighted: boolean}) {
  const borderColor = isHighlighted
    ? fixedColors.logoHighlight
    : fixedColors.onPrimary;
  return (
    <View style={styles.frame}>
      {CORNER_POSITIONS.map((position, index) => (
        <View
          key={index}
          style={[
            styles.corner,
            position,
            {borderColor, transform: [{rotate: `${index * 90}deg`}]},
          ]}
        />
      ))}
      <View style={styles.line} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, justifyContent: 'center'},
  corner: {
    position: 'absolute',
    width: 30,
    height: 30,
    borderTopWidth: 3.5,
    borderLeftWidth: 3.5,
    borderTopLeftRadius: radius.card,
  },
  line: {
    height: 2,
    marginHorizontal: 18,
    borderRadius: 1,
    backgroundColor: fixedColors.cameraScanLine,
  },
});
