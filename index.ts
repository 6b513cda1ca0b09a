import { registerRootComponent } from 'expo';

import { createDevicePorts } from './src/adapters/device/devicePorts';
import { readReleaseSettings } from './src/adapters/device/releaseSettings';
import { createFirebaseClientFactory } from './src/adapters/firebase/clients';
import { createServerPorts } from './src/adapters/firebase/serverPorts';
import { createSocialTokenProviders } from './src/adapters/social/socialTokenProviders';
import { createApp } from './src/shell/createApp';
import { createUnconfiguredApp } from './src/shell/createUnconfiguredApp';

const { firebase, socialSignIn, missingFirebaseKeys } = readReleaseSettings();

registerRootComponent(
  missingFirebaseKeys.length > 0
    ? createUnconfiguredApp(missingFirebaseKeys)
    : createApp({
        ...createDevicePorts(),
        ...createServerPorts(createFirebaseClientFactory(firebase)),
        socialTokenProviders: createSocialTokenProviders(socialSignIn),
      }),
);
