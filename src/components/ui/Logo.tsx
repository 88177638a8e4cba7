import Svg, {Rect} from 'react-native-svg';

import {useColors} from '../../context/appearance.context';
import {type ColorName, fixedColors} from '../../theme/colors';

const SIZE = 104;
const BASELINE = 80;
const BARS = [
  {x: 22, width: 7, height: 20, fill: fixedColors.onPrimary},
  {x: 33, width: 4, height: 28, fill: fixedColors.onPrimary},
  {x: 41, width: 9, height: 36, fill: fixedColors.onPrimary},
  {x: 54, width: 4, height: 43, fill: fixedColors.onPrimary},
  {x: 62, width: 5, height: 49, fill: fixedColors.onPrimary},
  {x: 71, width: 11, height: 58, fill: fixedColors.logoHighlight},
];

export function Logo({fill}: {fill: ColorName}) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={SIZE} height={SIZE}>
      <Rect width={SIZE} height={SIZE} rx={29} fill={colors[fill]} />
      {BARS.map(bar => (
        <Rect key={bar.x} y={BASELINE - bar.height} rx={2} {...bar} />
      ))}
    </Svg>
  );
}
