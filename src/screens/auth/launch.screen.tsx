import {StyleSheet, View} from 'react-native';

import {ErrorState} from '../../components/sync/ErrorState';
import {Logo} from '../../components/ui/Logo';
import {PlainScreen} from '../../components/ui/screen/PlainScreen';

/** Continues the native launch screen while stored data is read. */
export function LaunchScreen() {
  return (
    <PlainScreen>
      <View
        accessible
        role="progressbar"
        aria-label="Opening Aisleworth"
        style={styles.logo}>
        <Logo />
      </View>
    </PlainScreen>
  );
}

interface LaunchErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function LaunchErrorScreen(props: LaunchErrorScreenProps) {
  return (
    <PlainScreen>
      <ErrorState title="Couldn't open your data" {...props} />
    </PlainScreen>
  );
}

const styles = StyleSheet.create({
  logo: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
