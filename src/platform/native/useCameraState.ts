import {useCallback, useEffect, useState} from 'react';
import {
  getDefaultCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';

import type {CameraPermission, CameraState} from '../platform';

/**
 * Returns the camera permission, and whether the phone has a back camera and a
 * torch.
 */
export function useCameraState(): CameraState {
  const {
    hasPermission,
    canRequestPermission,
    requestPermission: requestSystemPermission,
  } = useCameraPermission();
  // Android reports "not-determined" again after a first denial.
  const [wasRequestDenied, setWasRequestDenied] = useState(false);
  // A device is assumed during the lookup, so that "no camera" never flashes.
  const [hardware, setHardware] = useState({hasDevice: true, hasTorch: false});

  useEffect(() => {
    getDefaultCameraDevice('back').then(
      device =>
        setHardware({
          hasDevice: Boolean(device),
          hasTorch: device?.hasTorch ?? false,
        }),
      () => setHardware({hasDevice: false, hasTorch: false}),
    );
  }, []);

  const requestPermission = useCallback(async () => {
    setWasRequestDenied(!(await requestSystemPermission()));
  }, [requestSystemPermission]);

  function getPermission(): CameraPermission {
    if (hasPermission) {
      return 'granted';
    }
    return canRequestPermission && !wasRequestDenied
      ? 'not_requested'
      : 'denied';
  }

  return {...hardware, permission: getPermission(), requestPermission};
}
