import type {AuthBrowser} from '../platform/platform';
import type {MarketplaceId, SellerLink} from '../types/api';
import type {ApiClient} from './api/apiClient';
import {runAuthorization} from './auth/auth.service';

/** Runs Amazon's consent flow. Resolves to null if the user cancels. */
export async function createSellerLink(
  apiClient: ApiClient,
  authBrowser: AuthBrowser,
  marketplaceId: MarketplaceId,
): Promise<SellerLink | null> {
  const authorization = await apiClient.post('/seller-link/start', {
    body: {marketplaceId, redirectUri: authBrowser.redirectUri},
  });
  const redirect = await runAuthorization(
    authBrowser,
    authorization.authorizationUrl,
  );
  if (redirect === null) {
    return null;
  }
  return apiClient.post('/seller-link/complete', {body: {code: redirect.code}});
}

export function deleteSellerLink(apiClient: ApiClient): Promise<SellerLink> {
  return apiClient.delete('/seller-link');
}
