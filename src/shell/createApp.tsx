import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';
import { create } from 'zustand';

import { APP_NAME } from '../constants/branding';
import type { Ports } from '../ports/ports';
import { runInBackground } from '../services/background';
import { type AppServices, openAppServices } from '../services/composition/appServices';
import { Button } from '../ui/Button';
import { AppFrame } from './AppFrame';
import { ProblemPage } from './ProblemPage';
import { RunningApp } from './RunningApp';

type Startup = { status: 'opening' | 'failed' } | { status: 'open'; services: AppServices };

/** The app factory. Both entry points call it with the ports that they assembled. */
export function createApp(ports: Ports): ComponentType {
  const useStartup = create<Startup>(() => ({ status: 'opening' }));

  async function openServices(): Promise<void> {
    try {
      useStartup.setState({ status: 'open', services: await openAppServices(ports) });
    } catch (error) {
      console.error('Failed to open the app services:', error);
      useStartup.setState({ status: 'failed' });
    }
  }

  function renderStartup(startup: Startup): ReactElement | null {
    if (startup.status === 'opening') return null;
    if (startup.status === 'open') return <RunningApp services={startup.services} />;
    return (
      <ProblemPage
        title={`${APP_NAME} could not open its storage`}
        message="Nothing was changed. Free some space on this phone, then try again."
      >
        <Button variant="filled" label="Try again" onPress={openServices} />
      </ProblemPage>
    );
  }

  runInBackground('hold the splash screen', preventAutoHideAsync());
  void openServices();

  return function App(): ReactElement {
    return <AppFrame>{renderStartup(useStartup())}</AppFrame>;
  };
}
