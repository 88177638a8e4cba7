import {jwtDecode} from 'jwt-decode';

import type {Platform} from '../../platform/platform';
import type {IdentityProvider, SessionTokens} from '../../types/api';
import type {ApiClient} from '../api/apiClient';
import {ApiError, hasErrorCode} from '../api/apiError';
import {USER_ID_KEY} from '../storage/storageKeys';
import {
  eraseDeletedAccounts,
  findStoredAccount,
  readStoredAccount,
} from './storedAccounts';

const EXPIRY_MARGIN_MS = 30_000;

/** Why the user is signed out, if it was not by their own Sign out. */
export type SignOutReason =
  | {type: 'expired'; identityProvider: IdentityProvider | null}
  | {type: 'accountDeleted'};

export type SessionState =
  | {status: 'restoring'}
  | {status: 'signedOut'; reason: SignOutReason | null}
  | {status: 'signedIn'; userId: string};

interface Credentials {
  tokens: SessionTokens;
  userId: string;
  refreshAtMs: number;
}

export type SessionStore = ReturnType<typeof createSessionStore>;

/** Holds the signed-in user's tokens, in memory and in the keychain. */
export function createSessionStore(
  {
    keychain,
    storage,
    removeSharedFiles,
  }: Pick<Platform, 'keychain' | 'storage' | 'removeSharedFiles'>,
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
    // Uninstalling on iOS erases the app's storage, but not its keychain items.
    if (restored && restored.userId === storedValues[USER_ID_KEY]) {
      credentials = restored;
      setState({status: 'signedIn', userId: restored.userId});
    } else {
      // Signing out erases an account, so a stored one is an expired sign-in.
      const account = await findStoredAccount(storage);
      setState({
        status: 'signedOut',
        reason: account && {type: 'expired', ...account},
      });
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
    // If a new token looks expired, the phone's clock is wrong: refresh only on a 401.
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

  /** Replaces both tokens. Concurrent callers share one request, because refresh tokens rotate. */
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
      const account = await readStoredAccount(storage, userId);
      await clearSession({type: 'expired', ...account});
    }
  }

  async function endSession(
    reason: SignOutReason | null = null,
  ): Promise<void> {
    if (credentials) {
      const {refreshToken} = credentials.tokens;
      // Signing out must work offline. The token is erased either way.
      authClient.post('/auth/sign-out', {body: {refreshToken}}).catch(() => {});
    }
    await clearSession(reason);
  }

  /** Erases what is left on the phone of accounts that were deleted. */
  async function checkForDeletedAccounts(): Promise<void> {
    if (await eraseDeletedAccounts(storage, authClient, credentials?.userId)) {
      if (state.status === 'signedOut') {
        setState({status: 'signedOut', reason: {type: 'accountDeleted'}});
      }
      await removeSharedFiles();
    }
  }

  async function clearSession(reason: SignOutReason | null): Promise<void> {
    credentials = null;
    setState({status: 'signedOut', reason});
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
    checkForDeletedAccounts,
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
