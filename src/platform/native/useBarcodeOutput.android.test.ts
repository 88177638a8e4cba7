import {renderHook} from '@testing-library/react-native';
import {
  type Barcode,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import {useBarcodeOutput} from './useBarcodeOutput';

jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(() => ({
    currentResolution: {width: 1280, height: 720},
  })),
}));

const onBarcodesLocated = jest.fn();

function scanBarcode(barcode: Pick<Barcode, 'format' | 'rawValue'>) {
  renderHook(() =>
    useBarcodeOutput({
      cameraRef: {current: null},
      previewSize: {width: 360, height: 300},
      onBarcodesLocated,
      onError: jest.fn(),
    }),
  );
  const options = jest.mocked(useBarcodeScannerOutput).mock.lastCall?.[0];
  const boundingBox = {left: 100, right: 300, top: 500, bottom: 580};
  options?.onBarcodeScanned([{...barcode, boundingBox} as Barcode]);
}

describe('useBarcodeOutput', () => {
  it.each([
    ['ean-8', '96385074', 'ean-8'],
    ['ean-13', '4006381333931', 'ean-13'],
    ['upc-a', '036000291452', 'upc-a'],
    ['upc-e', '04252614', 'upc-e'],
    ['itf', '10036000291459', 'itf-14'],
  ] as const)('reads %s %s as %s', (format, value, symbology) => {
    scanBarcode({format, rawValue: value});

    expect(onBarcodesLocated).toHaveBeenCalledWith([
      expect.objectContaining({read: {value, symbology}}),
    ]);
  });

  it('converts the center from image pixels to the cropped preview', () => {
    scanBarcode({format: 'ean-8', rawValue: '96385074'});

    expect(onBarcodesLocated).toHaveBeenCalledWith([
      expect.objectContaining({center: {x: 100, y: 100}}),
    ]);
  });

  it('drops a partial ITF code', () => {
    scanBarcode({format: 'itf', rawValue: '036000291459'});

    expect(onBarcodesLocated).toHaveBeenCalledWith([]);
  });

  it('drops a barcode with no value', () => {
    scanBarcode({format: 'upc-a', rawValue: undefined});

    expect(onBarcodesLocated).toHaveBeenCalledWith([]);
  });
});
