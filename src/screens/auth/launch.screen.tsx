import {StatusBar, StyleSheet, View} from 'react-native';

import {ErrorState} from '../../components/sync/ErrorState';
import {Logo} from '../../components/ui/Logo';
import {BrandScreen} from '../../components/ui/screen/BrandScreen';
import {useAppearance} from '../../context/appearance.context';

/** Shows the same picture as the native launch screen while stored data is read. */
export function LaunchScreen() {
  const {colors, colorScheme} = useAppearance();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening Aisleworth"
      style={[styles.screen, {backgroundColor: colors.background}]}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <Logo fill="primary" />
    </View>
  );
}

interface LaunchErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function LaunchErrorScreen(props: LaunchErrorScreenProps) {
  return (
    <BrandScreen>
      <ErrorState title="Couldn't open your data" {...props} />
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
