import {useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, type CameraRef, type Point} from 'react-native-vision-camera';

import type {BarcodeCameraProps, ScanArea} from '../platform';
import type {LocatedBarcode} from './barcodeOutput';
import {useBarcodeOutput} from './useBarcodeOutput';
import {useScanDevice} from './useScanDevice';

/** How far outside `scanArea` the center of a barcode may lie, in points. */
const SCAN_AREA_TOLERANCE = 24;

export function BarcodeCamera({
  isActive,
  isTorchOn,
  scanArea,
  onBarcodesRead,
  onError,
}: BarcodeCameraProps) {
  const {device, zoom} = useScanDevice();
  const cameraRef = useRef<CameraRef>(null);
  const [previewSize, setPreviewSize] = useState({width: 0, height: 0});
  const [isSessionRunning, setIsSessionRunning] = useState(false);
  const output = useBarcodeOutput({
    cameraRef,
    previewSize,
    onBarcodesLocated: handleFrame,
    onError,
  });

  // The scanner also reads the parts of the image that the preview crops.
  function handleFrame(barcodes: LocatedBarcode[]) {
    const reads = barcodes
      .filter(({center}) => containsPoint(scanArea, center))
      .map(({read}) => read);
    if (reads.length > 0) {
      onBarcodesRead(reads);
    }
  }

  function handleCameraError(error: Error) {
    // Android cancels a pending torch change when a newer one supersedes it.
    if (!error.message.includes('OperationCanceledException')) {
      onError(error);
    }
  }

  if (!device) {
    return null;
  }

  // Setting any torch mode fails without a torch or a running session.
  const canSetTorch = device.hasTorch && isActive && isSessionRunning;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      ref={cameraRef}
      device={device}
      zoom={zoom}
      isActive={isActive}
      outputs={[output]}
      torchMode={canSetTorch ? torchMode : undefined}
      // Android's default SurfaceView supports neither clipping nor layering.
      implementationMode="compatible"
      // Keeps barcode coordinates in portrait, however the phone is held.
      orientationSource="interface"
      onLayout={({nativeEvent}) => setPreviewSize(nativeEvent.layout)}
      onStarted={() => setIsSessionRunning(true)}
      onStopped={() => setIsSessionRunning(false)}
      onError={handleCameraError}
      style={StyleSheet.absoluteFill}
    />
  );
}

function containsPoint(
  {left, top, width, height}: ScanArea,
  {x, y}: Point,
): boolean {
  return (
    x >= left - SCAN_AREA_TOLERANCE &&
    x <= left + width + SCAN_AREA_TOLERANCE &&
    y >= top - SCAN_AREA_TOLERANCE &&
    y <= top + height + SCAN_AREA_TOLERANCE
  );
}
