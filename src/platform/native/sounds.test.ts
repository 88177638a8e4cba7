import {createSoundPlayer} from './sounds';

const mockPlay = jest.fn();
let mockLoadError: object | null = null;

jest.mock('react-native-sound', () =>
  jest.fn((fileName, _basePath, onLoad) => {
    onLoad(mockLoadError);
    return {play: () => mockPlay(fileName)};
  }),
);

it('plays the file of the given sound', () => {
  const playSound = createSoundPlayer(jest.fn());

  playSound('check');

  expect(mockPlay.mock.calls).toEqual([['check.wav']]);
});

it('reports a file that fails to load', () => {
  const onError = jest.fn();
  mockLoadError = {code: -1};

  createSoundPlayer(onError);

  expect(onError.mock.calls[0][0].message).toBe(
    'Loading failed: fileName=buy.wav error={"code":-1}',
  );
});
