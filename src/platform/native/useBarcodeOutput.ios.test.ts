import {renderHook} from '@testing-library/react-native';
import {
  type CameraRef,
  type Point,
  type ScannedCode,
  useObjectOutput,
} from 'react-native-vision-camera';

import {useBarcodeOutput} from './useBarcodeOutput';

jest.mock('react-native-vision-camera', () => ({
  isScannedCode: () => true,
  useObjectOutput: jest.fn(),
}));

const onBarcodesLocated = jest.fn();
const camera = {
  preview: {
    convertCameraPointToViewPoint: ({x, y}: Point) => ({
      x: x * 400,
      y: y * 400,
    }),
  },
} as CameraRef;

function scanCode(code: Pick<ScannedCode, 'type' | 'value'>) {
  renderHook(() =>
    useBarcodeOutput({
      cameraRef: {current: camera},
      previewSize: {width: 400, height: 400},
      onBarcodesLocated,
      onError: jest.fn(),
    }),
  );
  const options = jest.mocked(useObjectOutput).mock.lastCall?.[0];
  const boundingBox = {x: 0.25, y: 0.5, width: 0.5, height: 0.25};
  options?.onObjectsScanned?.([{...code, boundingBox} as ScannedCode]);
}

describe('useBarcodeOutput', () => {
  it.each([
    ['ean-8', '96385074'],
    ['ean-13', '0036000291452'],
    ['upc-e', '04252614'],
    ['itf-14', '10036000291459'],
  ] as const)('reads %s %s', (symbology, value) => {
    scanCode({type: symbology, value});

    expect(onBarcodesLocated).toHaveBeenCalledWith([
      expect.objectContaining({read: {value, symbology}}),
    ]);
  });

  it('converts the center from camera to preview coordinates', () => {
    scanCode({type: 'ean-8', value: '96385074'});

    expect(onBarcodesLocated).toHaveBeenCalledWith([
      expect.objectContaining({center: {x: 200, y: 250}}),
    ]);
  });

  it('drops a code with no value', () => {
    scanCode({type: 'ean-13', value: undefined});

    expect(onBarcodesLocated).toHaveBeenCalledWith([]);
  });
});
