import {renderHook} from '@testing-library/react-native';
import {
  type Barcode,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import {useBarcodeOutput} from './useBarcodeOutput';

jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const onBarcodesRead = jest.fn();

function scanBarcode(barcode: Pick<Barcode, 'format' | 'rawValue'>) {
  renderHook(() => useBarcodeOutput({onBarcodesRead, onError: jest.fn()}));
  const options = jest.mocked(useBarcodeScannerOutput).mock.lastCall?.[0];
  options?.onBarcodeScanned([barcode as Barcode]);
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

    expect(onBarcodesRead).toHaveBeenCalledWith([{value, symbology}]);
  });

  it('drops a partial ITF code', () => {
    scanBarcode({format: 'itf', rawValue: '036000291459'});

    expect(onBarcodesRead).toHaveBeenCalledWith([]);
  });

  it('drops a barcode with no value', () => {
    scanBarcode({format: 'upc-a', rawValue: undefined});

    expect(onBarcodesRead).toHaveBeenCalledWith([]);
  });
});
