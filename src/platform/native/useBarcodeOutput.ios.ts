import {
  type CameraOutput,
  isScannedCode,
  type ScannedObject,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

import type {BarcodeRead, Symbology} from '../platform';
import type {BarcodeOutputOptions, LocatedBarcode} from './barcodeOutput';

// A new array would recreate the output and restart the camera session.
const OBJECT_TYPES: (ScannedObjectType & Symbology)[] = [
  'ean-8',
  'ean-13',
  'itf-14',
  'upc-e',
];

function readObject(object: ScannedObject): BarcodeRead | null {
  const symbology = OBJECT_TYPES.find(type => type === object.type);
  const value = isScannedCode(object) ? object.value : undefined;
  return symbology && value ? {value, symbology} : null;
}

/** Scans with AVFoundation, which reports UPC-A as EAN-13 with a leading zero. */
export function useBarcodeOutput({
  cameraRef,
  onBarcodesLocated,
}: BarcodeOutputOptions): CameraOutput {
  function locateBarcode(object: ScannedObject): LocatedBarcode[] {
    const read = readObject(object);
    const {x, y, width, height} = object.boundingBox;
    const center = cameraRef.current?.preview?.convertCameraPointToViewPoint({
      x: x + width / 2,
      y: y + height / 2,
    });
    return read && center ? [{read, center}] : [];
  }

  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects =>
      onBarcodesLocated(objects.flatMap(locateBarcode)),
  });
}
