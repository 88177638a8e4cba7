import {act, render} from '@testing-library/react-native';
import {
  type CameraDevice,
  type CameraViewProps,
  useCameraDevice,
} from 'react-native-vision-camera';

import type {BarcodeCameraProps} from '../platform';
import {BarcodeCamera} from './BarcodeCamera';
import {useBarcodeOutput} from './useBarcodeOutput';

const mockCamera = jest.fn((_props: CameraViewProps) => null);

jest.mock('react-native-vision-camera', () => ({
  Camera: (cameraProps: CameraViewProps) => mockCamera(cameraProps),
  useCameraDevice: jest.fn(),
}));
jest.mock('./useBarcodeOutput', () => ({useBarcodeOutput: jest.fn()}));

const props: BarcodeCameraProps = {
  isActive: true,
  isTorchOn: true,
  onBarcodesRead: jest.fn(),
  onError: jest.fn(),
};

function renderCamera({hasTorch = true} = {}) {
  jest.mocked(useCameraDevice).mockReturnValue({hasTorch} as CameraDevice);
  return render(<BarcodeCamera {...props} />);
}

function getCameraProps() {
  return mockCamera.mock.lastCall?.[0];
}

function getOutputCallbacks() {
  return jest.mocked(useBarcodeOutput).mock.lastCall?.[0];
}

function startSession() {
  act(() => getCameraProps()?.onStarted?.());
}

describe('BarcodeCamera', () => {
  it('reports a frame that holds a barcode', () => {
    renderCamera();

    getOutputCallbacks()?.onBarcodesRead([
      {value: '96385074', symbology: 'ean-8'},
    ]);

    expect(props.onBarcodesRead).toHaveBeenCalledWith([
      {value: '96385074', symbology: 'ean-8'},
    ]);
  });

  it('does not report an empty frame', () => {
    renderCamera();

    getOutputCallbacks()?.onBarcodesRead([]);

    expect(props.onBarcodesRead).not.toHaveBeenCalled();
  });

  it('sets no torch mode before the session starts', () => {
    renderCamera();

    expect(getCameraProps()).toMatchObject({torchMode: undefined});
  });

  it('turns the torch on once the session starts', () => {
    renderCamera();

    startSession();

    expect(getCameraProps()).toMatchObject({torchMode: 'on'});
  });

  it('sets no torch mode on a camera without a torch', () => {
    renderCamera({hasTorch: false});

    startSession();

    expect(getCameraProps()).toMatchObject({torchMode: undefined});
  });

  it('sets no torch mode while the session stops', () => {
    const {rerender} = renderCamera();
    startSession();

    rerender(<BarcodeCamera {...props} isActive={false} />);

    expect(getCameraProps()).toMatchObject({
      isActive: false,
      torchMode: undefined,
    });
  });

  it('reports a session error', () => {
    const error = new Error('Camera is disabled');
    renderCamera();

    getCameraProps()?.onError?.(error);

    expect(props.onError).toHaveBeenCalledWith(error);
  });

  it('ignores a cancelled torch change', () => {
    renderCamera();

    getCameraProps()?.onError?.(
      new Error('CameraControl$OperationCanceledException'),
    );

    expect(props.onError).not.toHaveBeenCalled();
  });
});
