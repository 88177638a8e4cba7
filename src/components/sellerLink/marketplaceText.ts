import type {MarketplaceId} from '../../types/api';

export const MARKETPLACE_LABELS: Record<
  MarketplaceId,
  {name: string; storeName: string; currencyName: string}
> = {
  ATVPDKIKX0DER: {
    name: 'United States',
    storeName: 'Amazon.com',
    currencyName: 'US dollars',
  },
  A2EUQ1WTGCTBG2: {
    name: 'Canada',
    storeName: 'Amazon.ca',
    currencyName: 'Canadian dollars',
  },
};
