import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { createDevicePorts } from '../src/adapters/device/devicePorts';
import { createServerPorts } from '../src/adapters/firebase/serverPorts';
import { createApp } from '../src/shell/createApp';
import { createStandInTokenProviders } from './auth/standInTokenProviders';
import { createEmulatorClientFactory } from './emulatorClients';
import { getEmulatorHost } from './emulatorHost';
import { createInjectableMicrophone } from './microphone/injectableMicrophone';
import { listDevActions } from './panel/devActions';
import { DevPanel } from './panel/DevPanel';
import { createLocalPushGateway } from './push/localPushGateway';
import { createLocalSoundStore } from './soundStore/localSoundStore';

const devicePorts = createDevicePorts();
const clientFactory = createEmulatorClientFactory(getEmulatorHost());
const serverPorts = createServerPorts(clientFactory);
const { microphone, injectCry } = createInjectableMicrophone(devicePorts.microphone);

const App = createApp({
  ...devicePorts,
  ...serverPorts,
  microphone,
  socialTokenProviders: createStandInTokenProviders(),
  createSoundStore: createLocalSoundStore,
  pushGateway: createLocalPushGateway(),
});

const actions = listDevActions({ auth: serverPorts.auth, clientFactory, injectCry });

function DevApp(): ReactElement {
  return (
    <DevPanel actions={actions}>
      <App />
    </DevPanel>
  );
}

registerRootComponent(DevApp);
