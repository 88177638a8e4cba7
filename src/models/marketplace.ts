import type {MarketplaceId} from '../types/api';

export const MARKETPLACE_IDS = [
  'ATVPDKIKX0DER',
  'A2EUQ1WTGCTBG2',
] as const satisfies MarketplaceId[];

export const MARKETPLACES: Record<
  MarketplaceId,
  {name: string; description: string}
> = {
  ATVPDKIKX0DER: {
    name: 'United States',
    description: 'Amazon.com · US dollars',
  },
  A2EUQ1WTGCTBG2: {name: 'Canada', description: 'Amazon.ca · Canadian dollars'},
};
