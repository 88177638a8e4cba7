import {useIsFocused} from '@react-navigation/native';
import {focusManager} from '@tanstack/react-query';
import {useEffect, useState, useSyncExternalStore} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText} from '../../../components/ui/AppText';
import {Icon} from '../../../components/ui/Icon';
import {Row} from '../../../components/ui/Row';
import {Touchable} from '../../../components/ui/Touchable';
import {usePlatform} from '../../../context/platform.context';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {createFrameFilter} from '../../../models/barcode/frameFilter';
import type {BarcodeRead} from '../../../platform/platform';
import {useAppSelector} from '../../../store/hooks';
import {selectPreferences} from '../../../store/profile.slice';
import {fixedColors} from '../../../theme/colors';
import {radius, size, spacing} from '../../../theme/layout';
import {ContinuousScanSwitch} from './ContinuousScanSwitch';
import {ScanFrame} from './ScanFrame';

const COMPACT_HEIGHT = 190;
const FULL_HEIGHT_WINDOW_SHARE = 0.32;

export interface ViewfinderProps {
  hasTorch: boolean;
  /** True while a sheet covers the screen. */
  isPaused: boolean;
  lookupCount: number;
  onCode: (gtins: string[]) => void;
  onError: (error: Error) => void;
}

export function Viewfinder({
  hasTorch,
  isPaused,
  lookupCount,
  onCode,
  onError,
}: ViewfinderProps) {
  const {BarcodeCamera} = usePlatform();
  const isActive = useIsScreenVisible() && !isPaused;
  const height = useViewfinderHeight();
  const [frameFilter] = useState(createFrameFilter);
  const [isTorchOn, setIsTorchOn] = useState(false);

  useEffect(() => {
    if (isActive) {
      frameFilter.resumeReading(Date.now());
    }
  }, [isActive, frameFilter]);

  function handleFrame(reads: BarcodeRead[]): void {
    const gtins = frameFilter.readFrame(reads, Date.now());
    if (gtins && isActive) {
      onCode(gtins);
    }
  }

  return (
    <View style={[styles.viewfinder, {height}]}>
      <View style={StyleSheet.absoluteFill}>
        <BarcodeCamera
          isActive={isActive}
          isTorchOn={isTorchOn && isActive}
          onBarcodesRead={handleFrame}
          onError={onError}
        />
      </View>
      <View style={styles.guide}>
        <ScanFrame isHighlighted={lookupCount > 0} />
        <AppText variant="captionStrong" color="onPrimary" style={styles.hint}>
          {getHint(lookupCount)}
        </AppText>
      </View>
      <Row style={styles.controls}>
        <ContinuousScanSwitch idleFill="cameraControl" idleColor="onPrimary" />
        {hasTorch && (
          <Touchable
            role="switch"
            aria-label="Torch"
            aria-checked={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
            style={[styles.torch, isTorchOn && styles.torchOn]}>
            <Icon
              name={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              color="onPrimary"
            />
          </Touchable>
        )}
      </Row>
    </View>
  );
}

function getHint(lookupCount: number): string {
  if (lookupCount === 0) {
    return 'Line up the barcode';
  }
  return lookupCount === 1 ? 'Looking up…' : `Looking up ${lookupCount} codes…`;
}

function useIsScreenVisible(): boolean {
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  return useIsFocused() && isInForeground;
}

/** The camera shrinks while the result card or the keyboard is shown. */
function useViewfinderHeight(): number {
  const {height: windowHeight} = useWindowDimensions();
  const {isContinuousScanEnabled} = useAppSelector(selectPreferences);
  const isCompact = useIsKeyboardVisible() || isContinuousScanEnabled;
  return isCompact
    ? COMPACT_HEIGHT
    : Math.max(windowHeight * FULL_HEIGHT_WINDOW_SHARE, COMPACT_HEIGHT);
}

const styles = StyleSheet.create({
  viewfinder: {
    borderRadius: radius.card,
    backgroundColor: fixedColors.cameraBackground,
    overflow: 'hidden',
  },
  controls: {justifyContent: 'space-between', margin: spacing.gap},
  torch: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: fixedColors.cameraControl,
  },
  torchOn: {backgroundColor: fixedColors.primary},
  guide: {
    position: 'absolute',
    top: 66,
    bottom: spacing.section,
    left: '12%',
    right: '12%',
    gap: spacing.small,
    pointerEvents: 'none',
  },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radius.input,
    backgroundColor: fixedColors.cameraControl,
    overflow: 'hidden',
  },
});
