import type {CameraOutput} from 'react-native-vision-camera';
import {
  type Barcode,
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type {BarcodeCameraProps, BarcodeRead} from '../platform';

// A new array would recreate the output and restart the camera session.
const BARCODE_FORMATS: TargetBarcodeFormat[] = [
  'ean-8',
  'ean-13',
  'itf',
  'upc-a',
  'upc-e',
];
const ITF_14_LENGTH = 14;

function readBarcode({format, rawValue: value}: Barcode): BarcodeRead | null {
  if (!value) {
    return null;
  }
  switch (format) {
    case 'ean-8':
    case 'ean-13':
    case 'upc-a':
    case 'upc-e':
      return {value, symbology: format};
    case 'itf':
      // ITF has no fixed length, so a partly visible code also decodes.
      return value.length === ITF_14_LENGTH
        ? {value, symbology: 'itf-14'}
        : null;
    default:
      return null;
  }
}

/** Scans with ML Kit on Android. iOS resolves useBarcodeOutput.ios.ts. */
export function useBarcodeOutput({
  onBarcodesRead,
  onError,
}: Pick<BarcodeCameraProps, 'onBarcodesRead' | 'onError'>): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes =>
      onBarcodesRead(barcodes.map(readBarcode).filter(read => read !== null)),
    onError,
  });
}
