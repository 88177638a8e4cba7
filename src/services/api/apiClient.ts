import {HttpStatusCode, isAxiosError} from 'axios';
import {delay} from 'es-toolkit';

import type {SessionStore} from '../auth/sessionStore';
import {addOutcomeInterceptor, createHttpClient} from './httpClient';
import {type ApiClient, createTypedClient} from './typedClient';

declare module 'axios' {
  interface AxiosRequestConfig {
    isAuthRetry?: boolean;
    isRateLimitRetry?: boolean;
  }
}

export const RATE_LIMIT_RETRY_DELAY_MS = 2000;

export type {ApiClient};

/** Creates a client whose requests only ever carry the token of `userId`. */
export function createApiClient(
  apiUrl: string,
  sessionStore: SessionStore,
  userId: string,
): ApiClient {
  const client = createHttpClient(apiUrl);

  client.interceptors.request.use(async config => {
    const accessToken = await sessionStore.getAccessToken(userId);
    config.headers.setAuthorization(`Bearer ${accessToken}`);
    return config;
  });

  client.interceptors.response.use(null, async (error: unknown) => {
    if (!isAxiosError(error) || !error.config) {
      throw error;
    }
    const {config, status} = error;
    if (status === HttpStatusCode.TooManyRequests && !config.isRateLimitRetry) {
      await delay(RATE_LIMIT_RETRY_DELAY_MS);
      return client.request({...config, isRateLimitRetry: true});
    }
    if (status === HttpStatusCode.Unauthorized && !config.isAuthRetry) {
      await sessionStore.refreshTokens(userId);
      return client.request({...config, isAuthRetry: true});
    }
    if (status === HttpStatusCode.Unauthorized) {
      await sessionStore.expireSession(userId);
    }
    throw error;
  });

  addOutcomeInterceptor(client);
  return createTypedClient(client);
}
