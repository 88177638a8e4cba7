import {jwtDecode} from 'jwt-decode';

import type {Platform} from '../../platform/platform';
import type {SessionTokens} from '../../types/api';
import type {ApiClient} from '../api/apiClient';
import {ApiError, hasErrorCode} from '../api/apiError';
import {USER_ID_KEY} from '../storage/storageKeys';

const EXPIRY_MARGIN_MS = 30_000;

export type SessionState =
  | {status: 'restoring'}
  | {status: 'signedOut'; hasExpired: boolean}
  | {status: 'signedIn'; userId: string};

interface Credentials {
  tokens: SessionTokens;
  userId: string;
  refreshAtMs: number;
}

export type SessionStore = ReturnType<typeof createSessionStore>;

/** Holds the signed-in user's tokens, in memory and in the keychain. */
export function createSessionStore(
  {keychain, storage}: Pick<Platform, 'keychain' | 'storage'>,
  authClient: ApiClient,
) {
  const listeners = new Set<() => void>();
  let state: SessionState = {status: 'restoring'};
  let credentials: Credentials | null = null;
  let pendingRefresh: Promise<void> | null = null;

  function getState(): SessionState {
    return state;
  }

  function setState(nextState: SessionState): void {
    state = nextState;
    listeners.forEach(listener => listener());
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  async function restoreSession(): Promise<void> {
    const [secret, storedValues] = await Promise.all([
      // An unreadable secret is replaced by signing in, which keeps the outbox.
      keychain.getSecret().catch(() => null),
      storage.getMany([USER_ID_KEY]),
    ]);
    const restored =
      secret === null ? null : readCredentials(JSON.parse(secret));
    // The iOS keychain outlives an uninstall, and the app's storage does not.
    if (restored && restored.userId === storedValues[USER_ID_KEY]) {
      credentials = restored;
      setState({status: 'signedIn', userId: restored.userId});
    } else {
      setState({status: 'signedOut', hasExpired: false});
    }
  }

  async function startSession(tokens: SessionTokens): Promise<void> {
    const {userId} = await saveTokens(tokens);
    await storage.setMany({[USER_ID_KEY]: userId});
    setState({status: 'signedIn', userId});
  }

  async function saveTokens(tokens: SessionTokens): Promise<Credentials> {
    await keychain.setSecret(JSON.stringify(tokens));
    credentials = readCredentials(tokens);
    // A new token that looks expired means a wrong clock. A 401 then decides.
    if (Date.now() >= credentials.refreshAtMs) {
      credentials.refreshAtMs = Infinity;
    }
    return credentials;
  }

  function getCredentials(userId: string): Credentials {
    if (state.status !== 'signedIn' || credentials?.userId !== userId) {
      throw new ApiError('unauthorized', null);
    }
    return credentials;
  }

  async function getAccessToken(userId: string): Promise<string> {
    if (Date.now() >= getCredentials(userId).refreshAtMs) {
      await refreshTokens(userId);
    }
    return getCredentials(userId).tokens.accessToken;
  }

  /** Concurrent callers share one request, because refresh tokens rotate. */
  function refreshTokens(userId: string): Promise<void> {
    pendingRefresh ??= requestNewTokens(userId).finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  async function requestNewTokens(userId: string): Promise<void> {
    const usedCredentials = getCredentials(userId);
    try {
      const tokens = await authClient.post('/auth/refresh', {
        body: {refreshToken: usedCredentials.tokens.refreshToken},
      });
      // The user may have signed out while the request was in flight.
      if (credentials === usedCredentials) {
        await saveTokens(tokens);
      }
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) {
        await expireSession(userId);
      }
      throw error;
    }
  }

  async function expireSession(userId: string): Promise<void> {
    if (credentials?.userId === userId) {
      await clearSession({hasExpired: true});
    }
  }

  async function endSession(): Promise<void> {
    if (credentials) {
      const {refreshToken} = credentials.tokens;
      // Signing out must work offline. The token is erased either way.
      authClient.post('/auth/sign-out', {body: {refreshToken}}).catch(() => {});
    }
    await clearSession({hasExpired: false});
  }

  async function clearSession({hasExpired}: {hasExpired: boolean}) {
    credentials = null;
    setState({status: 'signedOut', hasExpired});
    await Promise.all([
      storage.removeMany([USER_ID_KEY]),
      keychain.removeSecret(),
    ]);
  }

  return {
    getState,
    subscribe,
    restoreSession,
    startSession,
    getAccessToken,
    refreshTokens,
    expireSession,
    endSession,
  };
}

function readCredentials(tokens: SessionTokens): Credentials {
  const claims = jwtDecode<{sub: string; exp: number}>(tokens.accessToken);
  return {
    tokens,
    userId: claims.sub,
    refreshAtMs: claims.exp * 1000 - EXPIRY_MARGIN_MS,
  };
}
