import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, useCameraDevice} from 'react-native-vision-camera';

import type {BarcodeCameraProps, BarcodeRead} from '../platform';
import {useBarcodeOutput} from './useBarcodeOutput';

export function BarcodeCamera({
  isActive,
  isTorchOn,
  onBarcodesRead,
  onError,
}: BarcodeCameraProps) {
  const device = useCameraDevice('back');
  const output = useBarcodeOutput({onBarcodesRead: handleFrame, onError});
  const [isSessionRunning, setIsSessionRunning] = useState(false);

  function handleFrame(reads: BarcodeRead[]) {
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
      device={device}
      isActive={isActive}
      outputs={[output]}
      torchMode={canSetTorch ? torchMode : undefined}
      // Android's default SurfaceView supports neither clipping nor layering.
      implementationMode="compatible"
      onStarted={() => setIsSessionRunning(true)}
      onStopped={() => setIsSessionRunning(false)}
      onError={handleCameraError}
      style={StyleSheet.absoluteFill}
    />
  );
}
