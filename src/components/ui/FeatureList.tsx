import type {Tone} from '../../theme/colors';
import {GroupedCard} from './GroupedCard';
import type {IconName} from './Icon';
import {ListRow} from './ListRow';

export interface Feature {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
}

export function FeatureList({features}: {features: Feature[]}) {
  return (
    <GroupedCard>
      {features.map(feature => (
        <ListRow key={feature.title} maxTitleLines={2} {...feature} />
      ))}
    </GroupedCard>
  );
}
