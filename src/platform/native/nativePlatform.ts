import KeepAwake from '@sayem314/react-native-keep-awake';
import {Linking} from 'react-native';

import type {Platform} from '../platform';
import {authBrowser} from './authBrowser';
import {BarcodeCamera} from './BarcodeCamera';
import {startCrashReporter} from './crashReporter';
import {DatePicker} from './DatePicker';
import {subscribeToDeepLinks} from './deepLinks';
import {triggerHaptic} from './haptics';
import {keychain} from './keychain';
import {subscribeToNetwork} from './network';
import {pickSpreadsheet} from './pickSpreadsheet';
import {removeSharedFiles, shareFiles} from './shareFiles';
import {createSoundPlayer} from './sounds';
import {storage} from './storage';
import {useCameraState} from './useCameraState';

export function createNativePlatform(sentryDsn: string | undefined): Platform {
  const crashReporter = startCrashReporter(sentryDsn);
  return {
    crashReporter,
    useCameraState,
    BarcodeCamera,
    DatePicker,
    KeepAwake,
    keychain,
    storage,
    authBrowser,
    subscribeToNetwork,
    subscribeToDeepLinks,
    openUrl: url => Linking.openURL(url),
    openSettings: () => Linking.openSettings(),
    shareFiles,
    removeSharedFiles,
    pickSpreadsheet,
    triggerHaptic,
    playSound: createSoundPlayer(crashReporter.reportError),
  };
}
