import {act, renderHook, renderHookAsync} from '@testing-library/react-native';
import {
  type CameraDevice,
  getDefaultCameraDevice,
  type PermissionStatus,
  useCameraPermission,
} from 'react-native-vision-camera';

import {useCameraState} from './useCameraState';

jest.mock('react-native-vision-camera', () => ({
  getDefaultCameraDevice: jest.fn(),
  useCameraPermission: jest.fn(),
}));

function mockPermissionStatus(status: PermissionStatus) {
  jest.mocked(useCameraPermission).mockReturnValue({
    status,
    hasPermission: status === 'authorized',
    canRequestPermission: status === 'not-determined',
    requestPermission: async () => status === 'authorized',
  });
}

describe('useCameraState', () => {
  beforeEach(() => {
    mockPermissionStatus('authorized');
    jest
      .mocked(getDefaultCameraDevice)
      .mockResolvedValue({hasTorch: true} as CameraDevice);
  });

  it.each([
    ['not-determined', 'not_requested'],
    ['authorized', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ] as const)(
    'maps the status %s to %s',
    async (status, expectedPermission) => {
      mockPermissionStatus(status);

      const {result} = await renderHookAsync(useCameraState);

      expect(result.current.permission).toBe(expectedPermission);
    },
  );

  it('reports a denial that leaves the status not-determined', async () => {
    mockPermissionStatus('not-determined');
    const {result} = await renderHookAsync(useCameraState);

    await act(() => result.current.requestPermission());

    expect(result.current.permission).toBe('denied');
  });

  it('reports a permission granted in settings after a denial', async () => {
    mockPermissionStatus('not-determined');
    const {result, rerenderAsync} = await renderHookAsync(useCameraState);
    await act(() => result.current.requestPermission());

    mockPermissionStatus('authorized');
    await rerenderAsync({});

    expect(result.current.permission).toBe('granted');
  });

  it("reports the back camera's torch", async () => {
    const {result} = await renderHookAsync(useCameraState);

    expect(result.current.hasTorch).toBe(true);
  });

  it('assumes a device until the lookup finishes', () => {
    jest.mocked(getDefaultCameraDevice).mockReturnValue(new Promise(() => {}));

    const {result} = renderHook(useCameraState);

    expect(result.current.hasDevice).toBe(true);
  });

  it('reports a phone with no back camera', async () => {
    jest.mocked(getDefaultCameraDevice).mockResolvedValue(undefined);

    const {result} = await renderHookAsync(useCameraState);

    expect(result.current.hasDevice).toBe(false);
  });
});
