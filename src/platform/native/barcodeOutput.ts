import type {RefObject} from 'react';
import type {CameraRef, Point, Size} from 'react-native-vision-camera';

import type {BarcodeRead} from '../platform';

export interface LocatedBarcode {
  read: BarcodeRead;
  /** In the coordinates of the preview view. */
  center: Point;
}

/** The options of both platforms' `useBarcodeOutput`. */
export interface BarcodeOutputOptions {
  cameraRef: RefObject<CameraRef | null>;
  previewSize: Size;
  onBarcodesLocated: (barcodes: LocatedBarcode[]) => void;
  onError: (error: Error) => void;
}
