import {onlineManager} from '@tanstack/react-query';
import axios, {type AxiosInstance} from 'axios';

import {ApiError, convertAxiosError} from './apiError';
import {type ApiClient, createTypedClient} from './typedClient';

const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient(apiUrl: string): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // Rejects a proxy's HTML page with status 200, which is not a success.
    responseType: 'json',
    transitional: {silentJSONParsing: false},
  });
}

/**
 * Makes `client` reject with `ApiError`. Each outcome also sets the online
 * state, because the network state that a phone reports is often wrong.
 */
export function addOutcomeInterceptor(client: AxiosInstance): void {
  client.interceptors.response.use(
    response => {
      onlineManager.setOnline(true);
      return response;
    },
    (error: unknown) => {
      const convertedError = convertAxiosError(error);
      if (convertedError instanceof ApiError) {
        onlineManager.setOnline(convertedError.code !== 'offline');
      }
      throw convertedError;
    },
  );
}

/** Creates a client for the routes that need no access token. */
export function createAuthClient(apiUrl: string): ApiClient {
  const client = createHttpClient(apiUrl);
  addOutcomeInterceptor(client);
  return createTypedClient(client);
}
