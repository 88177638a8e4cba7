import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';

import {useColors} from '../../context/appearance.context';
import type {ColorName} from '../../theme/colors';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({name, size = 20, color = 'textMuted'}: IconProps) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

/** Marks a row that opens a screen or a bottom sheet. */
export function Chevron() {
  return <Icon name="chevron-forward" size={18} />;
}
