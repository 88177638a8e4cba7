import {buildProductId} from '../../../models/product/productRecord';
import type {PendingPurchase, Scan} from '../../../models/scans/scan';
import type {Condition, MarketplaceId} from '../../../types/api';
import {convertProducts, type ProductV1} from './migrateProducts';
import type {MigrationStep, SettingsV1} from './migrationStep';

interface ScanV1 {
  id: string;
  marketplaceId: MarketplaceId;
  gtin: string | null;
  products: ProductV1[];
  scannedAt: string;
  condition: Condition;
  shelfPrice: string | null;
  unitsPerListing: number | null;
}

interface PendingLookupV1 {
  id: string;
  gtins: string[];
  scannedAt: string;
  matches: ProductV1[] | null;
  purchase: Pick<
    PendingPurchase,
    | 'id'
    | 'stamp'
    | 'listId'
    | 'quantity'
    | 'buyCost'
    | 'listPrice'
    | 'supplier'
    | 'condition'
    | 'purchaseDate'
    | 'expirationDate'
    | 'sku'
    | 'notes'
  > | null;
}

const NEW_PURCHASE_FIELDS = {
  costBasis: null,
  fulfillmentChannel: 'amazon',
  weightLb: null,
} as const;

/** Splits a version 1 scan into a scan, its products and the user's pack size. */
export const migrateScan: MigrationStep = ({id, json, settings}) => {
  const scan: ScanV1 = JSON.parse(json);
  const {unitsPerListing, products} = scan;
  const [product] = products;
  // Version 1 also stored the default pack size, which the user never confirmed.
  const isPackSizeChosen =
    product &&
    unitsPerListing !== null &&
    unitsPerListing !== (product.packSize ?? 1);
  return {
    scans: {[id]: convertScan(scan, settings)},
    products: convertProducts(products),
    productInputs: isPackSizeChosen
      ? {[buildProductId(scan.marketplaceId, product.asin)]: {unitsPerListing}}
      : {},
  };
};

/** Splits a version 1 pending lookup into a scan, its products and its purchase. */
export const migratePendingLookup: MigrationStep = ({json, settings}) => {
  const {
    id: gtin,
    gtins,
    scannedAt,
    matches,
    purchase,
  }: PendingLookupV1 = JSON.parse(json);
  const products = matches ?? [];
  const {marketplaceId} = products[0] ?? settings;
  // A completed lookup also has a history entry. Both get `historyId`, so that
  // entry replaces this scan instead of duplicating it.
  const historyId = `${marketplaceId}:${products.length === 1 ? products[0]?.asin : gtin}`;
  const id = matches === null ? `pending:${gtin}` : historyId;
  const scan = convertScan(
    {
      id,
      marketplaceId,
      gtin,
      products,
      scannedAt,
      condition: 'new',
      shelfPrice: null,
      unitsPerListing: null,
    },
    settings,
  );
  return {
    scans: {
      [id]:
        matches === null
          ? {
              ...scan,
              gtins,
              asins: null,
              stage: 'lookup',
              isConditionChosen: false,
            }
          : scan,
    },
    products: convertProducts(products),
    pendingPurchases: purchase
      ? {[purchase.id]: {...NEW_PURCHASE_FIELDS, ...purchase, scanId: id}}
      : {},
  };
};

function convertScan(scan: ScanV1, {salesTaxPercent}: SettingsV1): Scan {
  const {id, marketplaceId, gtin, scannedAt, condition, shelfPrice} = scan;
  return {
    id,
    marketplaceId,
    tripId: null,
    sequenceNumber: null,
    gtins: gtin === null ? [] : [gtin],
    asins: scan.products.map(product => product.asin),
    chosenAsin: null,
    inputs: {
      shelfPrice,
      discountPercent: '0',
      extraDiscountPercent: '0',
      salesTaxPercent,
      sellPrice: null,
      condition,
      fulfillmentChannel: 'amazon',
      postage: null,
      quantity: 1,
    },
    isConditionChosen: true,
    stage: 'done',
    createdAt: scannedAt,
    scannedAt,
    checkedAt: scannedAt,
  };
}
