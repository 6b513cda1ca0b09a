import '../../global.css';

import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';
import { useStore } from 'zustand';

import { APP_NAME } from '../constants/branding';
import type { Ports } from '../ports/ports';
import { runInBackground } from '../services/background';
import { createStartup } from '../services/composition/startup';
import { Button } from '../ui/Button';
import { AppFrame } from './AppFrame';
import { ProblemPage } from './ProblemPage';
import { RunningApp } from './RunningApp';

const PROBLEMS = {
  failed: {
    title: `${APP_NAME} could not open its storage`,
    message: 'Nothing was changed. Free some space on this phone, then try again.',
    actionLabel: 'Try again',
  },
  superseded: {
    title: `${APP_NAME} is open in another tab`,
    message: 'Your records are safe there. Sounds and the cry monitor have stopped in this tab.',
    actionLabel: 'Use it here',
  },
};

/** The app factory. Both entry points call it with the ports that they assembled. */
export function createApp(ports: Ports): ComponentType {
  const { store, openServices } = createStartup(ports);
  runInBackground('hold the splash screen', preventAutoHideAsync());
  void openServices();

  return function App(): ReactElement {
    const state = useStore(store);
    if (state.status === 'opening') return <AppFrame />;
    if (state.status === 'open')
      return (
        <AppFrame>
          <RunningApp services={state.services} />
        </AppFrame>
      );

    const { title, message, actionLabel } = PROBLEMS[state.status];
    return (
      <AppFrame>
        <ProblemPage title={title} message={message}>
          <Button variant="filled" label={actionLabel} onPress={openServices} />
        </ProblemPage>
      </AppFrame>
    );
  };
}
