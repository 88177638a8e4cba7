import type {CameraOutput, Point, Size} from 'react-native-vision-camera';
import {
  type Barcode,
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type {BarcodeRead} from '../platform';
import type {BarcodeOutputOptions, LocatedBarcode} from './barcodeOutput';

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

/**
 * Converts the center of a barcode from pixels of the upright image to the
 * preview, which scales that image to cover `previewSize` and centers it.
 */
function calculateCenter(
  {boundingBox: box}: Barcode,
  sensorSize: Size,
  previewSize: Size,
): Point {
  const imageWidth = Math.min(sensorSize.width, sensorSize.height);
  const imageHeight = Math.max(sensorSize.width, sensorSize.height);
  const scale = Math.max(
    previewSize.width / imageWidth,
    previewSize.height / imageHeight,
  );
  const offsetX = (box.left + box.right - imageWidth) / 2;
  const offsetY = (box.top + box.bottom - imageHeight) / 2;
  return {
    x: previewSize.width / 2 + offsetX * scale,
    y: previewSize.height / 2 + offsetY * scale,
  };
}

/** Scans with ML Kit on Android. iOS resolves useBarcodeOutput.ios.ts. */
export function useBarcodeOutput({
  previewSize,
  onBarcodesLocated,
  onError,
}: BarcodeOutputOptions): CameraOutput {
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes =>
      onBarcodesLocated(barcodes.flatMap(locateBarcode)),
    onError,
  });

  function locateBarcode(barcode: Barcode): LocatedBarcode[] {
    const read = readBarcode(barcode);
    const sensorSize = output.currentResolution;
    return read && sensorSize
      ? [{read, center: calculateCenter(barcode, sensorSize, previewSize)}]
      : [];
  }

  return output;
}
