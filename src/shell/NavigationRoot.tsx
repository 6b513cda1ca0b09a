import { OverlayProvider } from '@gluestack-ui/core/overlay/creator';
import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { APP_NAME } from '../constants/branding';
import { useOpenDialog } from '../ui/dialog';
import { DialogHost } from '../ui/DialogHost';
import { useModalCount } from '../ui/modalCount';
import { hideToast } from '../ui/toast';
import { useStorageProblemDialog } from './useStorageProblemDialog';

const TRANSPARENT_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: 'transparent' },
};

function ModalBackground({ children }: PropsWithChildren): ReactElement {
  const isCovered = useModalCount((count) => count > 0);
  return (
    <View aria-hidden={isCovered} collapsable={false} className="flex-1">
      {children}
    </View>
  );
}

/** A toast's or dialog's action must not outlive the account or baby that it refers to. */
function dismissPrompts(): void {
  hideToast();
  useOpenDialog.getState()?.close(null);
}

export function NavigationRoot({ children }: PropsWithChildren): ReactElement {
  useEffect(() => dismissPrompts, []);
  useStorageProblemDialog();
  return (
    <NavigationContainer theme={TRANSPARENT_THEME} documentTitle={{ formatter: () => APP_NAME }}>
      <OverlayProvider>
        <ModalBackground>{children}</ModalBackground>
        <DialogHost />
      </OverlayProvider>
    </NavigationContainer>
  );
}
