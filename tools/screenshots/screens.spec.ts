import { seedAccount } from '../../dev/seed/seedFamily';
import { DEMO_LOGINS } from '../../dev/seed/testLogins';
import { takeScreenshot } from '../../test/acceptance/support/actions';
import { test } from '../../test/acceptance/support/fixtures';
import { getMicrophoneLaunchOptions } from '../../test/acceptance/support/monitor';
import { tourScreens } from '../../test/acceptance/support/screenTour';

test.use({ launchOptions: getMicrophoneLaunchOptions() });

test('write every screen to docs/screens/', async ({ openDevice }) => {
  const [owner] = DEMO_LOGINS;
  await seedAccount(owner);
  await tourScreens(openDevice, {
    owner,
    babyName: 'Mina',
    inspectScreen: (page, screenName) => takeScreenshot(page, `docs/screens/${screenName}.png`),
  });
});
