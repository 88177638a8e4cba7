import type {
  Account,
  BuyItem,
  BuyList,
  ProductDetail,
  Restriction,
  SellerLink,
  SessionTokens,
  UserParameters,
} from '../types/api';
import {
  buildAccount,
  buildParameters,
  buildProductDetail,
  buildRestriction,
  buildSellerLink,
  CANADIAN_SELLER,
  UNLINKED_SELLER,
} from './factories';
import {type FakeApi, FakeErrorResponse, installFakeApi} from './fakeApi';
import {addRecordHandlers} from './fakeRecordRoutes';
import {buildRankHistory} from './researchFactories';
import {buildFirstImport, setSalesHandlers} from './salesFactories';

const TOKEN_LIFETIME_SECONDS = 900;

export interface ServerData {
  account: Account;
  parameters: UserParameters;
  lists: BuyList[];
  items: BuyItem[];
  products: ProductDetail[];
  restriction: Restriction;
}

export type FakeServer = ReturnType<typeof installFakeServer>;

export function buildTokens(
  userId = 'user-1',
  refreshToken = 'refresh-1',
): SessionTokens {
  const exp = Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_SECONDS;
  const payload = btoa(JSON.stringify({sub: userId, exp}));
  return {accessToken: `header.${payload}.${refreshToken}`, refreshToken};
}

/** Installs a fake API that answers from `data`. */
export function installFakeServer(overrides: Partial<ServerData> = {}) {
  const api = installFakeApi();
  const data: ServerData = {
    account: buildAccount(),
    parameters: buildParameters(),
    lists: [],
    items: [],
    products: [buildProductDetail()],
    restriction: buildRestriction(),
    ...JSON.parse(JSON.stringify(overrides)),
  };

  api.setHandler('GET /health', () => ({status: 'ok'}));
  api.setHandler('GET /auth/providers', () => ({
    providers: ['google', 'apple'],
  }));
  api.setHandler('POST /auth/session', () => buildTokens(data.account.id));
  api.setHandler('POST /auth/refresh', () =>
    buildTokens(data.account.id, 'refresh-2'),
  );
  api.setHandler('POST /auth/sign-out', () => null);
  api.setHandler('GET /account', () => data.account);
  api.setHandler('DELETE /account', () => null);
  api.setHandler('POST /account/deletion-status', () => ({isDeleted: false}));
  addSellerLinkHandlers(api, data);
  addProductHandlers(api, data);
  addRecordHandlers(api, data);
  api.setHandler('GET /price-sheets', () => ({priceSheets: []}));
  setSalesHandlers(api, {salesImport: buildFirstImport()});

  return {...api, data};
}

function addSellerLinkHandlers(api: FakeApi, data: ServerData): void {
  let requestedLink = buildSellerLink();

  function saveLink(sellerLink: SellerLink): SellerLink {
    data.account.sellerLink = sellerLink;
    return sellerLink;
  }

  api.setHandler('POST /seller-link/start', ({body}) => {
    const isCanadian = body.marketplaceId === CANADIAN_SELLER.marketplaceId;
    requestedLink = isCanadian ? CANADIAN_SELLER : buildSellerLink();
    return {authorizationUrl: 'https://sellercentral.test/consent'};
  });
  api.setHandler('POST /seller-link/complete', () =>
    saveLink({...requestedLink, linkedAt: new Date().toISOString()}),
  );
  api.setHandler('DELETE /seller-link', () => saveLink(UNLINKED_SELLER));
}

function addProductHandlers(api: FakeApi, data: ServerData): void {
  function listMatches(code: string): ProductDetail[] {
    return data.products.filter(
      ({asin, upc}) => asin === code || upc.includes(code),
    );
  }

  api.setHandler('GET /products/by-upc/*', ({id}) => ({
    products: listMatches(id),
  }));
  api.setHandler(
    'GET /products/*',
    ({id, params}) =>
      data.products.find(
        ({asin, condition}) =>
          asin === id && condition === (params.condition ?? 'new'),
      ) ?? new FakeErrorResponse(404, 'not_found'),
  );
  api.setHandler('POST /products/batch', ({body}) => ({
    results: listStrings(body.codes).map(code => ({
      code,
      matches: listMatches(code).map(product => ({
        product: {
          ...product,
          offerSummary: null,
          offersStatus: {fetchedAt: null, failure: null},
        },
        restriction: data.restriction,
      })),
    })),
  }));
  api.setHandler('GET /products/search', ({params}) => ({
    products: data.products.filter(({title}) =>
      title.toLowerCase().includes(String(params.q)),
    ),
    nextPageToken: null,
  }));
  api.setHandler('GET /categories', () => ({
    categories: ['Books', 'Grocery', 'Toys & Games'],
  }));
  api.setHandler('GET /products/*/fees', () => ({feeEstimate: null}));
  api.setHandler('GET /products/*/restriction', () => data.restriction);
  api.setHandler('GET /products/*/eligibility', () => ({
    isEligible: true,
    reasons: [],
  }));
  api.setHandler('GET /products/*/rank-history', () => buildRankHistory());
}

function listStrings(value: unknown): string[] {
  return Array.isArray(value) ? value.map(String) : [];
}
