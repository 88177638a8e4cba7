import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, randomBytes, utf8ToBytes} from '@noble/hashes/utils.js';

import type {AuthBrowser} from '../../platform/platform';
import type {
  IdentityProvider,
  operations,
  SessionTokens,
} from '../../types/api';
import type {ApiClient} from '../api/apiClient';

const RANDOM_VALUE_BYTES = 32;

/** Runs the provider's sign-in. Resolves to null if the user cancels. */
export async function requestSessionTokens(
  authClient: ApiClient,
  authBrowser: AuthBrowser,
  provider: IdentityProvider,
): Promise<SessionTokens | null> {
  // Without this check, an unreachable server would be a browser error page.
  await authClient.get('/health');

  const codeVerifier = bytesToHex(randomBytes(RANDOM_VALUE_BYTES));
  const state = bytesToHex(randomBytes(RANDOM_VALUE_BYTES));
  const query: operations['start_sign_in']['parameters']['query'] = {
    provider,
    state,
    codeChallenge: createCodeChallenge(codeVerifier),
    redirectUri: authBrowser.redirectUri,
  };
  const startUrl = authClient.axiosInstance.getUri({
    url: '/auth/start',
    params: query,
  });

  const redirect = await runAuthorization(authBrowser, startUrl);
  if (redirect === null) {
    return null;
  }
  if (redirect.state !== state) {
    throw new Error('Sign-in redirect has an unexpected state parameter');
  }
  return authClient.post('/auth/session', {
    body: {code: redirect.code, codeVerifier},
  });
}

/** Opens `url` and waits for its redirect. Null if the user cancels or declines. */
export async function runAuthorization(
  authBrowser: AuthBrowser,
  url: string,
): Promise<{code: string; state: string | undefined} | null> {
  const parameters = await authBrowser.open(url);
  if (parameters === null || parameters.error === 'access_denied') {
    return null;
  }
  if (parameters.code === undefined) {
    throw new Error('Authorization redirect has no code parameter');
  }
  return {code: parameters.code, state: parameters.state};
}

function createCodeChallenge(codeVerifier: string): string {
  const digest = sha256(utf8ToBytes(codeVerifier));
  return btoa(String.fromCharCode(...digest))
    .replace(/\+/g, '-')
    .replace(/\//g, '_')
    .replace(/[=]+$/, '');
}
