import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MonitorBar } from '../components/monitor/MonitorBar';
import { PlaybackBar } from '../components/sounds/PlaybackBar';
import { StopwatchBar } from '../components/stopwatch/StopwatchBar';
import { useIsMonitorRunning } from '../context/monitor';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import type { TabParamList } from './routes';
import { usePreloadedTabs } from './usePreloadedTabs';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, IconName> = {
  Home: 'home-outline',
  Timeline: 'calendar-outline',
  Sounds: 'musical-notes-outline',
  Monitor: 'ear-outline',
  Statistics: 'stats-chart-outline',
};

/** The tabs, under a slim bar for each activity that is running on another tab. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  usePreloadedTabs(navigation);
  const tabNames = state.routeNames as TabName[];
  const activeTab = tabNames[state.index];
  const isDimmed = useIsMonitorRunning() && activeTab === 'Monitor';

  return (
    <View>
      {activeTab !== 'Home' && !isDimmed && <StopwatchBar />}
      {activeTab !== 'Sounds' && !isDimmed && <PlaybackBar />}
      {activeTab !== 'Monitor' && <MonitorBar />}
      <View
        className={`border-t border-line ${isDimmed ? 'bg-abyss' : 'bg-night'}`}
        style={{ paddingBottom: insets.bottom }}
      >
        <View role="tablist" className="w-full max-w-column flex-row self-center">
          {tabNames.map((name) => {
            const tone = name === activeTab ? 'accent' : 'muted';
            return (
              <Touchable
                key={name}
                role="tab"
                aria-selected={name === activeTab}
                onPress={() => navigation.navigate(name)}
                className="flex-1 items-center gap-0.5 py-2"
              >
                <Icon name={TAB_ICONS[name]} size={22} tone={tone} />
                <AppText variant="tiny" tone={tone}>
                  {name}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}
