import {View} from 'react-native';

import type {
  CameraState,
  Keychain,
  KeyValueStorage,
  Platform,
} from '../platform/platform';

export type FakePlatform = ReturnType<typeof createFakePlatform>;

/**
 * Creates an in-memory Platform whose functions are Jest mocks. The camera and
 * the date picker are views that expose their props to `fireEvent`.
 */
export function createFakePlatform(cameraOverrides: Partial<CameraState> = {}) {
  const networkListeners = new Set<(isConnected: boolean) => void>();
  const cameraState: CameraState = {
    permission: 'granted',
    hasDevice: true,
    hasTorch: true,
    requestPermission: jest.fn(async () => {}),
    ...cameraOverrides,
  };

  const platform: Platform = {
    useCameraState: () => cameraState,
    BarcodeCamera: props => <View testID="camera" {...props} />,
    DatePicker: props => <View testID="date-picker" {...props} />,
    KeepAwake: () => <View testID="keep-awake" />,
    keychain: createFakeKeychain(),
    storage: createFakeStorage(),
    authBrowser: {
      redirectUri: 'aisleworth://callback',
      open: jest.fn(async () => null),
    },
    crashReporter: {reportError: jest.fn(), recordNavigation: jest.fn()},
    subscribeToNetwork: listener => {
      networkListeners.add(listener);
      return () => networkListeners.delete(listener);
    },
    subscribeToDeepLinks: jest.fn(() => () => {}),
    openUrl: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    shareFiles: jest.fn(async () => 'shared' as const),
    removeSharedFiles: jest.fn(async () => {}),
    pickSpreadsheet: jest.fn(async () => null),
    triggerHaptic: jest.fn(),
    playSound: jest.fn(),
  };

  function reportNetworkState(isConnected: boolean): void {
    networkListeners.forEach(listener => listener(isConnected));
  }

  return {...platform, cameraState, reportNetworkState};
}

function createFakeKeychain(): Keychain {
  let storedSecret: string | null = null;
  return {
    getSecret: jest.fn(async () => storedSecret),
    setSecret: jest.fn(async secret => {
      storedSecret = secret;
    }),
    removeSecret: jest.fn(async () => {
      storedSecret = null;
    }),
  };
}

export function createFakeStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getAllKeys: jest.fn(async () => [...values.keys()]),
    getMany: jest.fn(async (keys: string[]) =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    ),
    setMany: jest.fn(async (entries: Record<string, string>) =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    ),
    removeMany: jest.fn(async (keys: string[]) =>
      keys.forEach(key => values.delete(key)),
    ),
  };
}
