import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { ReminderBanner } from '../components/reminders/ReminderBanner';
import { HomeScreen } from '../screens/HomeScreen';
import { MonitorScreen } from '../screens/MonitorScreen';
import { SoundsScreen } from '../screens/SoundsScreen';
import { StatisticsScreen } from '../screens/StatisticsScreen';
import { TimelineScreen } from '../screens/TimelineScreen';
import { renderInCrashBoundary } from './CrashBoundary';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';
import { useNotificationTaps } from './useNotificationTaps';

// On by default on phones only. Without it, inactive tabs show through the transparent active one.
if (Platform.OS === 'web') enableScreens();

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  useNotificationTaps();
  return (
    <>
      <Tabs.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={renderInCrashBoundary}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="Timeline" getComponent={() => TimelineScreen} />
        <Tabs.Screen name="Sounds" getComponent={() => SoundsScreen} />
        <Tabs.Screen name="Monitor" getComponent={() => MonitorScreen} />
        <Tabs.Screen name="Statistics" getComponent={() => StatisticsScreen} />
      </Tabs.Navigator>
      <ReminderBanner />
    </>
  );
}
