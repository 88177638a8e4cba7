import {StyleSheet} from 'react-native';

import {useColors} from '../../../context/appearance.context';
import type {Tone} from '../../../theme/colors';
import {radius, spacing} from '../../../theme/layout';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {Row} from '../Row';
import {type Action, TextButton} from '../TextButton';

interface NoticeProps {
  text: string;
  tone: Tone;
  /** Null omits the icon. */
  icon?: IconName | null;
  action?: Action;
}

export function Notice({
  text,
  tone,
  icon = 'alert-circle',
  action,
}: NoticeProps) {
  const colors = useColors();
  return (
    <Row
      aria-live="polite"
      style={[styles.notice, {backgroundColor: colors[`${tone}Tint`]}]}>
      {icon && <Icon name={icon} size={18} color={tone} />}
      <AppText variant="caption" color={tone} style={styles.text}>
        {text}
      </AppText>
      {action && <TextButton {...action} color="text" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.gap,
    borderRadius: radius.input,
  },
  text: {flex: 1, fontWeight: '600'},
});
