import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {Condition, Currency, FulfillmentChannel} from './api';
import type {VerdictAction} from './verdictAction';

export type TabParamList = {
  Scan: undefined;
  /** `scanId` is the scan whose barcode matched no listing. */
  Search: {scanId: string} | undefined;
  BuyLists: undefined;
  Reports: undefined;
  Settings: undefined;
};

export interface ProductDetailParams {
  asin: string;
  /** The scan whose inputs are shown and edited. By default, today's scan of the product. */
  scanId?: string;
  /** The inputs of a price sheet row or a list item. With these, no scan is read or written. */
  inputs?: {
    shelfPrice?: string | null;
    salesTaxPercent?: string;
    sellPrice?: string | null;
    condition?: Condition;
    fulfillmentChannel?: FulfillmentChannel;
    quantity?: number;
  };
  /** Replaces the default supplier of a purchase, even if it is empty. */
  supplier?: string;
  /** Runs once the product is shown. */
  action?: VerdictAction;
}

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ProductResults: {scanId: string};
  ProductDetail: ProductDetailParams;
  ScanHistory: {filter: 'all' | 'buy'; isBestFirst: boolean} | undefined;
  ListingPicker: {scanId: string};
  ListDetail: {listId: string};
  SkuCosts: {from: string; to: string; currency: Currency};
  CategoryRanks: undefined;
  PriceSheets: undefined;
  PriceSheetDetail: {priceSheetId: string};
  PriceSheetColumns: {priceSheetId: string};
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    NativeStackScreenProps<RootStackParamList>
  >;
