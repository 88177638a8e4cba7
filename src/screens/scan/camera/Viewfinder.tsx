import {useIsFocused} from '@react-navigation/native';
import {focusManager} from '@tanstack/react-query';
import {useEffect, useState, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';

import {usePlatform} from '../../../context/platform.context';
import {createFrameFilter} from '../../../models/barcode/frameFilter';
import type {BarcodeCameraProps, BarcodeRead} from '../../../platform/platform';

interface ViewfinderProps extends Pick<
  BarcodeCameraProps,
  'isTorchOn' | 'scanArea' | 'onError'
> {
  /** Stops the camera. */
  isPaused: boolean;
  /** While false, the camera keeps running but its frames are ignored. */
  isScanAreaVisible: boolean;
  onCode: (gtins: string[]) => void;
}

/** Fills its parent with the live camera, and calls `onCode` once for each barcode. */
export function Viewfinder({
  isPaused,
  isScanAreaVisible,
  isTorchOn,
  onCode,
  ...cameraProps
}: ViewfinderProps) {
  const {BarcodeCamera} = usePlatform();
  const isActive = useIsScreenVisible() && !isPaused;
  const isReading = isActive && isScanAreaVisible;
  const [frameFilter] = useState(createFrameFilter);

  useEffect(() => {
    if (isReading) {
      frameFilter.resumeReading(Date.now());
    }
  }, [isReading, frameFilter]);

  function handleFrame(reads: BarcodeRead[]): void {
    const gtins = isReading && frameFilter.readFrame(reads, Date.now());
    if (gtins) {
      onCode(gtins);
    }
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <BarcodeCamera
        isActive={isActive}
        isTorchOn={isTorchOn && isActive}
        onBarcodesRead={handleFrame}
        {...cameraProps}
      />
    </View>
  );
}

function useIsScreenVisible(): boolean {
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  return useIsFocused() && isInForeground;
}
