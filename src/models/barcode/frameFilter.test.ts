import {createFrameFilter} from './frameFilter';

const FIRST_CODE = '036000291452';
const SECOND_CODE = '050000463916';

/** Returns the events for `frames`, each of which is a code and a time. */
function readFrames(frames: [string, number][], filter = createFrameFilter()) {
  return frames
    .map(([value, timeMs]) =>
      filter.readFrame([{value, symbology: 'upc-a'}], timeMs),
    )
    .filter(event => event !== null);
}

function holdCode(code: string, startMs: number, frameCount = 2) {
  return Array.from({length: frameCount}, (_, index): [string, number] => [
    code,
    startMs + index * 33,
  ]);
}

it('reports a code once however long it stays in view', () => {
  expect(readFrames(holdCode(FIRST_CODE, 0, 300))).toEqual([
    ['00036000291452'],
  ]);
});

it('ignores a valid code that only one frame holds', () => {
  const events = readFrames([[SECOND_CODE, 0], ...holdCode(FIRST_CODE, 33)]);

  expect(events).toEqual([['00036000291452']]);
});

it('ignores a single unreadable frame', () => {
  expect(readFrames([['036000291453', 0]])).toEqual([]);
});

it('reports an unreadable code that two frames agree on', () => {
  expect(readFrames(holdCode('036000291453', 0))).toEqual([[]]);
});

it('does not confirm a code with a frame from seconds earlier', () => {
  expect(
    readFrames([
      [FIRST_CODE, 0],
      [FIRST_CODE, 5000],
    ]),
  ).toEqual([]);
});

it('reports a code again after it has been out of view', () => {
  const events = readFrames([
    ...holdCode(FIRST_CODE, 0),
    ...holdCode(FIRST_CODE, 5000),
  ]);

  expect(events).toHaveLength(2);
});

it('reports each of two alternating codes once', () => {
  const events = readFrames([
    ...holdCode(FIRST_CODE, 0),
    ...holdCode(SECOND_CODE, 100),
    ...holdCode(FIRST_CODE, 200),
  ]);

  expect(events).toEqual([['00036000291452'], ['00050000463916']]);
});

it('does not report a code that is still in view after a pause', () => {
  const filter = createFrameFilter();
  readFrames(holdCode(FIRST_CODE, 0), filter);

  filter.resumeReading(60_000);

  expect(readFrames(holdCode(FIRST_CODE, 60_500), filter)).toEqual([]);
});

it('reports an earlier code again after a pause on another code', () => {
  const filter = createFrameFilter();
  readFrames(holdCode(FIRST_CODE, 0), filter);
  filter.resumeReading(10_000);
  readFrames(holdCode(SECOND_CODE, 10_500), filter);

  filter.resumeReading(20_000);

  expect(readFrames(holdCode(FIRST_CODE, 20_500), filter)).toEqual([
    ['00036000291452'],
  ]);
});

it('reports an earlier code again once the latest one has left the view', () => {
  const events = readFrames([
    ...holdCode(FIRST_CODE, 0),
    ...holdCode(SECOND_CODE, 500),
    ...holdCode(FIRST_CODE, 1000, 100),
  ]);

  expect(events).toEqual([
    ['00036000291452'],
    ['00050000463916'],
    ['00036000291452'],
  ]);
});

describe('a store label', () => {
  const STORE_LABEL = '212345678909';

  it("loses to the maker's code in the same frames", () => {
    const filter = createFrameFilter();
    const reads = [STORE_LABEL, FIRST_CODE].map(value => ({
      value,
      symbology: 'upc-a' as const,
    }));

    const events = [0, 33, 66].map(timeMs => filter.readFrame(reads, timeMs));

    expect(events).toEqual([null, ['00036000291452'], null]);
  });

  it("is ignored just after the maker's code", () => {
    const events = readFrames([
      ...holdCode(FIRST_CODE, 0),
      ...holdCode(STORE_LABEL, 500),
    ]);

    expect(events).toEqual([['00036000291452']]);
  });

  it('is reported when it is alone', () => {
    expect(readFrames(holdCode(STORE_LABEL, 0))).toEqual([['00212345678909']]);
  });
});
