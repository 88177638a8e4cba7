import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {useAppearance} from '../context/appearance.context';
import {usePlatform} from '../context/platform.context';
import {ListDetailScreen} from '../screens/buyLists/listDetail.screen';
import {PriceSheetColumnsScreen} from '../screens/priceSheets/priceSheetColumns.screen';
import {PriceSheetDetailScreen} from '../screens/priceSheets/priceSheetDetail.screen';
import {PriceSheetsScreen} from '../screens/priceSheets/priceSheets.screen';
import {ProductDetailScreen} from '../screens/productDetail/productDetail.screen';
import {SkuCostsScreen} from '../screens/reports/profit/skuCosts.screen';
import {ScanHistoryScreen} from '../screens/scanHistory/scanHistory.screen';
import {ListingPickerScreen} from '../screens/search/listingPicker.screen';
import {ProductResultsScreen} from '../screens/search/productResults.screen';
import {CategoryRanksScreen} from '../screens/settings/categoryRanks.screen';
import type {RootStackParamList} from '../types/navigation';
import {TabNavigator} from './tab.navigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function StackNavigator() {
  const {crashReporter} = usePlatform();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const theme = useNavigationTheme();

  function recordCurrentRoute(): void {
    const route = navigationRef.getCurrentRoute();
    if (route) {
      crashReporter.recordNavigation(route.name);
    }
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={recordCurrentRoute}
      onStateChange={recordCurrentRoute}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ProductResults" component={ProductResultsScreen} />
        <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
        <Stack.Screen name="ScanHistory" component={ScanHistoryScreen} />
        <Stack.Screen name="ListingPicker" component={ListingPickerScreen} />
        <Stack.Screen name="ListDetail" component={ListDetailScreen} />
        <Stack.Screen name="SkuCosts" component={SkuCostsScreen} />
        <Stack.Screen name="CategoryRanks" component={CategoryRanksScreen} />
        <Stack.Screen name="PriceSheets" component={PriceSheetsScreen} />
        <Stack.Screen
          name="PriceSheetDetail"
          component={PriceSheetDetailScreen}
        />
        <Stack.Screen
          name="PriceSheetColumns"
          component={PriceSheetColumnsScreen}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function useNavigationTheme(): Theme {
  const {colors, colorScheme} = useAppearance();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {...baseTheme.colors, background: colors.background},
  };
}
