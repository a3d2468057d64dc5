import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

it('selects a tapped tab and shows its screen', async () => {
  await renderAsync(
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Simulator">{() => null}</Tabs.Screen>
      <Tabs.Screen name="Learn">{() => <Text>Topics</Text>}</Tabs.Screen>
    </Tabs.Navigator>,
    { wrapper: NavigationContainer },
  );

  await fireEventAsync.press(screen.getByRole('tab', { name: 'Learn', selected: false }));

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Learn');
  expect(screen.getByText('Topics')).toBeOnTheScreen();
});
