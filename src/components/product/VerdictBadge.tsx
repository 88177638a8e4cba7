import type {Verdict} from '../../models/verdict/verdict';
import {Badge, GradientBadge} from '../ui/Badge';
import {getVerdictAppearance} from './verdictText';

/** The verdict in a list row. Checking and an ordinary Skip are muted. */
export function VerdictBadge({verdict}: {verdict: Verdict}) {
  const {label, icon, gradient} = getVerdictAppearance(verdict);
  switch (gradient) {
    case 'neutral':
      return <Badge label={label} tone="neutral" />;
    case 'brand':
      return <Badge label={label} tone="accent" />;
    default:
      return <GradientBadge label={label} icon={icon} gradient={gradient} />;
  }
}
