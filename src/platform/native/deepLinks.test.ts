import {Linking} from 'react-native';

import {subscribeToDeepLinks} from './deepLinks';

it('reports the URL that launched the app only once', async () => {
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue('aisleworth://seller-link');
  const listener = jest.fn();

  subscribeToDeepLinks(listener);
  subscribeToDeepLinks(listener);
  await Promise.resolve();

  expect(listener.mock.calls).toEqual([['aisleworth://seller-link']]);
});
