import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { HomeTabParams } from '@/shared/routes';

import { TAB_ROUTES } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<HomeTabParams>();

export function HomeTabs(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} tabs={TAB_ROUTES} />}>
      {TAB_ROUTES.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
