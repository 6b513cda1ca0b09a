import { NativeModules } from 'react-native';

import { getEmulatorHost } from '../emulatorHost';

test('the emulator host is the host that served the bundle', () => {
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({
    scriptURL: 'http://192.0.2.7:8081/dev/index.bundle?platform=ios&dev=true',
  });
  expect(getEmulatorHost()).toBe('192.0.2.7');
});
