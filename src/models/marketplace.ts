import {uniq} from 'es-toolkit';

import type {Currency, MarketplaceId} from '../types/api';

export const MARKETPLACE_IDS = [
  'ATVPDKIKX0DER',
  'A2EUQ1WTGCTBG2',
] as const satisfies MarketplaceId[];

export const MARKETPLACES: Record<
  MarketplaceId,
  {
    name: string;
    storeName: string;
    currency: Currency;
    currencyName: string;
    keepaDomainId: number;
    camelHost: string;
  }
> = {
  ATVPDKIKX0DER: {
    name: 'United States',
    storeName: 'Amazon.com',
    currency: 'USD',
    currencyName: 'US dollars',
    keepaDomainId: 1,
    camelHost: 'camelcamelcamel.com',
  },
  A2EUQ1WTGCTBG2: {
    name: 'Canada',
    storeName: 'Amazon.ca',
    currency: 'CAD',
    currencyName: 'Canadian dollars',
    keepaDomainId: 6,
    camelHost: 'ca.camelcamelcamel.com',
  },
};

export const CURRENCIES = uniq(
  Object.values(MARKETPLACES).map(marketplace => marketplace.currency),
);
