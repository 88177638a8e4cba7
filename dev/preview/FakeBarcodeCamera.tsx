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
  scanArea,
  onBarcodesRead,
}: FakeBarcodeCameraProps) {
  const {areSamplesVisible} = useCameraSettings();

  useEffect(
    () => (isActive ? subscribeToFrames(onBarcodesRead) : undefined),
    [isActive, onBarcodesRead],
  );

  return (
    <div className="viewfinder" data-active={isActive} data-torch={isTorchOn}>
      <div
        className="scan-area"
        style={{top: scanArea.top, height: scanArea.height}}>
        <div className="barcode-label" />
        {areSamplesVisible && <SampleStrip apiUrl={apiUrl} />}
      </div>
    </div>
  );
}
