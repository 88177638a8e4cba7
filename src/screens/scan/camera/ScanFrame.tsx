import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import type {ScanArea} from '../../../platform/platform';
import {fixedColors} from '../../../theme/colors';

const CORNER_SIZE = 32;
const CORNER_PATH = 'M2 26V18A16 16 0 0 1 18 2H30';
const CORNER_STYLES = [
  {top: 0, left: 0},
  {top: 0, right: 0, transform: [{scaleX: -1}]},
  {bottom: 0, left: 0, transform: [{scaleY: -1}]},
  {bottom: 0, right: 0, transform: [{scale: -1}]},
];

interface ScanFrameProps {
  isHighlighted: boolean;
  /** Reports the frame's position in its parent. */
  onAreaChange: (area: ScanArea) => void;
}

/** The corner marks around the area in which barcodes are read. */
export function ScanFrame({isHighlighted, onAreaChange}: ScanFrameProps) {
  const color = isHighlighted
    ? fixedColors.logoHighlight
    : fixedColors.onPrimary;

  function handleLayout({nativeEvent}: LayoutChangeEvent): void {
    const {x, y, width, height} = nativeEvent.layout;
    onAreaChange({left: x, top: y, width, height});
  }

  return (
    <View
      accessible
      role="img"
      aria-label="Camera. Line up the barcode"
      onLayout={handleLayout}
      style={styles.frame}>
      {CORNER_STYLES.map((cornerStyle, index) => (
        <View key={index} style={[styles.corner, cornerStyle]}>
          <Svg width={CORNER_SIZE} height={CORNER_SIZE}>
            <Path
              d={CORNER_PATH}
              fill="none"
              stroke={color}
              strokeWidth={4}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignSelf: 'center',
    width: 240,
    minHeight: 60,
    maxHeight: 128,
    marginVertical: 2,
    pointerEvents: 'none',
  },
  corner: {position: 'absolute'},
});
