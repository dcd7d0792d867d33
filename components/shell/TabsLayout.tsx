import { Tabs } from 'expo-router/js-tabs';

import { IsInsideTabsContext } from '@/components/ui/Screen';

import { TabBar, TABS } from './TabBar';

export function TabsLayout() {
  return (
    <IsInsideTabsContext value>
      <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </IsInsideTabsContext>
  );
}
