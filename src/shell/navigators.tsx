import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentProps, ReactElement } from 'react';
import { Platform } from 'react-native';

import { MOTION_MS } from '../constants/tokens';
import { useActiveBaby } from '../context/activeBaby';
import { AccountScreen } from '../screens/AccountScreen';
import { AddBabyScreen } from '../screens/AddBabyScreen';
import { BabyProfileScreen } from '../screens/BabyProfileScreen';
import { BabySetupScreen } from '../screens/BabySetupScreen';
import { DeleteDataScreen } from '../screens/DeleteDataScreen';
import { EventEditorScreen } from '../screens/EventEditorScreen';
import { FamilyScreen } from '../screens/FamilyScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { MonitorHistoryScreen } from '../screens/MonitorHistoryScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { RecorderScreen } from '../screens/RecorderScreen';
import { RemindersScreen } from '../screens/RemindersScreen';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { RoomTestScreen } from '../screens/RoomTestScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignUpScreen } from '../screens/SignUpScreen';
import { Sky } from '../ui/Sky';
import { CrashBoundary } from './CrashBoundary';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

// `getComponent` defers the evaluation of a screen's modules until the screen first opens.
const Stack = createNativeStackNavigator<StackParamList>();

/** iOS keeps the lower screen visible during a transition, so the upper one needs its own sky. */
function renderScene(props: ComponentProps<typeof CrashBoundary>): ReactElement {
  return (
    <>
      {Platform.OS === 'ios' && <Sky />}
      <CrashBoundary {...props} />
    </>
  );
}

const STACK_PROPS = {
  screenLayout: renderScene,
  screenOptions: {
    headerShown: false,
    animation: 'fade',
    animationDuration: MOTION_MS.fadeIn,
    // A back swipe from anywhere, the default on iOS 26, would compete with sliders.
    fullScreenGestureEnabled: false,
  },
} as const;

/** Available with or without a baby. */
const ACCOUNT_SCREENS = (
  <>
    <Stack.Screen name="Account" getComponent={() => AccountScreen} />
    <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
    <Stack.Screen name="DeleteData" getComponent={() => DeleteDataScreen} />
  </>
);

export function SignInNavigator(): ReactElement {
  return (
    <Stack.Navigator {...STACK_PROPS}>
      <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
      <Stack.Screen name="SignUp" getComponent={() => SignUpScreen} />
      <Stack.Screen name="ResetPassword" getComponent={() => ResetPasswordScreen} />
    </Stack.Navigator>
  );
}

export function SetupNavigator(): ReactElement {
  return (
    <Stack.Navigator {...STACK_PROPS}>
      <Stack.Screen name="BabySetup" getComponent={() => BabySetupScreen} />
      {ACCOUNT_SCREENS}
    </Stack.Navigator>
  );
}

export function MainNavigator(): ReactElement {
  const { baby } = useActiveBaby();
  return (
    <Stack.Navigator {...STACK_PROPS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {/* These close when the active baby changes, so a form cannot save to another baby. */}
      <Stack.Group navigationKey={baby.id}>
        <Stack.Screen
          name="EventEditor"
          getId={({ params }) => JSON.stringify(params)}
          getComponent={() => EventEditorScreen}
        />
        <Stack.Screen name="BabyProfile" getComponent={() => BabyProfileScreen} />
        <Stack.Screen name="Family" getComponent={() => FamilyScreen} />
        <Stack.Screen name="Reminders" getComponent={() => RemindersScreen} />
        <Stack.Screen name="Import" getComponent={() => ImportScreen} />
      </Stack.Group>
      <Stack.Screen name="Recorder" getComponent={() => RecorderScreen} />
      <Stack.Screen name="RoomTest" getComponent={() => RoomTestScreen} />
      <Stack.Screen name="MonitorHistory" getComponent={() => MonitorHistoryScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="AddBaby" getComponent={() => AddBabyScreen} />
      {ACCOUNT_SCREENS}
    </Stack.Navigator>
  );
}
