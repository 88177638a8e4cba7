import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {StatusBar, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {usePlatform} from '../../../context/platform.context';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import type {ScanArea} from '../../../platform/platform';
import {useAppSelector} from '../../../store/hooks';
import {selectPreferences} from '../../../store/profile.slice';
import {fixedColors} from '../../../theme/colors';
import {size, spacing} from '../../../theme/layout';
import {ScanControls, TripControls} from './CameraControls';
import {CameraMessage, useCameraMessage} from './CameraMessage';
import {ScanFrame} from './ScanFrame';
import {Viewfinder} from './Viewfinder';

/** The camera's height below the status bar, as a ratio of the window's. */
const HEIGHT_RATIO = 0.36;
const CONTINUOUS_SCAN_HEIGHT_RATIO = 0.267;
const EMPTY_AREA: ScanArea = {left: 0, top: 0, width: 0, height: 0};

interface CameraHeaderProps {
  /** True while a bottom sheet covers the screen. */
  isPaused: boolean;
  isLookingUp: boolean;
  onCode: (gtins: string[]) => void;
  onEditTrip: () => void;
}

/** The camera and its controls. It shrinks to one row while the keyboard is open. */
export function CameraHeader({
  isPaused,
  isLookingUp,
  onCode,
  onEditTrip,
}: CameraHeaderProps) {
  const {useCameraState, KeepAwake} = usePlatform();
  const cameraState = useCameraState();
  const {message, reportCameraError} = useCameraMessage(cameraState);
  const {isContinuousScanEnabled} = useAppSelector(selectPreferences);
  const isFocused = useIsFocused();
  const isCollapsed = useIsKeyboardVisible();
  const {top: topInset} = useSafeAreaInsets();
  const {height: windowHeight} = useWindowDimensions();
  const [scanArea, setScanArea] = useState(EMPTY_AREA);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const heightRatio = isContinuousScanEnabled
    ? CONTINUOUS_SCAN_HEIGHT_RATIO
    : HEIGHT_RATIO;
  const minHeight = topInset + windowHeight * heightRatio + size.pageOverlap;

  return (
    <View
      style={[
        styles.header,
        {paddingTop: topInset + spacing.tiny},
        !isCollapsed && {minHeight},
      ]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {isFocused && isContinuousScanEnabled && <KeepAwake />}
      {message === null && (
        <Viewfinder
          isPaused={isPaused}
          isTorchOn={isTorchOn}
          isScanAreaVisible={!isCollapsed}
          scanArea={scanArea}
          onCode={onCode}
          onError={reportCameraError}
        />
      )}
      <TripControls onEditTrip={onEditTrip} />
      {!isCollapsed && (
        <>
          {message ? (
            <CameraMessage {...message} />
          ) : (
            <ScanFrame isHighlighted={isLookingUp} onAreaChange={setScanArea} />
          )}
          <ScanControls
            hasTorch={message === null && cameraState.hasTorch}
            isTorchOn={isTorchOn}
            onTorchChange={setIsTorchOn}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    justifyContent: 'space-between',
    gap: spacing.tiny,
    paddingHorizontal: spacing.gutter,
    paddingBottom: size.pageOverlap + spacing.small,
    backgroundColor: fixedColors.cameraBackground,
    overflow: 'hidden',
  },
});
