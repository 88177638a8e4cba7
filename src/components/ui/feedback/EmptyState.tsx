import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Tone} from '../../../theme/colors';
import {spacing} from '../../../theme/layout';
import {AppText} from '../AppText';
import {Button} from '../Button';
import type {IconName} from '../Icon';
import {IconTile} from '../IconTile';
import type {Action} from '../TextButton';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
  action?: Action;
}

export function EmptyState({
  icon,
  tone,
  title,
  text,
  action,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={76} />
      <AppText
        role="heading"
        variant="title"
        align="center"
        style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {text}
      </AppText>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.section,
  },
  title: {marginTop: 6},
  action: {minWidth: 168, marginVertical: 10},
});
