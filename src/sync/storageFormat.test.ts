// What phones in use have stored. If a change breaks this test, add a migration
// to a new format version, and leave these values as they are.
import {migrateStorage} from '../services/storage/migration/migrateStorage';
import {selectScanResults} from '../store/products/verdicts.selectors';
import {selectAccount, selectPreferences} from '../store/profile.slice';
import {
  selectItems,
  selectLists,
  selectParameters,
} from '../store/records.selectors';
import {loadStoredItems} from '../store/records.thunks';
import {
  selectPendingPurchases,
  selectScans,
} from '../store/scans/scans.selectors';
import {listSentWrites} from '../testing/fakeRecordRoutes';
import {startTestSession} from '../testing/testSession';

const PRODUCT_JSON = `{
  "asin": "B0STORED01", "marketplaceId": "ATVPDKIKX0DER", "currency": "USD",
  "upc": ["00071234000067"], "title": "Board Game", "brand": "Castle Rush",
  "category": "Toys & Games", "imageUrl": null, "weightLb": "2", "currentRank": 4077,
  "salesEstimate": 900, "packSize": null, "isRankShared": false,
  "listingUrl": "https://www.amazon.com/dp/B0STORED01",
  "fetchedAt": "2027-01-02T10:00:00.000Z"}`;

const VERSION_1_ENTRIES = {
  'v1:user-1:account:current': `{
    "id": "user-1", "email": "stored@example.com", "canEmailExports": true,
    "sellerLink": {"status": "linked", "marketplaceId": "ATVPDKIKX0DER", "currency": "USD",
      "sellerId": "SELLER1", "linkedAt": "2027-01-02T10:00:00.000Z"}}`,
  'v1:user-1:parameters:current': `{
    "inboundShippingPerLb": "0.50", "prepCostPerUnit": "1.25", "miscCostPerUnit": "0.00",
    "maxRank": 100000, "minRoiPercent": "30", "minProfit": "3.00", "defaultSupplier": null,
    "salesTaxPercent": "8.25", "maxRankByCategory": {"Books": 500000},
    "updatedAt": "2027-01-02T10:00:00.000Z", "revision": 1}`,
  'v1:user-1:preferences:current': `{
    "lastListId": "list-1", "lastSupplier": "Northgate Mart", "bookCondition": "used_good",
    "exportFormat": "inventoryLab", "isContinuousScanEnabled": true}`,
  'v1:user-1:lists:list-1': `{
    "id": "list-1", "name": "Clearance", "currency": "USD",
    "createdAt": "2027-01-02T10:00:00.000Z", "updatedAt": "2027-01-02T10:00:00.000Z",
    "deleted": false, "revision": 2}`,
  'v1:user-1:items:item-1': `{
    "id": "item-1", "listId": "list-1", "asin": "B0STORED01", "title": "Board Game",
    "imageUrl": null, "sku": null, "quantity": 1, "buyCost": "10.00", "listPrice": "25.00",
    "profitPerUnit": "6.75",
    "feeEstimate": {"price": "25.00", "total": "6.00", "referralRate": "0.15",
      "lines": [{"type": "ReferralFee", "amount": "3.75"}, {"type": "FBAFees", "amount": "2.25"}],
      "minPrice": "20.01", "maxPrice": "50.00"},
    "unitCosts": {"inboundShipping": "1.00", "prep": "1.25", "misc": "0.00"},
    "condition": "new", "supplier": "Northgate Mart", "purchaseDate": "2027-01-02",
    "expirationDate": null, "notes": null, "exportedAt": null,
    "createdAt": "2027-01-02T10:00:00.000Z", "updatedAt": "2027-01-02T10:00:00.000Z",
    "pricingUpdatedAt": "2027-01-02T10:00:00.000Z", "deleted": false, "revision": 3}`,
  'v1:user-1:cursors:lists': '{"revision":2,"hasReachedEnd":true}',
  'v1:user-1:cursors:items': '{"revision":3,"hasReachedEnd":true}',
  'v1:user-1:outbox:1': `{
    "sequence": 1, "stamp": {"updatedAt": "2027-01-03T10:00:00.000Z", "writeId": "write-1"},
    "mutation": {"type": "updateItem", "itemId": "item-1", "changes": {"quantity": 5}},
    "rejectionCode": null}`,
  'v1:user-1:pendingLookups:00036000291452': `{
    "id": "00036000291452", "gtins": ["00036000291452"],
    "scannedAt": "2027-01-03T11:00:00.000Z", "matches": null,
    "purchase": {"id": "item-2", "listId": "list-1", "quantity": 4, "buyCost": "8.00",
      "listPrice": null, "supplier": "", "condition": "new", "purchaseDate": "2027-01-03",
      "expirationDate": null, "sku": null, "notes": null,
      "stamp": {"updatedAt": "2027-01-03T11:00:00.000Z", "writeId": "write-2"}}}`,
  'v1:user-1:scanHistory:ATVPDKIKX0DER:B0STORED01': `{
    "id": "ATVPDKIKX0DER:B0STORED01", "marketplaceId": "ATVPDKIKX0DER",
    "gtin": "00071234000067", "products": [${PRODUCT_JSON}],
    "scannedAt": "2027-01-02T10:00:00.000Z", "condition": "new", "shelfPrice": "10.00",
    "unitsPerListing": 1}`,
  'v1:user-1:queryCache:["persisted","ATVPDKIKX0DER","matches","00071234000067"]': `{
    "queryKey": ["persisted", "ATVPDKIKX0DER", "matches", "00071234000067"],
    "data": {"products": [${PRODUCT_JSON}]}, "updatedAtMs": 1798884000000}`,
  'v1:user-1:queryCache:["persisted","ATVPDKIKX0DER","detail","B0STORED01","new"]': `{
    "queryKey": ["persisted", "ATVPDKIKX0DER", "detail", "B0STORED01", "new"],
    "data": ${PRODUCT_JSON.slice(0, -1)}, "condition": "new", "price": "25.00",
      "priceSource": "buy_box", "offerSummary": null,
      "feeEstimate": {"price": "25.00", "total": "6.00", "referralRate": "0.15",
        "lines": [{"type": "ReferralFee", "amount": "3.75"}, {"type": "FBAFees", "amount": "2.25"}],
        "minPrice": "20.01", "maxPrice": "50.00"}},
    "updatedAtMs": 1798884000000}`,
  'v1:user-1:queryCache:["persisted","ATVPDKIKX0DER","restriction",{"linkedAt":"2027-01-02T10:00:00.000Z","sellerId":"SELLER1"},"B0STORED01","new"]': `{
    "queryKey": ["persisted", "ATVPDKIKX0DER", "restriction",
      {"sellerId": "SELLER1", "linkedAt": "2027-01-02T10:00:00.000Z"}, "B0STORED01", "new"],
    "data": {"asin": "B0STORED01", "status": "restricted", "reasonText": null, "approvalUrl": null,
      "checkedAt": "2027-01-02T10:00:00.000Z", "sellerLinkStatus": "linked"},
    "updatedAtMs": 1798884000000}`,
  'v1:user-1:pendingLookups:00012345678905': `{
    "id": "00012345678905", "gtins": ["00012345678905"],
    "scannedAt": "2027-01-01T11:00:00.000Z", "matches": [],
    "purchase": {"id": "item-3", "listId": "list-1", "quantity": 2, "buyCost": "3.00",
      "listPrice": null, "supplier": "", "condition": "new", "purchaseDate": "2027-01-01",
      "expirationDate": null, "sku": null, "notes": null,
      "stamp": {"updatedAt": "2027-01-01T11:00:00.000Z", "writeId": "write-3"}}}`,
  'v1:user-1:scanHistory:ATVPDKIKX0DER:00012345678905': `{
    "id": "ATVPDKIKX0DER:00012345678905", "marketplaceId": "ATVPDKIKX0DER",
    "gtin": "00012345678905", "products": [], "scannedAt": "2027-01-01T11:00:00.000Z",
    "condition": "new", "shelfPrice": null, "unitsPerListing": null}`,
};

