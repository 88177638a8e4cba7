import {act, render} from '@testing-library/react-native';
import {Platform} from 'react-native';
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
  scanArea: {left: 75, top: 100, width: 240, height: 100},
  onBarcodesRead: jest.fn(),
  onError: jest.fn(),
};

function renderCamera({hasTorch = true, lensTypes = ['wide-angle']} = {}) {
  jest.mocked(useCameraDevice).mockReturnValue({
    hasTorch,
    physicalDevices: lensTypes.map(type => ({type})),
    zoomLensSwitchFactors: [2, 6],
  } as CameraDevice);
  return render(<BarcodeCamera {...props} />);
}

function getCameraProps() {
  return mockCamera.mock.lastCall?.[0];
}

function locateBarcode(x: number, y: number) {
  const options = jest.mocked(useBarcodeOutput).mock.lastCall?.[0];
  options?.onBarcodesLocated([
    {read: {value: '96385074', symbology: 'ean-8'}, center: {x, y}},
  ]);
}

function startSession() {
  act(() => getCameraProps()?.onStarted?.());
}

describe('BarcodeCamera', () => {
  it('reports a barcode in the scan area', () => {
    renderCamera();

    locateBarcode(195, 150);

    expect(props.onBarcodesRead).toHaveBeenCalledWith([
      {value: '96385074', symbology: 'ean-8'},
    ]);
  });

  it.each([
    ['above', 195, 40],
    ['below', 195, 400],
    ['left of', 20, 150],
    ['right of', 370, 150],
  ])('ignores a barcode %s the scan area', (_position, x, y) => {
    renderCamera();

    locateBarcode(x, y);

    expect(props.onBarcodesRead).not.toHaveBeenCalled();
  });

  it('zooms an ultra-wide device to its main lens on iOS only', () => {
    renderCamera({lensTypes: ['ultra-wide-angle', 'wide-angle']});

    expect(getCameraProps()?.zoom).toBe(Platform.select({ios: 2}));
  });

  it('does not zoom to a telephoto lens', () => {
    renderCamera({lensTypes: ['wide-angle', 'telephoto']});

    expect(getCameraProps()?.zoom).toBeUndefined();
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
