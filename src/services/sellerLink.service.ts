import type {AuthBrowser} from '../platform/platform';
import type {
  MarketplaceId,
  SellerLink,
  SellerLinkAuthorization,
} from '../types/api';
import type {ApiClient} from './api/apiClient';
import {runAuthorization} from './auth/auth.service';

/** Runs Amazon's consent flow. Resolves to null if the user cancels. */
export async function createSellerLink(
  apiClient: ApiClient,
  authBrowser: AuthBrowser,
  marketplaceId: MarketplaceId,
): Promise<SellerLink | null> {
  const authorization = await apiClient.post<SellerLinkAuthorization>(
    '/seller-link/start',
    {marketplaceId, redirectUri: authBrowser.redirectUri},
  );
  const redirect = await runAuthorization(
    authBrowser,
    authorization.data.authorizationUrl,
  );
  if (redirect === null) {
    return null;
  }
  const {data} = await apiClient.post<SellerLink>('/seller-link/complete', {
    code: redirect.code,
  });
  return data;
}

export async function deleteSellerLink(
  apiClient: ApiClient,
): Promise<SellerLink> {
  const {data} = await apiClient.delete<SellerLink>('/seller-link');
  return data;
}
