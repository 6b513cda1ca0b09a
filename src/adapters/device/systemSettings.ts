import { Linking } from 'react-native';

import type { DevicePorts } from '../../ports/ports';

export const openSystemSettings: DevicePorts['openSystemSettings'] = () => Linking.openSettings();
