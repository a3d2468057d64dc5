import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { LearnScreen } from '@/modules/learn';
import { ProgressScreen } from '@/modules/progress';
import { SimulatorScreen } from '@/modules/simulator';
import { TutorialsScreen } from '@/modules/tutorials';
import type { HomeTabParams } from '@/shared/routes';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { usePrefetchLists } from '@/storage';

import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<HomeTabParams>();

function createTabOptions(icon: IconName): BottomTabNavigationOptions {
  return { tabBarIcon: ({ color, size }) => <Icon name={icon} size={size} color={color} /> };
}

export function HomeTabs(): ReactElement {
  usePrefetchLists();

  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Simulator" component={SimulatorScreen} options={createTabOptions('pulse')} />
      <Tabs.Screen name="Tutorials" component={TutorialsScreen} options={createTabOptions('school')} />
      <Tabs.Screen name="Learn" component={LearnScreen} options={createTabOptions('book-open-variant')} />
      <Tabs.Screen name="Progress" component={ProgressScreen} options={createTabOptions('chart-line')} />
    </Tabs.Navigator>
  );
}
