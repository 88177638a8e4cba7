import {uniq} from 'es-toolkit';

import type {Currency, MarketplaceId} from '../types/api';

export const MARKETPLACE_IDS = [
  'ATVPDKIKX0DER',
  'A2EUQ1WTGCTBG2',
] as const satisfies MarketplaceId[];

export const MARKETPLACES: Record<
  MarketplaceId,
  {name: string; description: string; currency: Currency}
> = {
  ATVPDKIKX0DER: {
    name: 'United States',
    description: 'Amazon.com · US dollars',
    currency: 'USD',
  },
  A2EUQ1WTGCTBG2: {
    name: 'Canada',
    description: 'Amazon.ca · Canadian dollars',
    currency: 'CAD',
  },
};

export const CURRENCIES = uniq(
  Object.values(MARKETPLACES).map(marketplace => marketplace.currency),
);
