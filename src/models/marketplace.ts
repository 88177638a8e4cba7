import {uniq} from 'es-toolkit';

import type {Currency, MarketplaceId} from '../types/api';

export const MARKETPLACE_IDS = [
  'ATVPDKIKX0DER',
  'A2EUQ1WTGCTBG2',
] as const satisfies MarketplaceId[];

export const MARKETPLACES: Record<
  MarketplaceId,
  {
    currency: Currency;
    keepaDomainId: number;
    camelHost: string;
  }
> = {
  ATVPDKIKX0DER: {
    currency: 'USD',
    keepaDomainId: 1,
    camelHost: 'camelcamelcamel.com',
  },
  A2EUQ1WTGCTBG2: {
    currency: 'CAD',
    keepaDomainId: 6,
    camelHost: 'ca.camelcamelcamel.com',
  },
};

export const CURRENCIES = uniq(
  Object.values(MARKETPLACES).map(marketplace => marketplace.currency),
);
