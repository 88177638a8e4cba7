import {Linking} from 'react-native';
import {InAppBrowser} from 'react-native-inappbrowser-reborn';

import {authBrowser} from './authBrowser';

const START_URL = 'https://api.example.com/auth/start';

const openAuth = jest.spyOn(InAppBrowser, 'openAuth');

function emitLink(url: string) {
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({url});
}

describe('authBrowser.open', () => {
  beforeAll(() => {
    // React Native's URL classes parse differently from Node's.
    Object.assign(
      globalThis,
      jest.requireActual('react-native/Libraries/Blob/URL'),
    );
  });

  it("returns the redirect's decoded query parameters", async () => {
    openAuth.mockResolvedValue({
      type: 'success',
      url: 'aisleworth://callback?state=abc&code=a%2Fb',
    });

    await expect(authBrowser.open(START_URL)).resolves.toEqual({
      state: 'abc',
      code: 'a/b',
    });
  });

  it("ignores a fragment left by the provider's redirect", async () => {
    openAuth.mockResolvedValue({
      type: 'success',
      url: 'aisleworth://callback?code=abc#',
    });

    await expect(authBrowser.open(START_URL)).resolves.toEqual({code: 'abc'});
  });

  it('keeps the browser open while the user switches apps', async () => {
    openAuth.mockResolvedValue({
      type: 'success',
      url: 'aisleworth://callback?code=abc',
    });

    await authBrowser.open(START_URL);

    expect(openAuth).toHaveBeenCalledWith(START_URL, 'aisleworth://callback', {
      showInRecents: true,
    });
  });

  it('returns null when the user cancels', async () => {
    openAuth.mockResolvedValue({type: 'cancel'});

    const result = authBrowser.open(START_URL);
    await jest.runAllTimersAsync();

    await expect(result).resolves.toBeNull();
  });

  it('accepts a redirect that follows a false cancellation', async () => {
    openAuth.mockResolvedValue({type: 'cancel'});

    const result = authBrowser.open(START_URL);
    await jest.advanceTimersByTimeAsync(300);
    emitLink('aisleworth://callback?code=abc');
    await jest.runAllTimersAsync();

    await expect(result).resolves.toEqual({code: 'abc'});
  });

  it('ignores a link that is not the redirect', async () => {
    openAuth.mockResolvedValue({type: 'cancel'});

    const result = authBrowser.open(START_URL);
    emitLink('aisleworth://other?code=abc');
    await jest.runAllTimersAsync();

    await expect(result).resolves.toBeNull();
  });
});
