import Ionicons from '@expo/vector-icons/Ionicons';
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { COLORS } from '../constants/tokens';
import { runInBackground } from '../services/background';
import { Sky } from '../ui/Sky';

/** The sky, fonts and system bars. The splash screen stays until there are `children` to draw. */
export function AppFrame({ children }: PropsWithChildren): ReactElement {
  const [areFontsLoaded, fontError] = useFonts({
    Nunito_400Regular,
    Nunito_600SemiBold,
    Nunito_700Bold,
    ...Ionicons.font,
  });
  const isReady = (areFontsLoaded || fontError !== null) && Boolean(children);

  useEffect(() => {
    if (!isReady) return;
    runInBackground('set the window colour', setBackgroundColorAsync(COLORS.night));
    hideSplashScreen();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: COLORS.night }}>
      <StatusBar style="light" />
      <Sky />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {isReady && children}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
