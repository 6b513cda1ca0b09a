import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RemovalNotice } from '../components/baby/RemovalNotice';
import { BedtimeCard } from '../components/bedtime/BedtimeCard';
import { Screen } from '../components/common/Screen';
import { AppointmentCard } from '../components/home/AppointmentCard';
import { EventGrid } from '../components/home/EventGrid';
import { HomeHeader } from '../components/home/HomeHeader';
import { StatusCard } from '../components/home/StatusCard';
import { MonitorStoppedNotice } from '../components/monitor/MonitorStoppedNotice';
import { DueRemindersCard } from '../components/reminders/DueRemindersCard';
import { StopwatchCard } from '../components/stopwatch/StopwatchCard';
import { SyncStatusLine } from '../components/sync/SyncStatusLine';
import { useIsBedtimeRunning } from '../context/monitor';

function ActivityCard(): ReactElement {
  return useIsBedtimeRunning() ? <BedtimeCard /> : <StopwatchCard />;
}

export function HomeScreen(): ReactElement {
  return (
    <Screen header={<HomeHeader />}>
      <RemovalNotice />
      <MonitorStoppedNotice />
      <SyncStatusLine />
      <StatusCard />
      <ActivityCard />
      <DueRemindersCard />
      <AppointmentCard />
      <EventGrid />
      {/* Space for a toast, so that Undo never covers a button. */}
      <View className="h-10" />
    </Screen>
  );
}