async function launchFromVersion1() {
  const {server, platform, launchStore} = await startTestSession();
  await platform.storage.setMany(VERSION_1_ENTRIES);
  await migrateStorage(platform.storage, 'user-1');
  const {store, engine} = await launchStore();
  await store.dispatch(loadStoredItems());
  return {server, platform, store, engine, state: store.getState()};
}

it.each([
  ['the account', selectAccount, {email: 'stored@example.com'}],
  [
    'the parameters',
    selectParameters,
    {prepCostPerUnit: '1.25', storageMonths: 0},
  ],
  ['the preferences', selectPreferences, {bookCondition: 'used_good'}],
  ['the lists', selectLists, [{name: 'Clearance', archived: false}]],
  [
    'the items with the outbox applied',
    selectItems,
    [
      {
        buyCost: '10.00',
        quantity: 5,
        fulfillmentChannel: 'amazon',
        unitCosts: {prep: '1.25', storage: '0.00'},
      },
    ],
  ],
  [
    'the scan history',
    selectScans,
    [
      {gtins: ['00036000291452'], asins: null},
      {
        asins: ['B0STORED01'],
        inputs: {shelfPrice: '10.00', salesTaxPercent: '8.25'},
      },
      {gtins: ['00012345678905'], asins: []},
    ],
  ],
  [
    'the pending purchases',
    selectPendingPurchases,
    [
      {id: 'item-3', scanId: 'ATVPDKIKX0DER:00012345678905'},
      {id: 'item-2', buyCost: '8.00'},
    ],
  ],
])('reads %s', async (_description, selectValue, expectedValue) => {
  const {state} = await launchFromVersion1();

  expect(selectValue(state)).toMatchObject(expectedValue);
});

it('sends the unsent edit and the pending purchase', async () => {
  const {server, engine} = await launchFromVersion1();
  engine.subscribeToQueues();

  await Promise.all([engine.syncAll(), jest.advanceTimersByTimeAsync(5000)]);

  expect(listSentWrites(server)).toMatchObject([
    {id: 'item-1', body: {quantity: 5, writeId: 'write-1'}},
    {body: {id: 'item-2', quantity: 4, writeId: 'write-2'}},
  ]);
});

it.each(['GET /lists', 'GET /items'])(
  'pulls the new fields of every record with %s',
  async route => {
    const {server, engine} = await launchFromVersion1();

    await engine.syncBuyLists();

    expect(server.listRequests(route)).toMatchObject([{params: {after: 0}}]);
  },
);

it("reads a scanned product's figures and restriction", async () => {
  const {state} = await launchFromVersion1();

  const {listing, evaluation, reasons} = selectScanResults(state)[1].verdict;

  expect(listing.product.title).toBe('Board Game');
  expect(evaluation.profit.profitPerUnit.toFixed(2)).toBe('5.92');
  expect(reasons).toMatchObject([{code: 'restricted'}]);
});
