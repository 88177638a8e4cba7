import type {
  Account,
  BuyItem,
  BuyList,
  ProductDetail,
  Restriction,
  SellerLink,
  UserParameters,
} from '../types/api';
import {
  buildAccount,
  buildItem,
  buildList,
  buildParameters,
  buildProductDetail,
  buildRankHistory,
  buildRestriction,
  buildSellerLink,
  buildTokens,
  CANADIAN_SELLER,
  UNLINKED_SELLER,
} from './factories';
import {
  type FakeApi,
  FakeErrorResponse,
  type FakeRequest,
  installFakeApi,
} from './fakeApi';

export interface ServerData {
  account: Account;
  parameters: UserParameters;
  lists: BuyList[];
  items: BuyItem[];
  products: ProductDetail[];
  restriction: Restriction;
}

export type FakeServer = ReturnType<typeof installFakeServer>;

/**
 * Installs a fake API that answers from `data`. Its writes always win: the
 * merge rules are tested on the real server.
 */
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
  api.setHandler('POST /auth/session', () => buildTokens(data.account.id));
  api.setHandler('POST /auth/refresh', () =>
    buildTokens(data.account.id, 'refresh-2'),
  );
  api.setHandler('POST /auth/sign-out', () => null);
  api.setHandler('GET /account', () => data.account);
  api.setHandler('DELETE /account', () => null);
  addSellerLinkHandlers(api, data);
  addProductHandlers(api, data);
  addRecordHandlers(api, data);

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
  function listMatches(gtin: string): ProductDetail[] {
    return data.products.filter(product => product.upc.includes(gtin));
  }

  api.setHandler('GET /products/by-upc/*', ({id}) => ({
    products: listMatches(id),
  }));
  api.setHandler(
    'GET /products/*',
    ({id, params}) =>
      data.products.find(
        ({asin, condition}) => asin === id && condition === params.condition,
      ) ?? new FakeErrorResponse(404, 'not_found'),
  );
  api.setHandler('POST /products/batch', ({body}) => ({
    results: listStrings(body.codes).map(code => ({
      code,
      matches: listMatches(code).map(product => ({
        product: {...product, offerSummary: null},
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

function addRecordHandlers(api: FakeApi, data: ServerData): void {
  let lastRevision = 1000;

  function writeRecord<Row extends object>(
    row: Row | undefined,
    fields: object,
  ) {
    lastRevision += 1;
    return row
      ? Object.assign(row, fields, {revision: lastRevision})
      : new FakeErrorResponse(404, 'not_found');
  }

  function writeItems({body}: FakeRequest, fields: object) {
    return data.items
      .filter(item => listStrings(body.itemIds).includes(item.id))
      .map(item => writeRecord(item, fields));
  }

  function addCollection<Row extends BuyList | BuyItem>(
    name: string,
    rows: Row[],
    blankRow: Row,
  ) {
    const findRow = (id: unknown) => rows.find(row => row.id === id);
    api.setHandler(`GET /${name}`, ({params}) => ({
      [name]: rows
        .filter(row => row.revision > Number(params.after))
        .sort((first, second) => first.revision - second.revision),
      hasMore: false,
    }));
    api.setHandler(`POST /${name}`, ({body}) => {
      if (!findRow(body.id)) {
        rows.push({...blankRow, ...body});
      }
      return writeRecord(findRow(body.id), body);
    });
    api.setHandler(`PATCH /${name}/*`, ({id, body}) =>
      writeRecord(findRow(id), {...body, deleted: false}),
    );
    api.setHandler(`DELETE /${name}/*`, request => ({
      ...writeRecord(findRow(request.id), {deleted: true}),
      items: writeItems(request, {deleted: true}),
    }));
  }

  addCollection('lists', data.lists, buildList());
  addCollection(
    'items',
    data.items,
    buildItem({
      listPrice: null,
      profitPerUnit: null,
      feeEstimate: null,
      unitCosts: null,
    }),
  );
  api.setHandler('POST /items/exported', ({body}) => ({
    items: Object.entries(body.snapshots ?? {}).map(([id, exportSnapshot]) =>
      writeRecord(
        data.items.find(item => item.id === id),
        {exportedAt: body.exportedAt, exportSnapshot},
      ),
    ),
  }));
  api.setHandler('GET /parameters', () => data.parameters);
  api.setHandler('PUT /parameters', ({body}) =>
    writeRecord(data.parameters, body),
  );
}

function listStrings(value: unknown): string[] {
  return Array.isArray(value) ? value.map(String) : [];
}
