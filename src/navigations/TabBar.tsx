import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {Keyboard, StyleSheet, View} from 'react-native';

import {AppText} from '../components/ui/AppText';
import {Icon} from '../components/ui/Icon';
import {Touchable} from '../components/ui/Touchable';
import {useColors} from '../context/appearance.context';
import {radius, spacing} from '../theme/layout';

const TABS = [
  {routeName: 'Scan', label: 'Scan', icon: 'barcode'},
  {routeName: 'Search', label: 'Search', icon: 'search'},
  {routeName: 'BuyLists', label: 'Buy Lists', icon: 'bag-handle'},
  {routeName: 'Reports', label: 'Reports', icon: 'stats-chart'},
  {routeName: 'Settings', label: 'Settings', icon: 'settings'},
] as const;

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const colors = useColors();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: Math.max(insets.bottom, spacing.small),
  };

  function openTab(routeName: string): void {
    // Blurs the focused field, which saves a setting that is being edited.
    Keyboard.dismiss();
    navigation.navigate(routeName);
  }

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {TABS.map(({routeName, label, icon}) => {
        const isSelected = state.routeNames[state.index] === routeName;
        const color = isSelected ? 'accent' : 'textMuted';
        const backgroundColor = isSelected ? colors.accentTint : colors.surface;
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => openTab(routeName)}
            style={styles.tab}>
            <View style={[styles.iconFrame, {backgroundColor}]}>
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                size={22}
                color={color}
              />
            </View>
            <AppText
              variant="footnoteStrong"
              color={color}
              isFitted
              style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', borderTopWidth: 1},
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.small},
  iconFrame: {
    width: 54,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  label: {fontSize: 11, marginHorizontal: spacing.tiny},
});
