import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { GuidelinesScreen } from '@/features/guidelines';
import { LessonListScreen } from '@/features/lessons';
import { SettingsScreen } from '@/features/settings';
import { TabBar, type TabName } from './TabBar';

const Tab = createBottomTabNavigator<Record<TabName, undefined>>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="lessons" component={LessonListScreen} />
      <Tab.Screen name="guidelines" component={GuidelinesScreen} />
      <Tab.Screen name="settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
