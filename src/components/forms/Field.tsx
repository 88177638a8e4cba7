import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {useColors} from '../../context/appearance.context';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {radius, size} from '../../theme/layout';
import {AppText} from '../ui/AppText';

export interface FieldLayoutProps {
  label: string;
  /** Gives the label to screen readers only. */
  isLabelHidden?: boolean;
  /** Takes an equal share of its row. */
  isWide?: boolean;
  /** For a field directly on the screen, outside any card or bottom sheet. */
  isOnBackground?: boolean;
  error?: string;
  /** Draws the error outline when the parent shows the message. */
  isInvalid?: boolean;
  /** A shorter field, for the trailing edge of a row. */
  isCompact?: boolean;
}

interface FieldProps extends FieldLayoutProps, PropsWithChildren {
  isActive: boolean;
}

/** The label, outline and error message around an input. */
export function Field({
  label,
  isLabelHidden,
  isWide,
  isOnBackground,
  error,
  isInvalid = error !== undefined,
  isCompact,
  isActive,
  children,
}: FieldProps) {
  const colors = useColors();
  const validBorderColor = isActive ? colors.accent : colors.controlBorder;
  const colorStyle = {
    backgroundColor: isOnBackground ? colors.surface : colors.input,
    borderColor: isInvalid ? colors.danger : validBorderColor,
  };

  return (
    <View style={[styles.field, isWide && styles.wide]}>
      {!isLabelHidden && (
        <AppText
          aria-hidden
          variant="label"
          color="textMuted"
          numberOfLines={1}>
          {label}
        </AppText>
      )}
      <View style={[styles.box, isCompact && styles.compactBox, colorStyle]}>
        {children}
      </View>
      <FieldError error={error} />
    </View>
  );
}

export function FieldError({error}: {error: string | undefined}) {
  useAnnouncement(error);
  if (!error) {
    return null;
  }
  return (
    <AppText role="alert" variant="footnoteStrong" color="danger">
      {error}
    </AppText>
  );
}

const styles = StyleSheet.create({
  field: {gap: 5},
  wide: {flex: 1},
  box: {
    minHeight: size.input,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.input,
    borderWidth: 1,
  },
  compactBox: {minHeight: size.compactInput, borderRadius: 12},
});
