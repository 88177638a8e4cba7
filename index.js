// Defines crypto.getRandomValues, so it must load before uuid.
import 'react-native-get-random-values';

import {API_URL, PRIVACY_POLICY_URL, SENTRY_DSN} from '@env';
import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {App} from './src/App';
import {createNativePlatform} from './src/platform/native/nativePlatform';

const platform = createNativePlatform(SENTRY_DSN);
// A release bundle never uses the defaults: metro.config.js requires both settings.
const config = {
  apiUrl: API_URL || 'http://localhost:8000',
  privacyPolicyUrl: PRIVACY_POLICY_URL || 'https://example.com/privacy',
};

function Root() {
  return <App platform={platform} config={config} />;
}

AppRegistry.registerComponent(appName, () => Root);
