import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';

import {BuyListsScreen} from '../screens/buyLists/buyLists.screen';
import {ReportsScreen} from '../screens/reports/reports.screen';
import {ScanScreen} from '../screens/scan/scan.screen';
import {SearchScreen} from '../screens/search/search.screen';
import {SettingsScreen} from '../screens/settings/settings.screen';
import type {TabParamList} from '../types/navigation';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Scan" component={ScanScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="BuyLists" component={BuyListsScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
