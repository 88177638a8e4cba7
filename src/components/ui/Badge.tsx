import {StyleSheet} from 'react-native';

import {useColors} from '../../context/appearance.context';
import type {Tone} from '../../theme/colors';
import {radius, spacing} from '../../theme/layout';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Row} from './Row';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Badge({label, tone, icon, trailingIcon}: BadgeProps) {
  const colors = useColors();
  return (
    <Row
      gap={spacing.tiny}
      style={[styles.badge, {backgroundColor: colors[`${tone}Tint`]}]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText variant="footnoteStrong" color={tone} numberOfLines={1}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={13} color={tone} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
    borderRadius: radius.badge,
  },
});
