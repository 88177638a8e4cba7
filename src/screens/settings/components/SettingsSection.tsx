import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/ui/AppText';
import {Card} from '../../../components/ui/Card';
import {spacing} from '../../../theme/layout';

export function SettingsSection({
  title,
  children,
}: PropsWithChildren<{title: string}>) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label" color="textMuted">
        {title}
      </AppText>
      <Card style={styles.section}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.small},
});
