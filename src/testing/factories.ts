// The defaults describe one product: price 25.00, fees 6.00 and weight 2 lb. With
// the default parameters and a buy cost of 10.00, its profit is 7.00.
import type {Purchase} from '../models/buyLists/buyItem';
import type {
  Account,
  BuyItem,
  BuyList,
  FeeEstimate,
  FetchStatus,
  HistorySummary,
  Offer,
  Product,
  ProductDetail,
  Restriction,
  SellerLink,
  UnitCosts,
  UserParameters,
} from '../types/api';
import {createFactory} from './createFactory';

export const TEST_UPC = '036000291452';
export const TEST_GTIN = '00036000291452';
export const TEST_ASIN = 'B0TEST0001';
export const SECOND_UPC = '050000463916';
export const UNKNOWN_UPC = '012345678905';
const EARLIER_TIMESTAMP = '2027-01-02T10:00:00.000Z';

export const buildSellerLink = createFactory<SellerLink>(() => ({
  status: 'linked',
  marketplaceId: 'ATVPDKIKX0DER',
  currency: 'USD',
  sellerId: 'SELLER1',
  linkedAt: EARLIER_TIMESTAMP,
}));

export const UNLINKED_SELLER = buildSellerLink({
  status: 'unlinked',
  sellerId: null,
  linkedAt: null,
});

export const CANADIAN_SELLER = buildSellerLink({
  marketplaceId: 'A2EUQ1WTGCTBG2',
  currency: 'CAD',
});

export const buildAccount = createFactory<Account>(() => ({
  id: 'user-1',
  email: 'reseller@example.com',
  identityProvider: 'google',
  canEmailExports: true,
  sellerLink: buildSellerLink(),
}));

export const buildParameters = createFactory<UserParameters>(() => ({
  inboundShippingPerLb: '0.50',
  prepCostPerUnit: '1.00',
  miscCostPerUnit: '0.00',
  storageMonths: 0,
  paysPlacementFee: false,
  postageFirstLb: null,
  postagePerAdditionalLb: null,
  maxRank: 100_000,
  minRoiPercent: '30',
  minProfit: '3.00',
  defaultSupplier: null,
  salesTaxPercent: '0',
  maxRankByCategory: {},
  updatedAt: EARLIER_TIMESTAMP,
  revision: 1,
  versions: {},
}));

export const buildFeeEstimate = createFactory<FeeEstimate>(() => ({
  price: '25.00',
  total: '6.00',
  lines: [
    {type: 'ReferralFee', amount: '3.75'},
    {type: 'FBAFees', amount: '2.25'},
  ],
  referralRate: '0.15',
  minPrice: '20.01',
  maxPrice: '50.00',
  fulfillmentChannel: 'amazon',
}));

export const buildUnitCosts = createFactory<UnitCosts>(() => ({
  inboundShipping: '1.00',
  prep: '1.00',
  misc: '0.00',
  storage: '0.00',
  placement: '0.00',
  postage: null,
}));

export const buildProduct = createFactory<Product>(() => ({
  asin: TEST_ASIN,
  marketplaceId: 'ATVPDKIKX0DER',
  currency: 'USD',
  upc: [TEST_GTIN],
  title: 'Magnetic Tiles',
  brand: 'Brightbuild',
  category: 'Toys & Games',
  imageUrl: null,
  weightLb: '2',
  currentRank: 18_420,
  salesEstimate: 360,
  packSize: null,
  isRankShared: false,
  isBook: false,
  storageRates: {januaryToSeptember: '0.195', octoberToDecember: '0.6'},
  placementFee: '0.57',
  variation: null,
  listingUrl: `https://www.amazon.com/dp/${TEST_ASIN}`,
  fetchedAt: new Date().toISOString(),
}));

export const buildOffer = createFactory<Offer>(() => ({
  price: '25.00',
  shipping: '0.00',
  condition: 'new',
  isFba: true,
  isAmazon: false,
  isBuyBoxWinner: false,
  feedbackCount: 120,
  positiveFeedbackPercent: 98,
}));

export const buildFetchStatus = createFactory<FetchStatus>(() => ({
  fetchedAt: new Date().toISOString(),
  failure: null,
}));

export const buildHistorySummary = createFactory<HistorySummary>(() => ({
  averagePrice: null,
  priceDayCount: 0,
  averageRank: null,
  rankDayCount: 0,
  recentAverageRank: null,
  recentRankDayCount: 0,
  recentSalesEstimate: null,
}));

export const buildProductDetail = createFactory<ProductDetail>(() => ({
  ...buildProduct(),
  condition: 'new',
  price: '25.00',
  priceSource: 'buy_box',
  priceCondition: 'new',
  priceStatus: buildFetchStatus(),
  channel: 'amazon',
  feeEstimate: buildFeeEstimate(),
  feeStatus: buildFetchStatus(),
  history: buildHistorySummary(),
  offerCount: 9,
  offersStatus: buildFetchStatus(),
  offerSummary: {
    offerCount: 9,
    fbaOfferCount: 5,
    isSoldByAmazon: false,
    offers: [buildOffer()],
  },
}));

/** The listing of `SECOND_UPC`. */
export const buildSecondProduct = createFactory<ProductDetail>(() =>
  buildProductDetail({
    asin: 'B0TEST0002',
    upc: [`00${SECOND_UPC}`],
    title: 'Coffee Creamer',
    brand: 'Morning Cup',
    category: 'Grocery',
  }),
);

/** Two listings of `TEST_UPC`. The first has the worse rank. */
export function buildAmbiguousMatches(): ProductDetail[] {
  return [
    buildProductDetail({
      asin: 'B0TEST0003',
      title: 'Tiles Value Bundle',
      currentRank: 90_000,
      packSize: 3,
    }),
    buildProductDetail(),
  ];
}

export const buildRestriction = createFactory<Restriction>(() => ({
  asin: TEST_ASIN,
  status: 'allowed',
  reasonText: null,
  approvalUrl: null,
  checkedAt: new Date().toISOString(),
  sellerLinkStatus: 'linked',
  failure: null,
}));

export const buildList = createFactory<BuyList>(() => ({
  id: 'list-1',
  name: 'Friday clearance',
  currency: 'USD',
  archived: false,
  createdAt: EARLIER_TIMESTAMP,
  updatedAt: EARLIER_TIMESTAMP,
  deleted: false,
  revision: 1,
  versions: {},
}));

export const buildPurchase = createFactory<Purchase>(() => ({
  listId: 'list-1',
  sku: null,
  quantity: 1,
  buyCost: '10.00',
  costBasis: null,
  fulfillmentChannel: 'amazon',
  listPrice: '25.00',
  condition: 'new',
  supplier: 'Northgate Mart',
  purchaseDate: '2027-01-02',
  expirationDate: null,
  notes: null,
}));

export const buildItem = createFactory<BuyItem>(() => ({
  ...buildPurchase(),
  id: 'item-1',
  asin: TEST_ASIN,
  title: 'Magnetic Tiles',
  imageUrl: null,
  profitPerUnit: '7.00',
  feeEstimate: buildFeeEstimate(),
  unitCosts: buildUnitCosts(),
  weightLb: '2',
  exportedAt: null,
  exportSnapshot: null,
  createdAt: EARLIER_TIMESTAMP,
  updatedAt: EARLIER_TIMESTAMP,
  pricingUpdatedAt: EARLIER_TIMESTAMP,
  deleted: false,
  revision: 1,
  versions: {},
}));
