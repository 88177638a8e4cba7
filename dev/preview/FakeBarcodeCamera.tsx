import {useEffect} from 'react';

import type {BarcodeCameraProps} from '../../src/platform/platform';
import {subscribeToFrames, useCameraSettings} from './fakeCamera';
import {SampleStrip} from './SampleStrip';

interface FakeBarcodeCameraProps extends BarcodeCameraProps {
  apiUrl: string;
}

export function FakeBarcodeCamera({
  apiUrl,
  isActive,
  isTorchOn,
  onBarcodesRead,
}: FakeBarcodeCameraProps) {
  const {areSamplesVisible} = useCameraSettings();

  useEffect(
    () => (isActive ? subscribeToFrames(onBarcodesRead) : undefined),
    [isActive, onBarcodesRead],
  );

  return (
    <div className="viewfinder" data-active={isActive} data-torch={isTorchOn}>
      {isActive && <div className="barcode-label" />}
      {areSamplesVisible && <SampleStrip apiUrl={apiUrl} />}
    </div>
  );
}
