import Svg, {Rect} from 'react-native-svg';

import {fixedColors} from '../theme/colors';

const BASELINE = 80;
const BARS = [
  {x: 22, width: 7, height: 20, fill: fixedColors.onPrimary},
  {x: 33, width: 4, height: 28, fill: fixedColors.onPrimary},
  {x: 41, width: 9, height: 36, fill: fixedColors.onPrimary},
  {x: 54, width: 4, height: 43, fill: fixedColors.onPrimary},
  {x: 62, width: 5, height: 49, fill: fixedColors.onPrimary},
  {x: 71, width: 11, height: 58, fill: fixedColors.logoHighlight},
];

export function Logo({size = 104}: {size?: number}) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 104 104">
      <Rect width={104} height={104} rx={29} fill={fixedColors.primary} />
      {BARS.map(bar => (
        <Rect key={bar.x} y={BASELINE - bar.height} rx={2} {...bar} />
      ))}
    </Svg>
  );
}
