import {omit, pick} from 'es-toolkit';
import type {PressableProps} from 'react-native';

import {CardRow} from './GroupedCard';
import {Chevron} from './Icon';
import {SummaryRow, type SummaryRowProps} from './SummaryRow';
import {Touchable} from './Touchable';

const PRESSABLE_PROP_NAMES = [
  'accessibilityActions',
  'aria-checked',
  'aria-expanded',
  'aria-label',
  'disabled',
  'onAccessibilityAction',
  'onPress',
  'role',
] as const;

type ListRowProps = SummaryRowProps &
  Pick<PressableProps, (typeof PRESSABLE_PROP_NAMES)[number]>;

/**
 * A `SummaryRow` with the padding of a `GroupedCard` or a grouped list. With
 * `onPress`, it is a button and ends in a chevron by default.
 */
export function ListRow({children, ...props}: ListRowProps) {
  const row = (
    <CardRow>
      <SummaryRow {...omit(props, PRESSABLE_PROP_NAMES)}>
        {children ?? (props.onPress && <Chevron />)}
      </SummaryRow>
    </CardRow>
  );
  if (!props.onPress) {
    return row;
  }
  return <Touchable {...pick(props, PRESSABLE_PROP_NAMES)}>{row}</Touchable>;
}
