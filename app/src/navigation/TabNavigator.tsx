import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useLayout } from '../hooks/useLayout';
import { CabinetScreen } from '../screens/CabinetScreen';
import { AccountScreen, FilingBasketScreen, ReviewBasketScreen } from './lazyScreens';
import { renderScreenLayout } from './ScreenLayout';
import { TabBar } from './TabBar';
import { TABS } from './tabs';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { isWide } = useLayout();
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={(props) => !isWide && <TabBar {...props} />}
      screenLayout={renderScreenLayout}
      screenOptions={({ route }) => ({ headerShown: false, title: TABS[route.name].label })}
    >
      <Tab.Screen name="Cabinet" component={CabinetScreen} />
      <Tab.Screen name="FilingBasket" component={FilingBasketScreen} />
      <Tab.Screen name="ReviewBasket" component={ReviewBasketScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
