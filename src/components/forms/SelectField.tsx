import {StyleSheet} from 'react-native';

import {spacing} from '../../theme/layout';
import {AppText} from '../ui/AppText';
import {Icon, type IconName} from '../ui/Icon';
import {Touchable} from '../ui/Touchable';
import {Field, type FieldLayoutProps} from './Field';

interface SelectFieldProps extends FieldLayoutProps {
  /** Null shows "Optional". */
  valueText: string | null;
  /** Replaces the trailing chevron with a leading icon. */
  icon?: IconName;
  isExpanded: boolean;
  onPress: () => void;
}

/** A field whose value is chosen in a picker that its parent shows. */
export function SelectField({
  valueText,
  icon,
  isExpanded,
  onPress,
  ...layoutProps
}: SelectFieldProps) {
  const text = valueText ?? 'Optional';
  return (
    <Field isActive={isExpanded} {...layoutProps}>
      <Touchable
        aria-label={`${layoutProps.label}: ${text}`}
        aria-expanded={isExpanded}
        onPress={onPress}
        style={styles.button}>
        {icon && (
          <Icon
            name={icon}
            size={18}
            color={valueText ? 'accent' : 'textMuted'}
          />
        )}
        <AppText
          variant={valueText ? 'bodyStrong' : 'body'}
          color={valueText ? 'text' : 'textMuted'}
          numberOfLines={2}
          style={styles.text}>
          {text}
        </AppText>
        {!icon && (
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
        )}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.gap,
    paddingRight: spacing.small,
  },
  text: {flex: 1},
});
