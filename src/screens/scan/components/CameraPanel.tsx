import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {Card} from '../../../components/ui/Card';
import {
  EmptyState,
  type EmptyStateProps,
} from '../../../components/ui/feedback/EmptyState';
import {usePlatform} from '../../../context/platform.context';
import {useShowError} from '../../../hooks/useShowError';
import {radius} from '../../../theme/layout';
import {ContinuousScanSwitch} from './ContinuousScanSwitch';
import {Viewfinder, type ViewfinderProps} from './Viewfinder';

/** The live camera, or the reason that there is none. */
export function CameraPanel(
  props: Pick<ViewfinderProps, 'isPaused' | 'lookupCount' | 'onCode'>,
) {
  const {useCameraState, openSettings, crashReporter} = usePlatform();
  const {permission, hasDevice, hasTorch, requestPermission} = useCameraState();
  const showError = useShowError();
  const [hasFailed, setHasFailed] = useState(false);

  function handleCameraError(error: Error): void {
    crashReporter.reportError(error);
    setHasFailed(true);
  }

  if (permission === 'not_requested') {
    return (
      <CameraMessage
        title="Scan with your camera"
        text="It only reads barcodes. No photos are kept."
        action={{
          label: 'Turn on camera',
          onPress: () => requestPermission().catch(showError),
        }}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <CameraMessage
        title="Camera is off"
        text="Allow camera access to scan."
        action={{
          label: 'Open settings',
          onPress: () => openSettings().catch(showError),
        }}
      />
    );
  }
  if (!hasDevice) {
    return (
      <CameraMessage
        title="No camera found"
        text="Type the code below, or use a Bluetooth scanner."
      />
    );
  }
  if (hasFailed) {
    return (
      <CameraMessage
        title="The camera stopped"
        text="Another app may be using it."
        action={{label: 'Restart camera', onPress: () => setHasFailed(false)}}
      />
    );
  }
  return (
    <Viewfinder hasTorch={hasTorch} onError={handleCameraError} {...props} />
  );
}

/** Keeps the rapid scan switch, which a Bluetooth scanner needs no camera for. */
function CameraMessage(props: Omit<EmptyStateProps, 'icon'>) {
  return (
    <Card style={styles.message}>
      <ContinuousScanSwitch idleFill="surfaceRaised" idleColor="text" />
      <EmptyState icon="camera-outline" isCompact {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  message: {borderRadius: radius.card},
});
