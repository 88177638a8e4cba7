import {AppRegistry} from 'react-native';

import {name as appName} from '../../app.json';
import {App} from '../../src/App';
import {keepBarcodeFocus} from './keepBarcodeFocus';
import {previewControls} from './previewControls';
import {createPreviewPlatform} from './previewPlatform';

async function startPreview() {
  const response = await fetch('/config.json');
  const {apiUrl}: {apiUrl: string} = await response.json();
  const config = {apiUrl, privacyPolicyUrl: `${apiUrl}/dev`};
  const platform = createPreviewPlatform(apiUrl);
  const Root = () => <App platform={platform} config={config} />;

  AppRegistry.registerComponent(appName, () => Root);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
  });
}

window.preview = previewControls;
window.addEventListener('keydown', keepBarcodeFocus, {capture: true});
void startPreview();
