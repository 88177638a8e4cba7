import {Platform} from 'react-native';
import {type DeviceFilter, useCameraDevice} from 'react-native-vision-camera';

const CLOSE_FOCUS_FILTER: DeviceFilter = {
  physicalDevices: ['ultra-wide-angle', 'wide-angle'],
};

/**
 * Returns the back camera to scan with, and its zoom. A Pro iPhone's main lens
 * cannot focus under about 20 cm, so iOS gets the device that switches to the
 * ultra-wide lens up close. Its first switch factor is the main lens's field of view.
 */
export function useScanDevice() {
  const defaultDevice = useCameraDevice('back');
  const closeFocusDevice = useCameraDevice('back', CLOSE_FOCUS_FILTER);

  if (
    Platform.OS === 'ios' &&
    closeFocusDevice?.physicalDevices.some(
      ({type}) => type === 'ultra-wide-angle',
    )
  ) {
    return {
      device: closeFocusDevice,
      zoom: closeFocusDevice.zoomLensSwitchFactors[0],
    };
  }
  // Android rejects a zoom that is set before the session runs.
  return {device: defaultDevice, zoom: undefined};
}
