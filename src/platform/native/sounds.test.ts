import {createSoundPlayer} from './sounds';

const mockPlay = jest.fn();
const mockRelease = jest.fn();
let mockFinishLoading: (error: object | null) => void;

jest.mock('react-native-sound', () =>
  jest.fn((fileName, _basePath, onLoad) => {
    mockFinishLoading = onLoad;
    return {
      play: (onEnd: () => void) => mockPlay(fileName, onEnd),
      release: mockRelease,
    };
  }),
);

it('plays the file of the given sound', () => {
  createSoundPlayer(jest.fn())('check');

  mockFinishLoading(null);

  expect(mockPlay).toHaveBeenLastCalledWith('check.wav', expect.any(Function));
});

it('releases a sound when it has ended', () => {
  createSoundPlayer(jest.fn())('check');
  mockFinishLoading(null);
  const [, onEnd] = mockPlay.mock.lastCall;

  onEnd();

  expect(mockRelease).toHaveBeenCalledTimes(1);
});

it('reports a file that fails to load', () => {
  const onError = jest.fn();
  createSoundPlayer(onError)('buy');

  mockFinishLoading({code: -1});

  expect(onError.mock.calls[0][0].message).toBe(
    'Loading failed: fileName=buy.wav error={"code":-1}',
  );
});
