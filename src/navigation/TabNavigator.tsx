import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { BusStack } from './stacks/BusStack';
import { JournalStack } from './stacks/JournalStack';
import { MoreStack } from './stacks/MoreStack';
import { OffersStack } from './stacks/OffersStack';
import { TripsStack } from './stacks/TripsStack';
import { TabBar } from './TabBar';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="TripsTab" component={TripsStack} />
      <Tabs.Screen name="JournalTab" component={JournalStack} />
      <Tabs.Screen name="BusTab" component={BusStack} />
      <Tabs.Screen name="OffersTab" component={OffersStack} />
      <Tabs.Screen name="MoreTab" component={MoreStack} />
    </Tabs.Navigator>
  );
}
