import type {HapticType} from '../../src/platform/platform';
import {isCameraActive, reportFrames, updateCameraSettings} from './fakeCamera';
import {fakeKeychain, fakeStorage} from './fakeStorage';

const openedUrls: string[] = [];
const triggeredHaptics: HapticType[] = [];

/** Controls the fakes from end-to-end tests and the browser's console. */
export const previewControls = {
  keychain: fakeKeychain,
  storage: fakeStorage,
  openedUrls,
  triggeredHaptics,
  isCameraActive,
  reportFrames,
  updateCameraSettings,
};

declare global {
  interface Window {
    preview: typeof previewControls;
  }
}
