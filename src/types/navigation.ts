import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {Condition, Product} from './api';

export type TabParamList = {
  Scan: undefined;
  Search: undefined;
  BuyLists: undefined;
  Settings: undefined;
};

interface ProductDetailParams {
  asin: string;
  /** Catalog data to show while the price and fees load. */
  catalogProduct?: Product;
  condition?: Condition;
  /** Prefills the cost of one shelf unit, before tax. */
  shelfPrice?: string;
}

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ProductResults: {gtin: string; products: Product[]};
  ProductDetail: ProductDetailParams;
  ScanHistory: undefined;
  ListingPicker: {lookupId: string};
  ListDetail: {listId: string};
  SpendingReport: undefined;
  CategoryRanks: undefined;
  PriceSheets: undefined;
  PriceSheetDetail: {priceSheetId: string};
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    NativeStackScreenProps<RootStackParamList>
  >;
