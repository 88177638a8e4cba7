import {StyleSheet} from 'react-native';

import type {Tone} from '../../theme/colors';
import {radius, spacing} from '../../theme/layout';
import {Card} from './Card';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {SummaryRow} from './SummaryRow';

export interface Feature {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
}

export function FeatureList({features}: {features: Feature[]}) {
  return (
    <Card style={styles.card}>
      {features.map(({icon, tone, ...textProps}) => (
        <SummaryRow
          key={textProps.title}
          leading={<IconTile icon={icon} tone={tone} />}
          {...textProps}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.gutter,
    padding: spacing.gutter,
    borderRadius: radius.card,
  },
});
