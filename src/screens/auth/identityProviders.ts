import {useCallback} from 'react';

import {useAsyncResult} from '../../hooks/useAsyncResult';
import type {ApiClient} from '../../services/api/apiClient';
import type {IdentityProvider} from '../../types/api';

export const IDENTITY_PROVIDERS = {
  apple: {name: 'Apple', icon: 'logo-apple'},
  google: {name: 'Google', icon: 'logo-google'},
} as const;

const DISPLAY_ORDER: IdentityProvider[] = ['apple', 'google'];

/**
 * Returns the providers that the server supports. If the request fails it
 * returns all, so that an Apple user can sign in when the connection returns.
 */
export function useIdentityProviders(
  authClient: ApiClient,
): IdentityProvider[] {
  const result = useAsyncResult(
    useCallback(() => authClient.get('/auth/providers'), [authClient]),
  );
  switch (result.status) {
    case 'loading':
      // Every server has Google.
      return ['google'];
    case 'failed':
      return DISPLAY_ORDER;
    case 'loaded':
      return DISPLAY_ORDER.filter(provider =>
        result.value.providers.includes(provider),
      );
  }
}
