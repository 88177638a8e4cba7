import type {Platform} from '../../src/platform/platform';
import {fakeAuthBrowser} from './fakeAuthBrowser';
import {FakeBarcodeCamera} from './FakeBarcodeCamera';
import {grantCameraPermission, useFakeCameraState} from './fakeCamera';
import {FakeDatePicker} from './FakeDatePicker';
import {downloadFiles, pickSpreadsheet} from './fakeFiles';
import {fakeKeychain, fakeStorage} from './fakeStorage';
import {previewControls} from './previewControls';

function subscribeToNetwork(listener: (isConnected: boolean) => void) {
  const reportState = () => listener(navigator.onLine);
  window.addEventListener('online', reportState);
  window.addEventListener('offline', reportState);
  reportState();
  return () => {
    window.removeEventListener('online', reportState);
    window.removeEventListener('offline', reportState);
  };
}

export function createPreviewPlatform(apiUrl: string): Platform {
  return {
    useCameraState: useFakeCameraState,
    BarcodeCamera: props => <FakeBarcodeCamera {...props} apiUrl={apiUrl} />,
    DatePicker: FakeDatePicker,
    KeepAwake: () => null,
    keychain: fakeKeychain,
    storage: fakeStorage,
    authBrowser: fakeAuthBrowser,
    crashReporter: {
      reportError: error => console.error(error),
      recordNavigation: routeName => console.debug('Navigated to', routeName),
    },
    subscribeToNetwork,
    // The app's URL scheme cannot open a browser tab.
    subscribeToDeepLinks: () => () => {},
    openUrl: async url => {
      previewControls.openedUrls.push(url);
      window.open(url, '_blank', 'noopener');
    },
    // Acts as a user who turns the camera on in the phone's settings.
    openSettings: grantCameraPermission,
    shareFiles: downloadFiles,
    // Downloads belong to the browser.
    removeSharedFiles: async () => {},
    pickSpreadsheet,
    triggerHaptic: type => previewControls.triggeredHaptics.push(type),
    playSound: name => previewControls.playedSounds.push(name),
  };
}
