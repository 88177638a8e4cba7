import {randomUUID} from 'node:crypto';

import axios from 'axios';

import type {MarketplaceId, SessionTokens} from '../../src/types/api.generated';
import {API_URL} from './addresses';

interface Switches {
  api401: boolean;
  apiOffline: boolean;
  approvalGranted: boolean;
  realRateLimits: boolean;
  sellerTokenRevoked: boolean;
  upstream429: boolean;
  upstream500: boolean;
  upstreamTimeout: boolean;
  upstreamLatencyMs: number;
  /** Restricts `upstream429`, `upstream500` and `upstreamTimeout` to these operations. */
  failingOperations: string[];
}

interface UserOptions {
  email?: string;
  /** Links a new seller account in this marketplace. */
  linkedMarketplaceId?: MarketplaceId;
}

export interface Session {
  email: string;
  tokens: SessionTokens;
}

export const devClient = axios.create({
  baseURL: `${API_URL}/dev`,
  proxy: false,
});

/** Signs in as the user with `email`, or as a new user if it is omitted. */
export async function createSession({
  email = `${randomUUID().slice(0, 8)}@example.com`,
  linkedMarketplaceId,
}: UserOptions = {}): Promise<Session> {
  const response = await devClient.post<SessionTokens>('/sessions', {
    email,
    linkedMarketplaceId,
  });
  return {email, tokens: response.data};
}

export async function setSwitches(switches: Partial<Switches>) {
  await devClient.patch('/switches', switches);
}

export async function resetSwitches() {
  await devClient.delete('/switches');
}
