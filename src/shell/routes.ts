import type { NavigatorScreenParams } from '@react-navigation/native';

import type { EventKind } from '../domain/events/eventKinds';
import type { DayKey } from '../domain/time/calendarDay';

export type TabParamList = {
  Home: undefined;
  Timeline: { day: DayKey } | undefined;
  Sounds: undefined;
  Monitor: undefined;
  Statistics: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: { email: string };
  BabySetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  EventEditor: { eventId: string } | { kind: EventKind; day?: DayKey; medicineName?: string };
  Recorder: undefined;
  RoomTest: undefined;
  MonitorHistory: undefined;
  Settings: undefined;
  Account: undefined;
  BabyProfile: undefined;
  AddBaby: undefined;
  Family: undefined;
  Reminders: undefined;
  Import: undefined;
  Privacy: undefined;
  DeleteData: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
