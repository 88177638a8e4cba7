import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/ui/AppText';
import {Button} from '../../../components/ui/Button';
import type {Action} from '../../../components/ui/TextButton';
import {usePlatform} from '../../../context/platform.context';
import {useShowError} from '../../../hooks/useShowError';
import type {CameraState} from '../../../platform/platform';
import {spacing} from '../../../theme/layout';

interface CameraMessageProps {
  title: string;
  text: string;
  action?: Action;
}

/** Returns why the camera cannot scan. `message` is null when it can. */
export function useCameraMessage({
  permission,
  hasDevice,
  requestPermission,
}: CameraState) {
  const {openSettings, crashReporter} = usePlatform();
  const showError = useShowError();
  const [hasFailed, setHasFailed] = useState(false);

  function getMessage(): CameraMessageProps | null {
    if (permission === 'not_requested') {
      return {
        title: 'Scan with your camera',
        text: 'It only reads barcodes. No photos are kept.',
        action: {
          label: 'Turn on camera',
          onPress: () => requestPermission().catch(showError),
        },
      };
    }
    if (permission === 'denied') {
      return {
        title: 'Camera is off',
        text: 'Allow camera access to scan.',
        action: {
          label: 'Open settings',
          onPress: () => openSettings().catch(showError),
        },
      };
    }
    if (!hasDevice) {
      return {
        title: 'No camera found',
        text: 'Type the code below, or use a Bluetooth scanner.',
      };
    }
    if (hasFailed) {
      return {
        title: 'The camera stopped',
        text: 'Another app may be using it.',
        action: {label: 'Restart camera', onPress: () => setHasFailed(false)},
      };
    }
    return null;
  }

  function reportCameraError(error: Error): void {
    crashReporter.reportError(error);
    setHasFailed(true);
  }

  return {message: getMessage(), reportCameraError};
}

export function CameraMessage({title, text, action}: CameraMessageProps) {
  return (
    <View style={styles.message}>
      <View>
        <AppText
          role="heading"
          variant="title"
          color="onPrimary"
          align="center">
          {title}
        </AppText>
        <AppText variant="caption" color="onPrimary" align="center">
          {text}
        </AppText>
      </View>
      {action && <Button icon="camera-outline" isCompact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.small,
  },
});
