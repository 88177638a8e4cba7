import type {HapticType, SoundName} from '../../src/platform/platform';
import {isCameraActive, reportFrames, updateCameraSettings} from './fakeCamera';
import {setKeyboardVisible} from './fakeKeyboard';
import {fakeKeychain, fakeStorage} from './fakeStorage';

const openedUrls: string[] = [];
const triggeredHaptics: HapticType[] = [];
const playedSounds: SoundName[] = [];

/** Controls the fakes from end-to-end tests and the browser's console. */
export const previewControls = {
  keychain: fakeKeychain,
  storage: fakeStorage,
  openedUrls,
  triggeredHaptics,
  playedSounds,
  isCameraActive,
  reportFrames,
  updateCameraSettings,
  setKeyboardVisible,
};

declare global {
  interface Window {
    preview: typeof previewControls;
  }
}
