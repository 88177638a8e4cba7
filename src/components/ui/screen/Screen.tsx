import type {PropsWithChildren, ReactNode} from 'react';
import {KeyboardAvoidingView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useColors} from '../../../context/appearance.context';
import {useBottomPadding} from '../../../hooks/useBottomPadding';
import {shadow, size, spacing} from '../../../theme/layout';
import {AppText} from '../AppText';
import {type IconAction, IconButton} from '../IconButton';
import {Row} from '../Row';

interface HeaderProps {
  title: string;
  onBack?: () => void;
  actions?: IconAction[];
}

interface ScreenProps extends HeaderProps, PropsWithChildren {
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
}

export function Screen({footer, children, ...headerProps}: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const screenStyle = {
    backgroundColor: colors.background,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, screenStyle]}>
      <StatusBar barStyle="light-content" />
      <Header {...headerProps} />
      <View style={styles.fill}>{children}</View>
      {footer && <Footer>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

function Header({title, onBack, actions = []}: HeaderProps) {
  const colors = useColors();
  const {top} = useSafeAreaInsets();
  return (
    <View style={{backgroundColor: colors.primary, paddingTop: top}}>
      <Row gap={0} style={styles.header}>
        {onBack && (
          <IconButton
            icon="chevron-back"
            label="Back"
            color="onPrimary"
            onPress={onBack}
          />
        )}
        <AppText
          role="heading"
          variant="header"
          color="onPrimary"
          numberOfLines={1}
          style={[styles.fill, onBack ? styles.titleAfterBack : styles.title]}>
          {title}
        </AppText>
        {actions.map(action => (
          <IconButton key={action.label} color="onPrimary" {...action} />
        ))}
      </Row>
    </View>
  );
}

function Footer({children}: PropsWithChildren) {
  const colors = useColors();
  const paddingBottom = useBottomPadding();
  return (
    <Row
      align="stretch"
      style={[styles.footer, {backgroundColor: colors.surface, paddingBottom}]}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  header: {minHeight: size.header, paddingHorizontal: 6},
  title: {marginLeft: 10},
  titleAfterBack: {marginLeft: spacing.tiny},
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: 10,
    boxShadow: shadow.bar,
  },
});
