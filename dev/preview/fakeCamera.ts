import {useSyncExternalStore} from 'react';

import type {BarcodeRead, CameraState} from '../../src/platform/platform';

const STORAGE_KEY = 'cameraSettings';
const FRAME_INTERVAL_MS = 33;

export interface CameraSettings extends Omit<CameraState, 'requestPermission'> {
  areSamplesVisible: boolean;
}

const DEFAULT_SETTINGS: CameraSettings = {
  permission: 'not_requested',
  hasDevice: true,
  hasTorch: true,
  areSamplesVisible: true,
};

const settingsListeners = new Set<() => void>();
const frameListeners = new Set<(reads: BarcodeRead[]) => void>();

// Stored, because a phone keeps the permission when the app restarts.
let settings: CameraSettings = {
  ...DEFAULT_SETTINGS,
  ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
};

function subscribeToSettings(listener: () => void) {
  settingsListeners.add(listener);
  return () => {
    settingsListeners.delete(listener);
  };
}

export function updateCameraSettings(changes: Partial<CameraSettings>) {
  settings = {...settings, ...changes};
  localStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
  settingsListeners.forEach(listener => listener());
}

export async function grantCameraPermission() {
  updateCameraSettings({permission: 'granted'});
}

export function useCameraSettings() {
  return useSyncExternalStore(subscribeToSettings, () => settings);
}

export function useFakeCameraState(): CameraState {
  return {...useCameraSettings(), requestPermission: grantCameraPermission};
}

export function subscribeToFrames(listener: (reads: BarcodeRead[]) => void) {
  frameListeners.add(listener);
  return () => {
    frameListeners.delete(listener);
  };
}

export function isCameraActive() {
  return frameListeners.size > 0;
}

/** Reports each element of `frames` at a camera's frame rate. */
export async function reportFrames(frames: BarcodeRead[][]) {
  for (const reads of frames) {
    frameListeners.forEach(listener => listener(reads));
    await new Promise<void>(resolve => setTimeout(resolve, FRAME_INTERVAL_MS));
  }
}
