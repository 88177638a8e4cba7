import type {ColorName} from '../../theme/colors';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

const HIT_SLOP = {top: 13, bottom: 13, left: 12, right: 12};

export interface Action {
  label: string;
  onPress: () => void;
}

export function TextButton({
  label,
  onPress,
  color = 'accent',
}: Action & {color?: ColorName}) {
  return (
    <Touchable hitSlop={HIT_SLOP} onPress={() => onPress()}>
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}
