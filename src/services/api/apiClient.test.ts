import {onlineManager} from '@tanstack/react-query';

import {
  FakeErrorResponse,
  FakeProxyResponse,
  RATE_LIMITED,
  UNAUTHORIZED,
} from '../../testing/fakeApi';
import {buildTokens} from '../../testing/fakeServer';
import {startTestSession} from '../../testing/testSession';

async function startWithRejectedToken() {
  const session = await startTestSession();
  session.server.setHandler('GET /account', ({authorization}) =>
    String(authorization).endsWith('refresh-1') ? UNAUTHORIZED : {id: 'user-1'},
  );
  return session;
}

describe('on 401', () => {
  it('repeats the request with a refreshed token', async () => {
    const {apiClient} = await startWithRejectedToken();

    await expect(apiClient.get('/account')).resolves.toEqual({id: 'user-1'});
  });

  it('shares one refresh between concurrent requests', async () => {
    const {apiClient, server} = await startWithRejectedToken();

    await Promise.all([apiClient.get('/account'), apiClient.get('/account')]);

    expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('does not use a token that the keychain failed to store', async () => {
    const {apiClient, server, platform} = await startWithRejectedToken();
    jest
      .mocked(platform.keychain.setSecret)
      .mockRejectedValue(new Error('Keychain is locked'));

    await expect(apiClient.get('/account')).rejects.toThrow(
      'Keychain is locked',
    );

    expect(server.listRequests('GET /account')).toHaveLength(1);
  });

  it.each([
    ['the refresh is rejected', 'POST /auth/refresh'],
    ['the refreshed token is rejected too', 'GET /account'],
  ])('ends the session when %s', async (_description, route) => {
    const {apiClient, server, sessionStore} = await startWithRejectedToken();
    server.setHandler(route, () => UNAUTHORIZED);

    await expect(apiClient.get('/account')).rejects.toMatchObject({
      code: 'unauthorized',
    });

    expect(sessionStore.getState()).toEqual({
      status: 'signedOut',
      reason: {type: 'expired', identityProvider: null},
    });
  });

  it('keeps the session when the refresh meets a server error', async () => {
    const {apiClient, server, sessionStore} = await startWithRejectedToken();
    server.setHandler(
      'POST /auth/refresh',
      () => new FakeErrorResponse(500, 'internal_error'),
    );

    await expect(apiClient.get('/account')).rejects.toMatchObject({
      status: 500,
    });

    expect(sessionStore.getState().status).toBe('signedIn');
  });
});

describe('on 429', () => {
  it.each([
    [1999, 1],
    [2000, 2],
    [60_000, 2],
  ])('after %i ms has made %i requests', async (elapsedMs, expectedCount) => {
    const {apiClient, server} = await startTestSession();
    server.setHandler('GET /account', () => RATE_LIMITED);

    apiClient.get('/account').catch(() => {});
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(server.listRequests('GET /account')).toHaveLength(expectedCount);
  });
});

describe('access token', () => {
  it('is refreshed before a request once it has expired', async () => {
    const {apiClient, server} = await startTestSession();
    jest.advanceTimersByTime(15 * 60_000);

    await apiClient.get('/account');

    expect(server.listRequests('GET /account')[0].authorization).toMatch(
      /refresh-2$/,
    );
  });

  it('is refreshed only once when the clock is set to 2099', async () => {
    const {apiClient, server} = await startTestSession();
    const serverTokens = buildTokens('user-1', 'refresh-2');
    server.setHandler('POST /auth/refresh', () => serverTokens);
    jest.setSystemTime(new Date(2099, 0, 1));

    await apiClient.get('/account');
    await apiClient.get('/account');

    expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it("of a second user is never sent with the first user's request", async () => {
    const {apiClient, server, sessionStore} = await startTestSession();
    await sessionStore.startSession(buildTokens('user-2'));

    await expect(apiClient.get('/account')).rejects.toMatchObject({
      code: 'unauthorized',
    });

    expect(server.listRequests('GET /account')).toEqual([]);
  });

  it('is not stored when its refresh ends after sign-out', async () => {
    const {sessionStore, platform} = await startTestSession();

    await Promise.all([
      sessionStore.refreshTokens('user-1'),
      sessionStore.endSession(),
    ]);

    await expect(platform.keychain.getSecret()).resolves.toBeNull();
  });
});

describe('online state', () => {
  it('becomes offline when the server does not answer', async () => {
    const {apiClient, server} = await startTestSession();
    server.setReachable(false);

    await expect(apiClient.get('/account')).rejects.toMatchObject({
      code: 'offline',
    });

    expect(onlineManager.isOnline()).toBe(false);
  });

  it('becomes online when the server answers', async () => {
    const {apiClient} = await startTestSession();
    onlineManager.setOnline(false);

    await apiClient.get('/account');

    expect(onlineManager.isOnline()).toBe(true);
  });
});

it('treats an error response that is not from the server as offline', async () => {
  const {apiClient, server} = await startTestSession();
  server.setHandler('GET /account', () => new FakeProxyResponse(403));

  await expect(apiClient.get('/account')).rejects.toMatchObject({
    code: 'offline',
  });
});
