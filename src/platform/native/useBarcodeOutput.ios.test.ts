import {renderHook} from '@testing-library/react-native';
import {type ScannedCode, useObjectOutput} from 'react-native-vision-camera';

import {useBarcodeOutput} from './useBarcodeOutput';

jest.mock('react-native-vision-camera', () => ({
  isScannedCode: () => true,
  useObjectOutput: jest.fn(),
}));

const onBarcodesRead = jest.fn();

function scanCode(code: Pick<ScannedCode, 'type' | 'value'>) {
  renderHook(() => useBarcodeOutput({onBarcodesRead, onError: jest.fn()}));
  const options = jest.mocked(useObjectOutput).mock.lastCall?.[0];
  options?.onObjectsScanned?.([code as ScannedCode]);
}

describe('useBarcodeOutput', () => {
  it.each([
    ['ean-8', '96385074'],
    ['ean-13', '0036000291452'],
    ['upc-e', '04252614'],
    ['itf-14', '10036000291459'],
  ] as const)('reads %s %s', (symbology, value) => {
    scanCode({type: symbology, value});

    expect(onBarcodesRead).toHaveBeenCalledWith([{value, symbology}]);
  });

  it('drops a code with no value', () => {
    scanCode({type: 'ean-13', value: undefined});

    expect(onBarcodesRead).toHaveBeenCalledWith([]);
  });
});
