import type {ColorName} from '../../theme/colors';
import {AppText} from './AppText';

interface LabeledFigureProps {
  label: string;
  value: string;
  color?: ColorName;
}

/** A label and its figure on one line, for example "Fees $6.00". */
export function LabeledFigure({label, value, color}: LabeledFigureProps) {
  return (
    <AppText variant="caption" color="textMuted">
      {`${label} `}
      <AppText variant="captionStrong" color={color}>
        {value}
      </AppText>
    </AppText>
  );
}
