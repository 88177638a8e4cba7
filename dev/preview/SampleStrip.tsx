import axios from 'axios';
import {useEffect, useState, type WheelEvent} from 'react';

import {reportFrames} from './fakeCamera';
import {buildScanFrames} from './scanFrames';

interface Sample {
  code: string;
  title: string;
  /** The state of the app that the sample demonstrates. */
  state: string;
}

function scrollHorizontally(event: WheelEvent) {
  event.currentTarget.scrollLeft += event.deltaY;
}

/** The dev server's sample barcodes. Tapping one makes the fake camera read it. */
export function SampleStrip({apiUrl}: {apiUrl: string}) {
  const [samples, setSamples] = useState<Sample[]>([]);

  useEffect(() => {
    axios
      .get<Sample[]>(`${apiUrl}/dev/samples`)
      .then(response => setSamples(response.data))
      .catch(error => console.warn('GET /dev/samples failed:', error));
  }, [apiUrl]);

  return (
    <div
      role="group"
      aria-label="Sample barcodes"
      className="sample-strip"
      onWheel={scrollHorizontally}>
      {samples.map(({code, title, state}) => (
        <button
          key={code}
          title={`${code} ${title}`}
          onClick={() => reportFrames(buildScanFrames(code))}>
          {state}
        </button>
      ))}
    </div>
  );
}
